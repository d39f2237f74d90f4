import type { StoreThunk } from '../../redux';
import { generatedApi, type PasswordReplacement, type TokenPair } from '../api';

const profileApi = generatedApi.enhanceEndpoints({
  endpoints: {
    // A refetch would start before the new tokens are stored, and be refused.
    replacePassword: { invalidatesTags: [] },
    startCardPhotoUpload: { invalidatesTags: [] },
  },
});

/** The server ends every session, so this device continues with the returned tokens. */
export function replacePassword(
  passwordReplacement: PasswordReplacement,
  recoverTokens: (error: unknown) => Promise<TokenPair>,
): StoreThunk<Promise<void>> {
  return (dispatch, _getState, { httpClient }) =>
    httpClient.replaceSession(() =>
      dispatch(
        profileApi.endpoints.replacePassword.initiate(
          { passwordReplacement },
          { track: false },
        ),
      )
        .unwrap()
        .catch(recoverTokens),
    );
}

export function uploadCardPhoto(uri: string): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    try {
      const { uploadUrl } = await dispatch(
        profileApi.endpoints.startCardPhotoUpload.initiate(undefined, {
          track: false,
        }),
      ).unwrap();
      await platform.files.uploadPhoto(platform.config.apiUrl + uploadUrl, uri);
    } finally {
      // The photo may be stored even though the response was lost.
      dispatch(profileApi.util.invalidateTags(['Card', 'Profile']));
    }
  };
}
