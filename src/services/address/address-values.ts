import { extractDigits, formatPostalCode } from '../../utils';
import type { Address, AddressInput } from '../api';

export type AddressValues = Record<keyof Address, string>;

export interface AddressFormValues {
  address: AddressValues;
}

export function toAddressValues(address?: Address): AddressValues {
  return {
    postalCode: formatPostalCode(address?.postalCode ?? ''),
    street: address?.street ?? '',
    number: address?.number ?? '',
    complement: address?.complement ?? '',
    district: address?.district ?? '',
    city: address?.city ?? '',
    state: address?.state ?? '',
  };
}

export function toAddressInput(values: AddressValues): AddressInput {
  return {
    ...values,
    postalCode: extractDigits(values.postalCode),
    complement: values.complement.trim() || null,
  };
}
