import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { applyLanguage, resolveLanguage } from '../i18n';
import { usePlatform } from '../platform';
import { selectSettings, useStoreSelector } from '../redux';
import type { ColorScheme } from '../themes';

/** Resolves the theme setting against the system's scheme. */
export function useThemeSetting(): ColorScheme {
  const { theme } = useStoreSelector(selectSettings);
  const systemScheme = useColorScheme();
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
