import type { about as portugueseAbout } from '../pt-BR/about';

export const about: typeof portugueseAbout = {
  title: 'About',
  menuSubtitle: 'Leadership, history, headquarters and bylaws',
  pages: {
    leadership: 'Leadership',
    history: 'Our history',
    headquarters: 'Headquarters',
    bylaws: 'Bylaws',
    privacy: 'Privacy policy',
  },
  summaries: {
    leadership: 'Who represents you',
    history: 'How we got here',
    headquarters: 'Address, hours and front desk',
    bylaws: 'Your rights and duties as a member',
  },
  openPdf: 'Read the document (PDF)',
  emptyTitle: 'Nothing published yet',
  emptyMessage: 'The leadership, history and bylaws will appear here.',
};
