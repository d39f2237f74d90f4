import type { Schemas } from '../../api/client';
import type { Tone } from '../../components/feedback/tones';
import { formatCount, formatQuantity } from '../../utils/formats';

export type Outcome = Schemas['RowOutcome'];
type Counts = Schemas['ImportCounts'];

export const OUTCOMES: Record<Outcome, { label: string; tone: Tone }> = {
  created: { label: 'Novos', tone: 'success' },
  updated: { label: 'Atualizados', tone: 'info' },
  unchanged: { label: 'Sem mudança', tone: 'neutral' },
  review: { label: 'Para conferir', tone: 'warning' },
  rejected: { label: 'Recusados', tone: 'danger' },
};

/** Lists the outcomes to show. Only some kinds of import send rows to review. */
export function listOutcomes(counts: Counts): Outcome[] {
  return (Object.keys(OUTCOMES) as Outcome[]).filter(
    outcome => outcome !== 'review' || counts.review > 0,
  );
}

export function countWrittenRows(counts: Counts): number {
  return counts.created + counts.updated + counts.review;
}

export function formatRowCount(count: number): string {
  return formatQuantity(count, 'linha');
}

export function describeCounts(counts: Counts): string {
  return listOutcomes(counts)
    .filter(outcome => counts[outcome] > 0)
    .map(
      outcome => `${OUTCOMES[outcome].label}: ${formatCount(counts[outcome])}`,
    )
    .join(' · ');
}
