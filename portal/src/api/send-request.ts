import { ApiError, readApiError } from './api-error';

/** Idempotency keys of the POST requests whose outcome is unknown, by URL and body. */
const pendingIdempotencyKeys = new Map<string, string>();

async function fetchOrThrow(request: Request): Promise<Response> {
  const response = await fetch(request).catch((error: unknown) => {
    throw request.signal.aborted
      ? error
      : new ApiError(0, { code: 'network_error' });
  });
  if (!response.ok) {
    throw await readApiError(response);
  }
  return response;
}

/** Repeats the key until a POST succeeds, so that a retry after a lost response creates nothing twice. */
async function postIdempotently(request: Request): Promise<Response> {
  const isJson = request.headers.get('Content-Type') === 'application/json';
  const fingerprint = `${request.url} ${isJson ? await request.clone().text() : crypto.randomUUID()}`;
  const key = pendingIdempotencyKeys.get(fingerprint) ?? crypto.randomUUID();
  request.headers.set('Idempotency-Key', key);
  pendingIdempotencyKeys.delete(fingerprint);
  try {
    return await fetchOrThrow(request);
  } catch (error) {
    if (error instanceof ApiError && error.isOutcomeUnknown) {
      pendingIdempotencyKeys.set(fingerprint, key);
    }
    throw error;
  }
}

export function sendRequest(request: Request): Promise<Response> {
  return request.method === 'POST'
    ? postIdempotently(request)
    : fetchOrThrow(request);
}
