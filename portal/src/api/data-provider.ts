import type { DataProvider, Identifier } from 'react-admin';
import { sendRequest } from './send-request';

async function requestJson<Body>(
  method: string,
  path: string,
  body?: unknown,
): Promise<Body> {
  const response = await sendRequest(
    new Request(`/staff/${path}`, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    }),
  );
  return response.status === 204 ? (undefined as Body) : response.json();
}

function getRecordPath(resource: string, id: Identifier): string {
  return `${resource}/${encodeURIComponent(id)}`;
}

/** An array becomes a repeated parameter; null and empty values are omitted. */
function encodeQuery(parameters: Record<string, unknown>): string {
  const pairs = Object.entries(parameters).flatMap(([name, values]) =>
    [values]
      .flat()
      .filter(value => (value ?? '') !== '')
      .map(value => [name, String(value)]),
  );
  return new URLSearchParams(pairs).toString();
}

async function fetchPage<Item>(
  resource: string,
  parameters: Record<string, unknown>,
): Promise<{ data: Item[]; total: number }> {
  const { items, total } = await requestJson<{ items: Item[]; total?: number }>(
    'GET',
    `${resource}?${encodeQuery(parameters)}`,
  );
  return { data: items, total: total ?? items.length };
}

/** Maps react-admin's calls to `/staff/<resource>`. The server fixes each list's order. */
export const dataProvider: DataProvider = {
  getList: (resource, { pagination, filter }) =>
    fetchPage(resource, { ...pagination, ...filter }),

  getManyReference: (resource, { pagination, filter, target, id }) =>
    fetchPage(resource, { ...pagination, ...filter, [target]: id }),

  getOne: async (resource, { id }) => ({
    data: await requestJson('GET', getRecordPath(resource, id)),
  }),

  getMany: async (resource, { ids }) => ({
    data: await Promise.all(
      ids.map(id => requestJson<never>('GET', getRecordPath(resource, id))),
    ),
  }),

  create: async (resource, { data }) => ({
    data: await requestJson('POST', resource, data),
  }),

  update: async (resource, { id, data }) => ({
    data: await requestJson('PUT', getRecordPath(resource, id), data),
  }),

  delete: async (resource, { id, previousData }) => {
    await requestJson('DELETE', getRecordPath(resource, id));
    return { data: previousData! };
  },

  updateMany: resource =>
    Promise.reject(new Error(`updateMany is not supported for ${resource}`)),

  deleteMany: resource =>
    Promise.reject(new Error(`deleteMany is not supported for ${resource}`)),
};

/**
 * The `meta` of every list query. Without it react-admin caches each row as the complete record,
 * and an edit form would open with only the list's fields.
 */
export const LIST_META = { isSummary: true };
