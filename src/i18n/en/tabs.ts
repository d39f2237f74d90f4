import type { tabs as portugueseTabs } from '../pt-BR/tabs';

export const tabs: typeof portugueseTabs = {
  Home: 'Home',
  News: 'News',
  Benefits: 'Benefits',
  Services: 'Services',
  More: 'More',
};
