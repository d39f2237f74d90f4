import { selectIsSignedIn, useStoreSelector } from '../redux';

export function useIsSignedIn(): boolean {
  return useStoreSelector(selectIsSignedIn);
}
