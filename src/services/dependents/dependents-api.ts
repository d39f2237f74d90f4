import type { StoreThunk } from '../../redux';
import { generatedApi, type SavedDependent } from '../api';

export const dependentsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    // Deleting a dependent cancels their appointments.
    deleteDependent: { invalidatesTags: ['Dependents', 'Appointments'] },
  },
});

/** Uploads the local file at `uri`, or deletes the stored photo when `uri` is null. */
export function replaceDependentPhoto(
  { id, photoUploadUrl }: SavedDependent,
  uri: string | null,
): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    if (uri === null) {
      await dispatch(
        dependentsApi.endpoints.deleteDependentPhoto.initiate({
          dependentId: id,
        }),
      ).unwrap();
    } else {
      await platform.files.uploadPhoto(
        platform.config.apiUrl + photoUploadUrl,
        uri,
      );
      dispatch(dependentsApi.util.invalidateTags(['Dependents']));
    }
  };
}
