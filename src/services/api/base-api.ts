import { createApi } from '@reduxjs/toolkit/query/react';

import { savedResponseRestored } from '../offline/restore-action';
import { sendApiQuery } from './base-query';

/** The empty API into which endpoints.generated.ts injects every operation. */
export const baseApi = createApi({
  baseQuery: sendApiQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action =>
    savedResponseRestored.match(action) ? action.payload : undefined,
});
