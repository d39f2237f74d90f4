import { act, fireEvent, screen } from '@testing-library/react-native';

import { openScreen, renderApp } from '../support';

test('the theme setting reaches the native dialogs', async () => {
  const { platform } = await renderApp();
  const applyTheme = jest.spyOn(platform.appearance, 'applyTheme');
  await openScreen('Settings');
  const option = await screen.findByRole('radio', { name: 'Dark' });

  await act(async () => fireEvent.press(option));

  expect(applyTheme.mock.calls).toEqual([['dark']]);
});
