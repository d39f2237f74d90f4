import { getUnionDay } from '../../utils';
import type { MembershipCard } from '../api/endpoints.generated';

export type CardProblem = 'suspended' | 'expired';

/** Returns why the card is invalid at `epochMs`. It is valid through the union's whole expiry day. */
export function findCardProblems(
  { member, utcOffsetMinutes }: MembershipCard,
  epochMs: number,
): CardProblem[] {
  const problems: CardProblem[] = [];
  if (member.status !== 'active') {
    problems.push('suspended');
  }
  if (getUnionDay(utcOffsetMinutes, epochMs) > member.cardExpiry) {
    problems.push('expired');
  }
  return problems;
}
