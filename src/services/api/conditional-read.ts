import { HttpStatusCode } from 'axios';

import type { AppServices } from '../app-services';
import type { ApiRequest } from './http-client';

interface ValidatedBody {
  etag: string;
  body: unknown;
}

/**
 * Reads member data, downloading the body only if it changed. The API bars these
 * responses from the platform's HTTP cache, so the encrypted storage keeps them.
 */
export async function sendConditionalRead(
  { httpClient, savedResponses }: AppServices,
  request: ApiRequest,
  timeoutMs?: number,
): Promise<unknown> {
  const cacheKey = `etag:${request.url}:${JSON.stringify(request.params ?? {})}`;
  const saved = savedResponses.findResponse(cacheKey)?.data as
    ValidatedBody | undefined;
  const headers = { ...request.headers, 'If-None-Match': saved?.etag };
  const response = await httpClient.fetchResponse(
    { ...request, headers },
    timeoutMs,
  );

  if (response.status === HttpStatusCode.NotModified) {
    return saved?.body;
  }
  if (response.headers.etag) {
    savedResponses.saveResponse(
      cacheKey,
      { etag: response.headers.etag, body: response.data },
      { isPublic: false, isPinned: false },
    );
  }
  return response.data;
}
