import { act, screen, waitFor } from '@testing-library/react-native';

import { pollInBackground } from '../../../src/services/notifications/poll-notifications';
import {
  createDevice,
  createErrorReply,
  FAKE_MEMBER,
  fillField,
  launchApp,
  openScreen,
  pressButton,
  renderApp,
  setAirplaneMode,
  type DeviceOptions,
} from '../../support';
import {
  buildDeclaration,
  buildNotification,
  POLL_ROUTE,
  sendLiveMessage,
  signalNotifications,
  waitForConnection,
} from '../../support/notifications';

const APPOINTMENT = {
  id: 'appointment-1',
  startsAt: '2027-01-14T08:00:00-03:00',
  cancellableUntil: '2027-01-13T08:00:00-03:00',
};

async function renderConnectedApp(replies: DeviceOptions['replies'] = {}) {
  const device = await renderApp({
    signedIn: true,
    replies: { [POLL_ROUTE]: { items: [buildNotification()] }, ...replies },
  });
  await waitForConnection(device);
  return device;
}

async function renderWithReminders() {
  const device = await renderConnectedApp({
    'GET /appointments': { items: [APPOINTMENT], nextCursor: null },
  });
  await waitFor(() => expect(device.platform.push.scheduled.size).toBe(2));
  return device;
}

async function submitCredentials() {
  await fillField('CPF', FAKE_MEMBER.cpf);
  await fillField('Password', FAKE_MEMBER.password);
  await pressButton('Sign in');
}

async function signOut() {
  await openScreen('RestrictedArea');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

test('displays a notification once across live and background polls', async () => {
  const device = await renderConnectedApp();

  await Promise.all([
    pollInBackground(device.platform, device.api.adapter),
    signalNotifications(device),
  ]);
  await signalNotifications(device);

  expect(device.platform.push.displayed.map(({ title }) => title)).toEqual([
    'Your declaration is ready',
  ]);
});

test('polls in the background with the device credential alone', async () => {
  const { platform, api } = await renderConnectedApp();
  screen.unmount();

  await pollInBackground(platform, api.adapter);

  const [{ headers }] = api.getRequests(POLL_ROUTE);
  expect([headers['X-Device-Token'], headers.Authorization]).toEqual([
    'device-token',
    undefined,
  ]);
});

test('keeps financial detail off the lock screen', async () => {
  const device = await renderConnectedApp({
    [POLL_ROUTE]: { items: [buildNotification({ kind: 'fee_paid' })] },
  });

  await signalNotifications(device);

  expect(device.platform.push.displayed).toMatchObject([
    {
      title: 'There is an update in your member area',
      body: 'Tap to see it in Balcão.',
    },
  ]);
});

test('opens the tapped declaration from a cold start, through Sign in', async () => {
  const device = await createDevice({
    replies: { 'GET /declarations/request-1': buildDeclaration() },
  });
  device.platform.push.tapNotification({
    id: 'notification-1',
    target: { kind: 'declaration_ready', targetId: 'request-1' },
  });
  await launchApp(device);

  await submitCredentials();

  expect(await screen.findByText('Declaração de filiação')).toBeVisible();
});

test('leaves nothing of a member who signed out offline to the next one', async () => {
  const device = await renderWithReminders();
  const { api, platform } = device;
  await signalNotifications(device);
  await setAirplaneMode(device, true);
  await signOut();

  api.setReply('GET /appointments', { items: [], nextCursor: null });
  api.setReply('POST /devices', ({ headers }) => ({
    token: headers.Authorization ? 'second-token' : 'visitor-token',
  }));
  api.setReply(POLL_ROUTE, ({ headers }) => ({
    items:
      headers['X-Device-Token'] === 'device-token'
        ? [buildNotification({ id: 'later' })]
        : [],
  }));
  await setAirplaneMode(device, false);
  await pollInBackground(platform, api.adapter);
  await openScreen('SignIn');
  await submitCredentials();
  await waitForConnection(device, 'second-token');
  await signalNotifications(device);

  expect(platform.push.displayed).toEqual([]);
  expect(platform.push.scheduled.size).toBe(0);
});

test('discards a background poll that answers after sign-out', async () => {
  const { platform, api } = await renderConnectedApp();
  let resolvePoll = (_body: object) => {};
  api.setReply(
    POLL_ROUTE,
    () => new Promise(resolve => (resolvePoll = resolve)),
  );
  const poll = pollInBackground(platform, api.adapter);

  await signOut();
  resolvePoll({ items: [buildNotification()] });
  await poll;

  expect(platform.push.displayed).toEqual([]);
});

test('signs out when the server ends the session of the open connection', async () => {
  const { api, platform } = await renderConnectedApp({
    'POST /auth/refresh': createErrorReply(401, 'invalid_refresh_token'),
  });
  api.setReply('POST /devices', createErrorReply(401, 'unauthenticated'));

  await act(async () => platform.push.connection?.onClose(4401));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('schedules reminders in the evening before the deadline and two hours ahead', async () => {
  const { platform } = await renderWithReminders();

  const times = [...platform.push.scheduled.values()].map(({ epochMs }) =>
    new Date(epochMs).toISOString(),
  );

  expect(times).toEqual([
    '2027-01-12T21:00:00.000Z',
    '2027-01-14T09:00:00.000Z',
  ]);
});

test('removes the reminders of an appointment that left the list', async () => {
  const device = await renderWithReminders();

  device.api.setReply('GET /appointments', { items: [], nextCursor: null });
  await sendLiveMessage(device, { type: 'changed', topic: 'appointments' });

  await waitFor(() => expect(device.platform.push.scheduled.size).toBe(0));
});

test('removes reminders when a closed app learns of a cancellation', async () => {
  const { platform, api } = await renderWithReminders();
  screen.unmount();
  const kind = 'appointment_cancelled';
  api.setReply(POLL_ROUTE, {
    items: [buildNotification({ kind, targetId: 'appointment-1' })],
  });

  await pollInBackground(platform, api.adapter);

  expect(platform.push.scheduled.size).toBe(0);
});
