import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isSessionExpired } from './api-error';

/** Repeats react-admin's session check, whose failure opens the sign-in page. */
async function recheckSession(): Promise<void> {
  await queryClient.invalidateQueries({
    queryKey: ['session'],
    refetchType: 'none',
  });
  await queryClient.invalidateQueries({ queryKey: ['auth', 'checkAuth'] });
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: (error, { queryKey: [scope] }) => {
      if (isSessionExpired(error) && scope !== 'session' && scope !== 'auth') {
        recheckSession();
      }
    },
  }),
  mutationCache: new MutationCache({
    onError: error => {
      if (isSessionExpired(error)) {
        recheckSession();
      }
    },
  }),
  defaultOptions: {
    // A failure is shown at once with a retry button, offline too.
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always' },
  },
});
