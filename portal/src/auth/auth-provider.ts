import type { AuthProvider } from 'react-admin';
import { isSessionExpired } from '../api/api-error';
import { api } from '../api/client';
import { queryClient } from '../api/query-client';
import { staffAccountQuery, unionQuery } from './session';

export const authProvider: AuthProvider = {
  async login({ email, password }: { email: string; password: string }) {
    await api.POST('/staff/auth/login', { body: { email, password } });
  },

  // react-admin also calls this when the server is unreachable, so "Sair" ends the session itself.
  logout: () => Promise.resolve(),

  async checkAuth() {
    await Promise.all([
      queryClient.fetchQuery(staffAccountQuery),
      queryClient.fetchQuery(unionQuery),
    ]);
  },

  async checkError(error: unknown) {
    if (isSessionExpired(error)) {
      throw error;
    }
  },

  getPermissions: () =>
    queryClient.fetchQuery(staffAccountQuery).then(
      account => account.role,
      () => null,
    ),
};
