import type { UnionProfileRead } from '../services/api/endpoints.generated';
import { unionApi } from '../services/union/union-api';
import { getUnionDay } from '../utils';
import { useCurrentTime } from './use-current-time';

const MAX_AGE_SECONDS = 600;
const DAY_CHECK_INTERVAL_MS = 60_000;

/** Brasília time, which applies until the union's profile has loaded once. */
const DEFAULT_UTC_OFFSET_MINUTES = -180;

/** The union's name, contacts and links; undefined until they have loaded once. */
export function useUnion(): UnionProfileRead | undefined {
  return unionApi.useGetUnionQuery(undefined, {
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  }).currentData;
}

/** Today in the union's time zone, as `YYYY-MM-DD`. */
export function useUnionDay(): string {
  const offset = useUnion()?.utcOffsetMinutes ?? DEFAULT_UTC_OFFSET_MINUTES;
  return getUnionDay(offset, useCurrentTime(DAY_CHECK_INTERVAL_MS));
}
