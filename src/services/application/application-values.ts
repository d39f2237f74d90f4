import { extractDigits, extractPhoneDigits } from '../../utils';
import { toAddressInput, toAddressValues } from '../address/address-values';
import type { ApplicationInput } from '../api';

export const EMPTY_APPLICATION = {
  name: '',
  cpf: '',
  birthDate: '',
  phone: '',
  email: '',
  address: toAddressValues(),
  employer: '',
  jobTitle: '',
  admissionDate: '',
  isAgreementAccepted: false,
};

export type ApplicationValues = typeof EMPTY_APPLICATION;

export const APPLICATION_STEPS = [
  'identity',
  'contact',
  'address',
  'work',
  'agreement',
] as const;

export type ApplicationStep = (typeof APPLICATION_STEPS)[number];

const STEP_FIELDS: Record<ApplicationStep, (keyof ApplicationValues)[]> = {
  identity: ['name', 'cpf', 'birthDate'],
  contact: ['phone', 'email'],
  address: ['address'],
  work: ['employer', 'jobTitle', 'admissionDate'],
  agreement: ['isAgreementAccepted'],
};

/** Returns the index of the first step that holds one of the dotted `paths`, or -1. */
export function findStepIndex(paths: string[]): number {
  const fields = paths.map(path => path.split('.')[0]);
  return APPLICATION_STEPS.findIndex(step =>
    STEP_FIELDS[step].some(field => fields.includes(field)),
  );
}

export function toApplicationInput(
  values: ApplicationValues,
  agreementVersion: string,
): ApplicationInput {
  const { name, birthDate, employer, jobTitle, admissionDate } = values;
  return {
    name,
    cpf: extractDigits(values.cpf),
    birthDate,
    phone: extractPhoneDigits(values.phone),
    email: values.email.trim(),
    address: toAddressInput(values.address),
    employer,
    jobTitle,
    admissionDate,
    agreementVersion,
  };
}
