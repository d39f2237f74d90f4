import { generatedApi } from '../api/endpoints.generated';

export const unionApi = generatedApi.enhanceEndpoints({
  endpoints: { getUnion: { extraOptions: { saving: 'pinned' } } },
});
