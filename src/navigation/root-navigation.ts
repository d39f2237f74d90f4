import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen. Check `isReady()` first. */
export const rootNavigation = createNavigationContainerRef();
