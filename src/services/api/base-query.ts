import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import type { AppServices } from '../app-services';
import type { SaveOptions } from '../offline/saved-responses';
import { toApiError, type ApiError } from './api-error';
import { sendConditionalRead } from './conditional-read';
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
> = async (request, { extra, type }, { timeoutMs, saving } = {}) => {
  const services = extra as AppServices;
  const { httpClient, tokenStore } = services;
  const saveOptions = {
    isPublic: PUBLIC_PATH.test(request.url) || !tokenStore.getTokens(),
    isPinned: saving === 'pinned',
  };
  const isSavedMemberRead =
    type === 'query' && !saveOptions.isPublic && saving !== 'never';
  try {
    const data = isSavedMemberRead
      ? await sendConditionalRead(services, request, timeoutMs)
      : await httpClient.sendRequest(request, timeoutMs);
    return { data, meta: saving === 'never' ? {} : { saveOptions } };
  } catch (error) {
    return { error: toApiError(error) };
  }
};
