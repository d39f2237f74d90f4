import { createStaticNavigation } from '@react-navigation/native';
import React, { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';

import { ToastHost } from '../components';
import RenderErrorGuard from '../components/states/RenderErrorGuard';
import { useRefetchTriggers } from '../hooks/use-refetch-triggers';
import {
  useLanguageSetting,
  useThemeSetting,
} from '../hooks/use-setting-effects';
import { usePlatform } from '../platform';
import { useStoreDispatch } from '../redux';
import NotificationHost from '../screens/notifications/NotificationHost';
import { discardResponses } from '../services/offline/discard-responses';
import { navigationThemes, ThemeProvider } from '../themes';
import { MainStack } from './MainStack';
import { rootNavigation } from './root-navigation';

const Navigation = createStaticNavigation(MainStack);

/** The navigator, and the effects that last as long as the app. */
function AppRoot(): React.JSX.Element {
  const { splash } = usePlatform();
  const dispatch = useStoreDispatch();
  const scheme = useThemeSetting();
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  useLanguageSetting();
  useRefetchTriggers();

  useEffect(() => {
    void splash.hide();
  }, [splash]);

  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <RenderErrorGuard onRecover={() => dispatch(discardResponses())}>
        <Navigation
          ref={rootNavigation}
          theme={navigationThemes[scheme]}
          onReady={() => setIsNavigatorReady(true)}
          documentTitle={{ enabled: false }}
        />
      </RenderErrorGuard>
      {isNavigatorReady && <NotificationHost />}
      <ToastHost />
    </ThemeProvider>
  );
}

export default AppRoot;
