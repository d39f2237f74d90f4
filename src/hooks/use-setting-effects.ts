import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { applyLanguage, resolveLanguage } from '../i18n';
import { usePlatform } from '../platform';
import { selectSettings, useStoreSelector } from '../redux';
import type { ColorScheme } from '../themes';

/** Resolves the theme setting against the system's scheme, and applies it to native dialogs. */
export function useThemeSetting(): ColorScheme {
  const { appearance } = usePlatform();
  const { theme } = useStoreSelector(selectSettings);
  const systemScheme = useColorScheme();

  useLayoutEffect(() => appearance.applyTheme(theme), [appearance, theme]);

  const scheme = theme === 'system' ? systemScheme : theme;
  return scheme === 'dark' ? 'dark' : 'light';
}

/** Keeps the translations in the language that the setting and the device select. */
export function useLanguageSetting(): void {
  const { locale } = usePlatform();
  const { language } = useStoreSelector(selectSettings);

  useLayoutEffect(() => {
    applyLanguage(resolveLanguage(language, locale.getLanguageTags()));
  }, [language, locale]);
}
