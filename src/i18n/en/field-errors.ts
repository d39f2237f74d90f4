import type { fieldErrors as portugueseFieldErrors } from '../pt-BR/field-errors';

export const fieldErrors: typeof portugueseFieldErrors = {
  date_in_future: 'The date cannot be in the future',
  invalid: 'Check this field',
  invalid_cpf: 'Invalid CPF',
  invalid_email: 'Invalid e-mail',
  invalid_phone: 'Enter the phone number with its area code',
  invalid_postal_code: 'The postal code has 8 digits',
  missing: 'Fill in this field',
  password_length: 'Use 8 to 128 characters',
  string_too_long: 'This is too long',
  string_too_short: 'This is too short',
};
