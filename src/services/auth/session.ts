import { signedIn, signedOut } from '../../redux/session-slice';
import type { StoreThunk } from '../../redux/store';
import { baseApi } from '../api/base-api';
import { generatedApi, type TokenPair } from '../api/endpoints.generated';
import { cardApi } from '../card/card-api';
import { SIGN_OUT_TASKS } from './sign-out-tasks';

/** Resumes the session that the keychain holds, without any request. */
export function resumeSession(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.loadTokens();
    if (tokenStore.getTokens()) {
      dispatch(signedIn());
    }
  };
}

/** Stores the tokens of a sign-in, and saves the card for offline use. */
export function startSession(tokens: TokenPair): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore, savedResponses }) => {
    // The app may have been killed during the previous member's sign-out.
    savedResponses.eraseMemberData();
    await tokenStore.saveTokens(tokens);
    dispatch(signedIn());
    dispatch(cardApi.util.prefetch('getCard', undefined, { force: true }));
  };
}

/** Erases the member from the device, without contacting the server. */
export function endSession(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    services.httpClient.abortRequests();
    services.savedResponses.eraseMemberData();
    const cleanup = Promise.allSettled(
      SIGN_OUT_TASKS.map(runTask => runTask(services)),
    );
    dispatch(signedOut());
    dispatch(baseApi.util.resetApiState());
    await cleanup;
  };
}

/** Ends the session, then asks the server to revoke it. Offline, the erased token expires unused. */
export function signOut(): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenStore }) => {
    const tokens = tokenStore.getTokens();
    await dispatch(endSession());
    if (tokens) {
      const refreshTokenInput = { refreshToken: tokens.refreshToken };
      await dispatch(
        generatedApi.endpoints.signOut.initiate(
          { refreshTokenInput },
          { track: false },
        ),
      );
    }
  };
}
