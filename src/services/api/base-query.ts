import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import type { AppServices } from '../app-services';
import type { SaveOptions } from '../offline/saved-responses';
import { toApiError, type ApiError } from './api-error';
import type { ApiRequest } from './http-client';

/** An endpoint's `extraOptions`. */
export interface EndpointOptions {
  timeoutMs?: number;
  /** Responses are saved by default. A `pinned` response is exempt from eviction. */
  saving?: 'never' | 'pinned';
}

export interface ResponseMeta {
  /** Absent when the response must not be saved. */
  saveOptions?: SaveOptions;
}

// Any other response that a member receives is encrypted, and erased at sign-out.
const PUBLIC_PATH =
  /^\/(benefits|categories|locations|news|notices|pages|tour-spaces|union)\b/;

export const sendApiQuery: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiError,
  EndpointOptions,
  ResponseMeta
> = async (request, { extra }, { timeoutMs, saving } = {}) => {
  const { httpClient, tokenStore } = extra as AppServices;
  const saveOptions = {
    isPublic: PUBLIC_PATH.test(request.url) || !tokenStore.getTokens(),
    isPinned: saving === 'pinned',
  };
  try {
    const data = await httpClient.sendRequest(request, timeoutMs);
    return { data, meta: saving === 'never' ? {} : { saveOptions } };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
