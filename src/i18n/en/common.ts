import type { common as portugueseCommon } from '../pt-BR/common';

export const common: typeof portugueseCommon = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  continue: 'Continue',
  save: 'Save',
  retry: 'Retry',
  monthPattern: 'MMMM YYYY',
  loading: 'Loading',
  select: 'Select',
  search: 'Search',
  clearSearch: 'Clear search',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  required: 'Fill in this field',
  stepProgress: 'Step {{step}} of {{stepCount}}',
  date: {
    placeholder: 'dd/mm/yyyy',
    openCalendar: 'Open calendar',
    closeCalendar: 'Close calendar',
    calendar: 'Calendar',
    invalid: 'Invalid date',
    tooEarly: 'Use a date from {{date}} on',
    tooLate: 'Use a date up to {{date}}',
  },
  discard: {
    title: 'Leave without saving?',
    message: 'What you filled in will be lost.',
    confirm: 'Leave without saving',
    cancel: 'Keep editing',
  },
};
