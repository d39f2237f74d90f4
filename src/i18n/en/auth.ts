import type { auth as portugueseAuth } from '../pt-BR/auth';

export const auth: typeof portugueseAuth = {
  signIn: 'Sign in',
  signInTitle: 'Sign in to Balcão',
  signInMessage: 'Your card, appointments and payment slips in one place.',
  password: 'Password',
  passwordRequired: 'Enter your password',
  forgotPassword: 'Forgot password',
  firstAccess: 'First access',
  lockedTitle: 'Too many attempts',
  lockedMessage: 'Wait a few minutes or create a new password.',
  lockedCountdown: 'Try again in {{time}}',
  offlineMessage: 'Connect to create your password.',
  codeIntroduction:
    'Enter your CPF. We will e-mail you a code to create your password.',
  sendCode: 'Send code',
  haveCode: 'I already have a code',
  frontDeskHint:
    "No e-mail of your own on file? The union's front desk can also give you a code.",
  newPasswordTitle: 'Create your password',
  codeSent:
    "If this CPF has an e-mail on file, the code arrives shortly and lasts 15 minutes. Nothing? Ask at the union's front desk.",
  enterCode: "Enter the code you got by e-mail or at the union's front desk.",
  code: '6-digit code',
  codeIncomplete: 'Enter all 6 digits',
  newPassword: 'New password',
  newPasswordHint: 'At least 8 characters',
  savePassword: 'Save and sign in',
  passwordSaved: 'Password created',
  resendCode: 'Send another code',
  codeResent: 'New code requested. Check your e-mail.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of your account?',
  signOutMessage: 'Your card and your data will be erased from this phone.',
  signOutConfirm: 'Yes, sign out',
};
