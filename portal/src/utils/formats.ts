import { formatPostalCode } from '../../../src/utils/masks';

export {
  extractDigits,
  extractPhoneDigits,
  formatCpf,
  formatPhone,
  formatPostalCode,
} from '../../../src/utils/masks';
export { formatMoney } from '../../../src/utils/money';

/** Punctuates a complete or partly typed CNPJ, which may contain letters. */
export function formatCnpj(cnpj: string): string {
  const separators: Record<number, string> = {
    2: '.',
    5: '.',
    8: '/',
    12: '-',
  };
  return [...cnpj]
    .map((character, index) => (separators[index] ?? '') + character)
    .join('');
}

export function formatCount(count: number): string {
  return count.toLocaleString('pt-BR');
}

/** Formats `count` with its noun, as in "1 sócio" and "1.200 sócios". */
export function formatQuantity(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}

type AddressPart =
  | 'street'
  | 'number'
  | 'complement'
  | 'district'
  | 'city'
  | 'state'
  | 'postalCode';

export function formatAddress(
  address: Partial<Record<AddressPart, string | null>>,
): string {
  return [
    [address.street, address.number, address.complement]
      .filter(Boolean)
      .join(', '),
    address.district,
    [address.city, address.state].filter(Boolean).join('/'),
    address.postalCode && `CEP ${formatPostalCode(address.postalCode)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
