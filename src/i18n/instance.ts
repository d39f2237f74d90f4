import dayjs from 'dayjs';
import 'dayjs/locale/pt-br';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import type { Language } from './languages';
import * as ptBR from './pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

const englishTranslation: typeof ptBR = en;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'pt-BR',
  resources: {
    'pt-BR': { translation: { ...ptBR } },
    en: { translation: { ...englishTranslation } },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Switches the translations and the month and weekday names. */
export function applyLanguage(language: Language): void {
  dayjs.locale(language.toLowerCase());
  void i18n.changeLanguage(language);
}
