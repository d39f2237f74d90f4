import type { AxiosAdapter } from 'axios';
import React, { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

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
            <AppRoot />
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
