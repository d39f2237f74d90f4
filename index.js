import { Suspense, use } from 'react';
import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/native/create-native-platform';

const platformPromise = createNativePlatform();

function PhoneApp() {
  return <App platform={use(platformPromise)} />;
}

// The splash screen stays visible while the platform reads the keychain.
function PhoneRoot() {
  return (
    <Suspense>
      <PhoneApp />
    </Suspense>
  );
}

AppRegistry.registerComponent(appName, () => PhoneRoot);
