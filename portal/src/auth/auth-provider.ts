import type { AuthProvider } from 'react-admin';
import { api } from '../api/client';
import { queryClient, sessionExpiryQuery } from '../api/query-client';
import { staffAccountQuery, unionQuery } from './session';

export const authProvider: AuthProvider = {
  async login({ email, password }: { email: string; password: string }) {
    await api.POST('/staff/auth/login', { body: { email, password } });
    queryClient.setQueryData(sessionExpiryQuery.queryKey, false);
  },

  // react-admin also calls this when the server is unreachable, so "Sair" ends the session itself.
  logout: () => Promise.resolve(),

  async checkAuth() {
    await Promise.all([
      queryClient.fetchQuery(staffAccountQuery),
      queryClient.fetchQuery(unionQuery),
    ]);
  },

  // `SessionExpiryDialog` handles a 401 without unmounting the page's form.
  checkError: () => Promise.resolve(),

  getPermissions: () =>
    queryClient.fetchQuery(staffAccountQuery).then(
      account => account.role,
      () => null,
    ),
};
