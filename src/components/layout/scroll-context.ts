import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing ScreenLayout to `target`; null outside a scrolling layout. */
export const ScrollToViewContext = createContext<
  ((target: View) => void) | null
>(null);
