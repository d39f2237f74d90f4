import type { dependents as portugueseDependents } from '../pt-BR/dependents';

export const dependents: typeof portugueseDependents = {
  title: 'Dependents',
  nameList: '{{leading}} and {{last}}',
  emptyTitle: 'No dependents yet',
  emptyMessage:
    'Add your family to book appointments and request declarations for them.',
  offline: 'Connect to change your dependents.',
  add: 'Add dependent',
  newTitle: 'New dependent',
  editTitle: 'Edit dependent',
  infant: 'under 1 year',
  age_one: '{{count}} year',
  age_other: '{{count}} years',
  cpfMissing: 'CPF needed',
  cpfHint: 'Optional under {{age}}.',
  kinship: 'Kinship',
  kinshipRequired: 'Choose the kinship',
  kinships: {
    spouse: 'Spouse',
    child: 'Child',
    stepchild: 'Stepchild',
    parent: 'Parent',
    other: 'Other',
  },
  saved: 'Dependent saved',
  photoFailed:
    'The details were saved, but the photo was not. Tap Save to try again.',
  delete: 'Delete dependent',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    "This person's future appointments will be cancelled, and the photo erased.",
  deleteConfirm: 'Yes, delete',
  deleted: 'Dependent deleted',
};
