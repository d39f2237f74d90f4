import { fireEvent, screen } from '@testing-library/react-native';

import { openScreen, pressButton, relaunchApp, renderApp } from '../../support';

const FIRST_LAUNCH = { settings: { tutorialSeen: false } };
const FIRST_TITLE = 'Your card, always at hand';

test('opens Home after the fourth card', async () => {
  await renderApp(FIRST_LAUNCH);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');
  expect(screen.getByText('Keep up with your rights')).toBeVisible();

  await pressButton('Done');

  expect(await screen.findByText('Latest news')).toBeVisible();
});

test('follows a swipe', async () => {
  await renderApp(FIRST_LAUNCH);

  fireEvent(screen.getByTestId('pager'), 'pageChange', 2);

  expect(screen.getByLabelText('Step 3 of 4')).toBeVisible();
});

test('appears again if the app closed before it ended', async () => {
  const device = await renderApp(FIRST_LAUNCH);
  await pressButton('Next');

  await relaunchApp(device);

  expect(screen.getByText(FIRST_TITLE)).toBeVisible();
});

test('returns to Settings after a replay', async () => {
  await renderApp();
  await openScreen('Settings');
  await pressButton('Replay tutorial');
  expect(screen.getByText(FIRST_TITLE)).toBeVisible();

  await pressButton('Skip');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
