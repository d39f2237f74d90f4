import { extractPhoneDigits, formatPhone } from '../../utils';
import {
  toAddressInput,
  toAddressValues,
  type AddressFormValues,
} from '../address/address-values';
import type { MemberProfileRead, ProfileInput } from '../api';

export interface ProfileValues extends AddressFormValues {
  name: string;
  birthDate: string;
  phone: string;
  email: string;
  currentPassword: string;
}

export function toProfileValues(profile?: MemberProfileRead): ProfileValues {
  return {
    name: profile?.name ?? '',
    birthDate: profile?.birthDate ?? '',
    phone: formatPhone(profile?.phone ?? ''),
    email: profile?.email ?? '',
    currentPassword: '',
    address: toAddressValues(profile?.address),
  };
}

export function normalizeEmail(text: string): string | null {
  return text.trim().toLowerCase() || null;
}

export function toProfileInput(values: ProfileValues): ProfileInput {
  return {
    birthDate: values.birthDate,
    phone: extractPhoneDigits(values.phone),
    email: normalizeEmail(values.email),
    currentPassword: values.currentPassword || null,
    address: toAddressInput(values.address),
  };
}
