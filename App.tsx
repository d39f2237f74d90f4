import type { AxiosAdapter } from 'axios';
import React, { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { i18n } from './src/i18n';
import AppRoot from './src/navigation/AppRoot';
import { PlatformProvider, type DevicePlatform } from './src/platform';
import type { AppStore } from './src/redux';
import { loadStore } from './src/redux/load-store';

interface AppProps {
  platform: DevicePlatform;
  /** Replaces axios's default transport. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the provider of the device's safe-area insets. */
  InsetsProvider?: React.ComponentType<React.PropsWithChildren>;
}

function App({
  platform,
  httpAdapter,
  InsetsProvider = SafeAreaProvider,
}: AppProps): React.JSX.Element | null {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void loadStore(platform, httpAdapter).then(setStore);
  }, [platform, httpAdapter]);

  // The splash screen stays until AppRoot hides it.
  if (!store) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <InsetsProvider>
        <PlatformProvider platform={platform}>
          <Provider store={store}>
            {/* Metro evaluates a module on first use, so i18n is not initialized before this. */}
            <I18nextProvider i18n={i18n}>
              <AppRoot />
            </I18nextProvider>
          </Provider>
        </PlatformProvider>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
