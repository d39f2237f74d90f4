import { generatedApi } from '../api/endpoints.generated';

export const cardApi = generatedApi.enhanceEndpoints({
  endpoints: { getCard: { extraOptions: { saving: 'pinned' } } },
});
