import { Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import {
  formatDestination,
  type Destination,
  type ExternalLinks,
} from '../external-links';

function buildDirectionsUrl(destination: Destination): string {
  const query = encodeURIComponent(formatDestination(destination));
  // A geo: URL lets Android offer every installed maps app.
  return Platform.OS === 'ios'
    ? `maps://?daddr=${query}`
    : `geo:0,0?q=${query}`;
}

export const systemLinks: ExternalLinks = {
  openUrl: url => Linking.openURL(url),
  openDirections: destination =>
    Linking.openURL(buildDirectionsUrl(destination)),
  openSystemSettings: () => Linking.openSettings(),
  async openInAppBrowser(url) {
    // `open` rejects on a phone whose browser lacks Custom Tabs.
    await InAppBrowser.open(url, {
      animated: true,
      dismissButtonStyle: 'close',
      modalEnabled: true,
      // Android otherwise closes the page, and discards its form, when another app opens.
      showInRecents: true,
      showTitle: true,
    }).catch(() => Linking.openURL(url));
  },
};
