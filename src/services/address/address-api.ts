import { generatedApi } from '../api';

const LOOKUP_TIMEOUT_MS = 5000;

export const addressApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getPostalCode: {
      extraOptions: { timeoutMs: LOOKUP_TIMEOUT_MS, saving: 'never' },
    },
  },
});
