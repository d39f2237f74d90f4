import {
  isAsyncThunkAction,
  isFulfilled,
  isPending,
  isRejectedWithValue,
  type Middleware,
} from '@reduxjs/toolkit';

import { isNotFound } from '../api/api-error';
import type { baseApi } from '../api/base-api';
import type { ResponseMeta } from '../api/base-query';
import { savedResponseRestored, type QueryIdentity } from './restore-action';
import type { SavedResponses } from './saved-responses';

interface QueryAction {
  type: string;
  payload: unknown;
  meta: { arg: QueryIdentity; requestId: string; baseQueryMeta?: ResponseMeta };
}

type StateWithApi = { api: ReturnType<typeof baseApi.reducer> };

function isQueryAction(action: unknown): action is QueryAction {
  return (
    isAsyncThunkAction(action) &&
    action.meta.arg instanceof Object &&
    'queryCacheKey' in action.meta.arg
  );
}

/** Saves each successful query, and supplies the saved copy when that query starts again. */
export function createOfflineMiddleware(
  savedResponses: SavedResponses,
): Middleware<{}, StateWithApi> {
  return store => next => action => {
    if (!isQueryAction(action)) {
      return next(action);
    }
    const { payload, meta } = action;
    const cacheKey = meta.arg.queryCacheKey;
    const entry = store.getState().api.queries[cacheKey];
    // A request that started before sign-out no longer matches its entry.
    const isCurrentRequest = entry?.requestId === meta.requestId;
    const saveOptions = meta.baseQueryMeta?.saveOptions;

    if (isPending(action) && entry?.data === undefined) {
      const savedResponse = savedResponses.findResponse(cacheKey);
      if (savedResponse) {
        store.dispatch(savedResponseRestored(meta.arg, savedResponse));
      }
    } else if (isFulfilled(action) && isCurrentRequest && saveOptions) {
      savedResponses.saveResponse(cacheKey, payload, saveOptions);
    } else if (isRejectedWithValue(action) && isNotFound(payload)) {
      savedResponses.removeResponse(cacheKey);
    }
    return next(action);
  };
}
