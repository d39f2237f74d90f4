import type { settings as portugueseSettings } from '../pt-BR/settings';

export const settings: typeof portugueseSettings = {
  title: 'Settings',
  menuSubtitle: 'Theme, language and privacy',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  preferences: 'Preferences',
  language: 'Language',
  languages: {
    system: 'Same as the phone',
    'pt-BR': 'Português',
    en: 'English',
  },
  replayTutorial: 'Replay tutorial',
  privacy: 'Privacy',
  version: 'Balcão, version {{version}}',
};
