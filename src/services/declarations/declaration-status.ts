import { countDaysBetween } from '../../utils';
import type {
  Declaration,
  DeclarationStatus,
} from '../api/endpoints.generated';

const RECENT_DAY_COUNT = 7;

export interface TimelineStep {
  status: DeclarationStatus;
  /** Null for a step that the request has not reached. */
  reachedAt: string | null;
}

export function listTimelineSteps(declaration: Declaration): TimelineStep[] {
  const { status, createdAt, startedAt, updatedAt } = declaration;
  const isFinished = status === 'ready' || status === 'rejected';
  return [
    { status: 'submitted', reachedAt: createdAt },
    { status: 'in_progress', reachedAt: startedAt },
    isFinished
      ? { status, reachedAt: updatedAt }
      : { status: 'ready', reachedAt: null },
  ];
}

export function isRecentlyReady(
  { status, updatedAt }: Declaration,
  today: string,
): boolean {
  return (
    status === 'ready' && countDaysBetween(updatedAt, today) <= RECENT_DAY_COUNT
  );
}
