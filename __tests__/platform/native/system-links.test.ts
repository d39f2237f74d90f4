import { Linking, Platform } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { systemLinks } from '../../../src/platform/native/system-links';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', { lat: -22.2, lng: -47.4 }, 'maps://?daddr=-22.2%2C-47.4'],
  ['android', { lat: -22.2, lng: -47.4 }, 'geo:0,0?q=-22.2%2C-47.4'],
  ['android', 'Rua A & B, 10', 'geo:0,0?q=Rua%20A%20%26%20B%2C%2010'],
])('on %s, directions to %j open %s', async (system, destination, expected) => {
  jest.replaceProperty(Platform, 'OS', system);

  await systemLinks.openDirections(destination);

  expect(Linking.openURL).toHaveBeenCalledWith(expected);
});

test('closing the in-app browser opens nothing else', async () => {
  InAppBrowser.open.mockResolvedValue({ type: 'cancel' });

  await systemLinks.openInAppBrowser('https://union.test');

  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('uses the default browser when the in-app browser is unavailable', async () => {
  InAppBrowser.open.mockRejectedValue(new Error('No Custom Tabs provider'));

  await systemLinks.openInAppBrowser('https://union.test');

  expect(Linking.openURL).toHaveBeenCalledWith('https://union.test');
});

test('the in-app browser stays open while another app is in front', async () => {
  InAppBrowser.open.mockResolvedValue({ type: 'cancel' });

  await systemLinks.openInAppBrowser('https://union.test');

  expect(InAppBrowser.open).toHaveBeenCalledWith(
    'https://union.test',
    expect.objectContaining({ showInRecents: true }),
  );
});
