import { act, fireEvent, screen } from '@testing-library/react-native';

import { openScreen, pressButton, relaunchApp, renderApp } from '../../support';

async function chooseOption(name: string) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => fireEvent.press(option));
  // redux-persist writes on a timer.
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('applies the dark theme at once', async () => {
  await renderApp();
  await openScreen('Settings');

  await chooseOption('Dark');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(screen.getByText('Replay tutorial')).toHaveStyle({ color: '#FFFFFF' });
});

test('keeps the chosen language after a relaunch', async () => {
  const device = await renderApp();
  await openScreen('Settings');
  await pressButton(/^Language/);
  await chooseOption('Português');

  await relaunchApp(device);

  expect(await screen.findByText('Últimas notícias')).toBeVisible();
});
