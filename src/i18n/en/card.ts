import type { card as portugueseCard } from '../pt-BR/card';

export const card: typeof portugueseCard = {
  title: 'Membership Card',
  shortcut: 'Card',
  open: 'Show my card',
  registration: 'Registration',
  expiry: 'Valid until',
  qrCode: 'Card QR code',
  barcode: 'Barcode of registration {{registrationNumber}}',
  invalidCode: 'Invalid code',
  savedOffline: 'Saved offline on {{date}}',
  notSaved: 'Sign in online once to save your card',
  expired: {
    title: 'Expired',
    message: 'Contact the union to renew it.',
  },
  suspended: {
    title: 'Suspended',
    message: 'Contact the union to reactivate it.',
  },
};
