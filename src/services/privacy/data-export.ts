import type { StoreThunk } from '../../redux';
import { generatedApi } from '../api';

const EXPORT_TIMEOUT_MS = 30_000;

const privacyApi = generatedApi.enhanceEndpoints({
  endpoints: {
    exportMyData: {
      keepUnusedDataFor: 0,
      extraOptions: { timeoutMs: EXPORT_TIMEOUT_MS, saving: 'never' },
    },
  },
});

/** Downloads the member's records and opens them in the share sheet as a JSON file. */
export function shareDataExport(fileName: string): StoreThunk<Promise<void>> {
  return async (dispatch, _getState, { platform: { files } }) => {
    const records = await dispatch(
      privacyApi.endpoints.exportMyData.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    ).unwrap();
    const file = await files.saveTextFile(JSON.stringify(records, null, 2), {
      name: fileName,
      mimeType: 'application/json',
    });
    await files.shareFile(file);
  };
}
