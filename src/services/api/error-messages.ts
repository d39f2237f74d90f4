import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { i18n } from '../../i18n';
import { readApiError } from './api-error';

/** Returns the user's text for a query's `error` or the rejection of `unwrap()`. */
export function translateError(error: unknown): string {
  const { code } = readApiError(error);
  return i18n.t(`errors.${code}`, {
    defaultValue: i18n.t('errors.unexpected_error'),
  });
}

/**
 * Puts each of the API's `fieldErrors` under its field and focuses the first.
 * Any other failure becomes the form's root error, which FormErrorBanner shows.
 */
export function setFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(readApiError(error).fieldErrors ?? {})
    .map(([path, code]) => ({ name: path as FieldPath<Values>, code }))
    .filter(({ name }) => form.getValues(name) !== undefined);

  fieldErrors.forEach(({ name, code }, index) => {
    const message = i18n.t(`fieldErrors.${code}`, {
      defaultValue: i18n.t('fieldErrors.invalid'),
    });
    form.setError(name, { message }, { shouldFocus: index === 0 });
  });
  if (fieldErrors.length === 0) {
    form.setError('root', { message: translateError(error) });
  }
}
