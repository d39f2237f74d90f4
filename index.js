import { Suspense, use } from 'react';
import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { registerBackgroundHandlers } from './src/platform/native/background-handlers';
import { createNativePlatform } from './src/platform/native/create-native-platform';
import { pollInBackground } from './src/services/notifications/poll-notifications';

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

registerBackgroundHandlers(async () => pollInBackground(await platformPromise));
AppRegistry.registerComponent(appName, () => PhoneRoot);
