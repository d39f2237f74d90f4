import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createDevice,
  launchApp,
  openScreen,
  pressButton,
  relaunchApp,
  type DeviceOptions,
} from '../../support';
import { waitForConnection } from '../../support/notifications';

async function launchWithoutPermission(options: DeviceOptions) {
  const device = await createDevice(options);
  device.platform.push.isPermitted = false;
  await launchApp(device);
  await waitForConnection(device);
  return device;
}

test('does not ask a visitor for permission', async () => {
  await launchWithoutPermission({});

  expect(screen.queryByText('Want to be notified?')).toBeNull();
});

test('enables the device once a member accepts the explanation', async () => {
  const { api } = await launchWithoutPermission({ signedIn: true });

  await pressButton('Turn on notifications');

  await waitFor(() =>
    expect(api.getRequests('PUT /devices/current')).toMatchObject([
      { body: { enabled: true } },
    ]),
  );
});

test('asks only once', async () => {
  const device = await launchWithoutPermission({ signedIn: true });
  await pressButton('Not now');
  await act(() => jest.advanceTimersByTimeAsync(10));

  await relaunchApp(device);
  await waitForConnection(device);

  expect(screen.queryByText('Want to be notified?')).toBeNull();
});

test('leads from the switch to the system settings when permission is blocked', async () => {
  const { platform } = await launchWithoutPermission({});
  platform.push.willGrantPermission = false;
  const openSystemSettings = jest.spyOn(platform.links, 'openSystemSettings');
  await openScreen('Settings');

  const toggle = await screen.findByRole('switch', { name: /Notifications/ });
  await act(async () => fireEvent.press(toggle));
  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});
