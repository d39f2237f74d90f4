export const settings = {
  title: 'Ajustes',
  menuSubtitle: 'Tema, idioma e privacidade',
  theme: 'Tema',
  themes: { system: 'Automático', light: 'Claro', dark: 'Escuro' },
  preferences: 'Preferências',
  language: 'Idioma',
  languages: {
    system: 'Igual ao do celular',
    'pt-BR': 'Português',
    en: 'English',
  },
  replayTutorial: 'Rever o tutorial',
  privacy: 'Privacidade',
  version: 'Balcão, versão {{version}}',
};
