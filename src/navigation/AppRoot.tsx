import { createStaticNavigation } from '@react-navigation/native';
import React, { useEffect } from 'react';
import { StatusBar } from 'react-native';

import { ToastHost } from '../components';
import RenderErrorGuard from '../components/states/RenderErrorGuard';
import { useRefetchTriggers } from '../hooks/use-refetch-triggers';
import {
  useLanguageSetting,
  useThemeSetting,
} from '../hooks/use-setting-effects';
import { usePlatform } from '../platform';
import { navigationThemes, ThemeProvider } from '../themes';
import { MainStack } from './MainStack';
import { rootNavigation } from './root-navigation';

const Navigation = createStaticNavigation(MainStack);

/** The navigator, and the effects that last as long as the app. */
function AppRoot(): React.JSX.Element {
  const { splash } = usePlatform();
  const scheme = useThemeSetting();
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
      <RenderErrorGuard>
        <Navigation
          ref={rootNavigation}
          theme={navigationThemes[scheme]}
          documentTitle={{ enabled: false }}
        />
      </RenderErrorGuard>
      <ToastHost />
    </ThemeProvider>
  );
}

export default AppRoot;
