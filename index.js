import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { registerBackgroundHandlers } from './src/platform/native/background-handlers';
import { loadNativePlatform } from './src/platform/native/load-native-platform';
import { PhoneRoot } from './src/platform/native/PhoneRoot';
import { pollInBackground } from './src/services/notifications/poll-notifications';

registerBackgroundHandlers(async () =>
  pollInBackground(await loadNativePlatform()),
);
AppRegistry.registerComponent(appName, () => PhoneRoot);
