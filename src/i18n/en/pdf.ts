import type { pdf as portuguesePdf } from '../pt-BR/pdf';

export const pdf: typeof portuguesePdf = {
  share: 'Share or save',
  shareFailed: 'Could not share. Try again.',
  downloadFailed: 'Could not download the PDF',
  downloadFailedMessage: 'Check your connection and try again.',
  offline: 'Connect to download the PDF',
  unreadable: 'Could not open the PDF here',
  unreadableMessage: 'Download it again or open the file in another app.',
};
