import { Appearance, AppState, type ColorSchemeName } from 'react-native';

import type { SystemAppearance } from '../system-appearance';

export function createSystemAppearance(): SystemAppearance {
  let colorScheme: ColorSchemeName = 'unspecified';

  // iOS applies the scheme to the scene's windows, and a background launch has no scene.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      Appearance.setColorScheme(colorScheme);
    }
  });

  return {
    applyTheme(theme) {
      colorScheme = theme === 'system' ? 'unspecified' : theme;
      Appearance.setColorScheme(colorScheme);
    },
  };
}
