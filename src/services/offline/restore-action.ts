import { createAction } from '@reduxjs/toolkit';
import { QueryStatus, type CombinedState } from '@reduxjs/toolkit/query';

import type { SavedResponse } from './response-storage';

export interface QueryIdentity {
  queryCacheKey: string;
  endpointName: string;
  originalArgs: unknown;
}

/** Puts one saved response in RTK Query's cache, through `extractRehydrationInfo`. */
export const savedResponseRestored = createAction(
  'offline/savedResponseRestored',
  (query: QueryIdentity, { data, savedAt }: SavedResponse) => {
    const entry = {
      status: QueryStatus.fulfilled,
      endpointName: query.endpointName,
      originalArgs: query.originalArgs,
      fulfilledTimeStamp: savedAt,
      data,
    };
    const apiState = {
      queries: { [query.queryCacheKey]: entry },
      mutations: {},
      provided: { tags: {}, keys: {} },
    };
    return { payload: apiState as CombinedState<{}, never, 'api'> };
  },
);
