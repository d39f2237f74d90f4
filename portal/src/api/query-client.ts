import {
  MutationCache,
  QueryCache,
  QueryClient,
  queryOptions,
  skipToken,
  type Query,
  type QueryFilters,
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

/** The `refetchOnReconnect` of a form's record, since new data would reset the typed text. */
export function hasNoData(query: { state: { data: unknown } }): boolean {
  return query.state.data === undefined;
}

function hasQueryFailed(query: { state: { status: string } }): boolean {
  return query.state.status === 'error';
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
      refetchOnReconnect: hasQueryFailed,
    },
    mutations: { networkMode: 'always' },
  },
});

const FAILED_QUERIES: QueryFilters = {
  type: 'active',
  predicate: hasQueryFailed,
};

export function findFailedQuery(): Query | undefined {
  return queryClient.getQueryCache().findAll(FAILED_QUERIES)[0];
}

export function refetchFailedQueries(): void {
  queryClient.refetchQueries(FAILED_QUERIES);
}
