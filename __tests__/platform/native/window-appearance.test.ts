import { Appearance, AppState } from 'react-native';

import { createSystemAppearance } from '../../../src/platform/native/window-appearance';

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(() => jest.clearAllMocks());

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('the theme %s sets the color scheme %s', (theme, expected) => {
  createSystemAppearance().applyTheme(theme);

  expect(setColorScheme.mock.calls).toEqual([[expected]]);
});

test('applies the theme again when a background launch reaches the foreground', () => {
  createSystemAppearance().applyTheme('dark');
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(setColorScheme.mock.calls).toEqual([['dark'], ['dark']]);
});
