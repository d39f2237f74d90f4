import { useTranslation } from 'react-i18next';

import {
  isValidCpf,
  isValidEmail,
  isValidPhone,
  isValidPostalCode,
} from '../utils';

const MAX_TEXT_LENGTH = 120;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

interface FieldRule {
  required: string;
  maxLength?: { value: number; message: string };
  validate: (text: string) => true | string;
}

type RuleName = 'text' | 'cpf' | 'email' | 'phone' | 'postalCode' | 'password';

/** The `rules` of required fields. For an optional field, override `required` with false. */
export function useFieldRules(): Record<RuleName, FieldRule> {
  const { t } = useTranslation();
  const required = t('common.required');

  function createRule(
    isValid: (text: string) => boolean,
    message: string,
  ): FieldRule {
    return { required, validate: text => !text || isValid(text) || message };
  }

  return {
    text: {
      ...createRule(text => text.trim() !== '', required),
      maxLength: {
        value: MAX_TEXT_LENGTH,
        message: t('common.tooLong', { maxLength: MAX_TEXT_LENGTH }),
      },
    },
    cpf: createRule(isValidCpf, t('fieldErrors.invalid_cpf')),
    email: createRule(isValidEmail, t('fieldErrors.invalid_email')),
    phone: createRule(isValidPhone, t('fieldErrors.invalid_phone')),
    postalCode: createRule(
      isValidPostalCode,
      t('fieldErrors.invalid_postal_code'),
    ),
    password: createRule(
      ({ length }) =>
        length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH,
      t('fieldErrors.password_length'),
    ),
  };
}
