import { removeAccents } from '../../utils';
import type { BenefitSummary } from '../api/endpoints.generated';

function foldText(text: string): string {
  return removeAccents(text).toLowerCase();
}

/** Whether the summary contains every word of `search`, ignoring case and accents. */
export function matchesSearch(
  benefit: BenefitSummary,
  search: string,
): boolean {
  const text = foldText(
    `${benefit.partnerName} ${benefit.discount} ${benefit.category}`,
  );
  return foldText(search)
    .split(/\s+/)
    .every(word => text.includes(word));
}
