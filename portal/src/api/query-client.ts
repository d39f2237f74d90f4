import {
  MutationCache,
  QueryCache,
  QueryClient,
  queryOptions,
  skipToken,
} from '@tanstack/react-query';
import { isUnauthenticated } from './api-error';

/** Holds true from a request's 401 until the person signs in again. */
export const sessionExpiryQuery = queryOptions<boolean>({
  queryKey: ['session', 'is-expired'],
  queryFn: skipToken,
});

function recordSessionExpiry(error: Error): void {
  if (isUnauthenticated(error)) {
    queryClient.setQueryData(sessionExpiryQuery.queryKey, true);
  }
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recordSessionExpiry }),
  mutationCache: new MutationCache({ onError: recordSessionExpiry }),
  defaultOptions: {
    // A failure is shown at once with a retry button, offline too.
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnWindowFocus: false,
      refetchOnReconnect: query => query.state.status === 'error',
    },
    mutations: { networkMode: 'always' },
  },
});
