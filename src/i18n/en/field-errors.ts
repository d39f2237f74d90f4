import type { fieldErrors as portugueseFieldErrors } from '../pt-BR/field-errors';

export const fieldErrors: typeof portugueseFieldErrors = {
  admission_before_birth: 'The admission must be after the birth date',
  below_working_age: 'You must be at least 14 years old',
  current_password_incorrect: 'Incorrect password',
  date_in_future: 'The date cannot be in the future',
  dependent_cpf_required: 'The CPF is required from the age of 12',
  dependent_repeated:
    'You already have a dependent with this name and birth date',
  family_cpf_repeated: "This CPF is already yours or another dependent's",
  invalid: 'Check this field',
  invalid_cpf: 'Invalid CPF',
  invalid_email: 'Invalid e-mail',
  invalid_name: 'Enter the full name',
  invalid_phone: 'Enter the phone number with its area code',
  invalid_postal_code: 'The postal code has 8 digits',
  invalid_state: 'Choose the state',
  missing: 'Fill in this field',
  password_length: 'Use 8 to 128 characters',
  password_required: 'Enter your password to change the e-mail',
  string_too_long: 'This is too long',
  string_too_short: 'This is too short',
};
