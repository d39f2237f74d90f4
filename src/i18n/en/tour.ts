import type { tour as portugueseTour } from '../pt-BR/tour';

export const tour: typeof portugueseTour = {
  title: 'Virtual Tour',
  menuSubtitle: 'See our spaces in 360°',
  introduction: 'Choose a space and drag to look around.',
  viewerLabel: '{{name}} in 360°',
  offline: 'Connect to view the tour',
  offlineMessage: 'It opens as soon as you are back online.',
  loadFailed: 'The tour did not open',
  loadFailedMessage: 'Check your connection and try again.',
  emptyTitle: 'No spaces yet',
  emptyMessage: 'The headquarters and leisure spaces will appear here.',
};
