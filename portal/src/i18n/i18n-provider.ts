import polyglotI18nProvider from 'ra-i18n-polyglot';
import { reactAdminMessages } from './react-admin-messages';

// The panel has one language, so its own labels are literal text and pass through as missing keys.
export const i18nProvider = polyglotI18nProvider(
  () => reactAdminMessages,
  'pt-BR',
  [{ locale: 'pt-BR', name: 'Português' }],
  { allowMissing: true },
);
