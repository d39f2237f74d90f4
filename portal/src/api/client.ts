import createClient from 'openapi-fetch';
import type { components, paths } from './schema.generated';
import { sendRequest } from './send-request';

export type Schemas = components['schemas'];

/** The typed API client. Every failure rejects with an `ApiError`. */
export const api = createClient<paths>({ fetch: sendRequest });

/** Returns the body of a call: `await unwrapData(api.GET('/union'))`. */
export async function unwrapData<Data>(
  call: Promise<{ data?: Data }>,
): Promise<Data> {
  return (await call).data as Data;
}

/** Returns the request options that send `file` as the multipart field `file`. */
export function createFileUpload(file: File): {
  body: { file: string };
  bodySerializer: () => FormData;
} {
  const formData = new FormData();
  formData.append('file', file);
  return { body: { file: file.name }, bodySerializer: () => formData };
}
