import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, relaunchApp, renderApp } from '../../support';
import { buildNotification } from '../../support/notifications';

const NOTICE = buildNotification({
  id: 'notice-1',
  kind: 'notice',
  targetId: null,
  title: 'Assembleia',
  body: 'Sexta-feira',
});

test('marks the inbox as read up to its newest notification', async () => {
  const { api } = await renderApp({
    signedIn: true,
    replies: {
      'GET /notifications': {
        items: [NOTICE, buildNotification()],
        nextCursor: null,
      },
    },
  });

  await pressButton('Notifications, 2 new');

  await waitFor(() =>
    expect(api.getRequests('PUT /notifications/read-marker')).toMatchObject([
      { body: { newestId: 'notice-1' } },
    ]),
  );
});

test('remembers the notices that a visitor has read', async () => {
  const device = await renderApp({
    replies: { 'GET /notices': { items: [NOTICE], nextCursor: null } },
  });
  await pressButton('Notifications, 1 new');
  await screen.findByText('New');
  await act(() => jest.advanceTimersByTimeAsync(10));

  await relaunchApp(device);
  await pressButton('Notifications');

  expect(await screen.findByText('Assembleia')).toBeVisible();
  expect(screen.queryByText('New')).toBeNull();
});

test('loads older notifications at the end of the list', async () => {
  await renderApp({
    signedIn: true,
    replies: {
      'GET /notifications': ({ params }) =>
        params.cursor
          ? { items: [NOTICE], nextCursor: null }
          : { items: [buildNotification()], nextCursor: 'notification-1' },
    },
  });
  await pressButton(/^Notifications/);

  fireEvent(await screen.findByText('Your declaration is ready'), 'endReached');

  expect(await screen.findByText('Assembleia')).toBeVisible();
});
