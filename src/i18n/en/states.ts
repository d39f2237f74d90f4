import type { states as portugueseStates } from '../pt-BR/states';

export const states: typeof portugueseStates = {
  offline: 'No connection',
  showingSavedCopy: 'You are seeing what was saved on this phone.',
  notSavedTitle: 'This needs the internet',
  notSavedMessage:
    'It is not saved on your phone yet. It will load as soon as you are back online.',
  loadFailed: 'Could not load this',
  refreshFailed: 'Could not refresh. This is the last saved copy.',
  linkFailed: 'No app on this phone can open this link',
  recoveryTitle: 'This screen did not open',
  recoveryMessage: 'That was our fault. Your data is still safe.',
  recoveryAction: 'Back to Home',
};
