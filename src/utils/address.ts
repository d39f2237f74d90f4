import type { Address } from '../services/api/endpoints.generated';

function joinParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats as "Rua A, 10, sala 2 – Centro, Cidade/SP", omitting absent parts. */
export function formatAddress(address: Address): string {
  const { street, number, complement, district, city, state } = address;
  return joinParts(
    [
      joinParts([street, number, complement], ', '),
      joinParts([district, joinParts([city, state], '/')], ', '),
    ],
    ' – ',
  );
}
