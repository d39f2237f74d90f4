import { useRef } from 'react';

import {
  isRefusal,
  readApiError,
  useSignInMutation,
  type MemberCredentials,
  type TokenPair,
} from '../../services/api';

type RecoverTokens = (
  error: unknown,
  newCredentials: MemberCredentials,
) => Promise<TokenPair>;

/**
 * Handles the failure of a request that sets a password. Once a response has been lost,
 * the password may be set already, so it signs in with it. Otherwise it rethrows `error`.
 */
export function useTokenRecovery(): RecoverTokens {
  const [signIn] = useSignInMutation();
  const hasLostResponse = useRef(false);

  return async (error, memberCredentials) => {
    hasLostResponse.current ||= !isRefusal(readApiError(error));
    const tokens =
      hasLostResponse.current && (await signIn({ memberCredentials })).data;
    if (!tokens) {
      throw error;
    }
    return tokens;
  };
}
