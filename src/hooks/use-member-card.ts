import type { MembershipCard } from '../services/api/endpoints.generated';
import { cardApi } from '../services/card/card-api';
import { useIsSignedIn } from './use-is-signed-in';

const MAX_AGE_SECONDS = 300;

/** The signed-in member's snapshot and photo; undefined for a visitor and until it has loaded. */
export function useMemberCard(): MembershipCard | undefined {
  const isSignedIn = useIsSignedIn();
  return cardApi.useGetCardQuery(undefined, {
    skip: !isSignedIn,
    refetchOnMountOrArgChange: MAX_AGE_SECONDS,
  }).currentData;
}
