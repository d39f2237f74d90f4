import { useCurrentTime } from '../../hooks';
import type { MembershipCard } from '../../services/api';
import {
  findCardProblems,
  type CardProblem,
} from '../../services/card/card-problems';

const CHECK_INTERVAL_MS = 15_000;

/** Why the card is invalid now. A card on screen expires at the union's midnight. */
export function useCardProblems(card?: MembershipCard): CardProblem[] {
  const currentTime = useCurrentTime(CHECK_INTERVAL_MS);
  return card ? findCardProblems(card, currentTime) : [];
}
