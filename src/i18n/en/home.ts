import type { home as portugueseHome } from '../pt-BR/home';

export const home: typeof portugueseHome = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  welcome: 'Welcome to Balcão',
  invitationTitle: 'Your union in your pocket',
  invitationMessage: 'Card, appointments and payment slips, with no queue.',
  validity: {
    valid: 'Active until {{date}}',
    expired: 'Expired on {{date}}',
    suspended: 'Membership suspended',
  },
  contactUs: 'Talk to us',
  channels: {
    website: 'Website',
    whatsapp: 'WhatsApp',
    instagram: 'Instagram',
    facebook: 'Facebook',
    email: 'E-mail',
  },
};
