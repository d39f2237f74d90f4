import type { profile as portugueseProfile } from '../pt-BR/profile';

export const profile: typeof portugueseProfile = {
  title: 'My Data',
  offline: 'Connect to change your data.',
  nameHint: 'To correct your name or replace your photo, contact the union.',
  contact: 'Contact',
  emailHint: 'Where the code goes if you forget your password.',
  emailChangeHint: 'Confirm your password to change the e-mail.',
  saved: 'Your data was saved',
  security: 'Security',
  currentPassword: 'Current password',
  changePassword: 'Change password',
  changePasswordMessage:
    'You stay signed in on this phone and are signed out of the others.',
  savePassword: 'Save new password',
  passwordChanged: 'Password changed',
  addPhoto: 'Add card photo',
  photoTitle: 'Card photo',
  photoGuidance:
    'Face the camera in good light, without a cap or sunglasses. Partners recognise you by this photo.',
  photoIsFinal: 'Once it is sent, only the union can replace the photo.',
  usePhoto: 'Use this photo',
  photoSaved: 'Your photo is on your card',
  photoFailed: 'The photo was not sent. Check your connection and try again.',
};
