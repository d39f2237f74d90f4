import type { menus as portugueseMenus } from '../pt-BR/menus';

export const menus: typeof portugueseMenus = {
  restrictedArea: 'Restricted Area',
  restrictedAreaSummary: 'Your card, your requests and your data',
  memberSince: 'member since {{year}}',
  forMembers: 'For members',
  onlineServices: 'Online Services',
  onlineServicesOffline: 'Connect to use the online services.',
  termination: {
    title: 'Termination approval',
    subtitle: 'Have your final pay checked',
  },
  complaint: {
    title: 'Complaint',
    subtitle: 'Report a problem at work',
  },
};
