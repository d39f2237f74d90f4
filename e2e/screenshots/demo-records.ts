import type { APIRequestContext } from '@playwright/test';

import demoAccounts from '../../dev/demo-accounts.json';
import { API_URL } from '../support';

export function getDemoMember(scenario = 'active'): {
  cpf: string;
  password: string;
} {
  const { cpf, password } = demoAccounts.members.find(
    member => member.scenario === scenario,
  )!;
  return { cpf, password };
}

/** Reads the API as the active demo member. */
export async function createRecordReader(request: APIRequestContext) {
  const signIn = await request.post(`${API_URL}/auth/login`, {
    data: getDemoMember(),
  });
  const { accessToken } = await signIn.json();

  async function getRecord(path: string) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return (await request.get(API_URL + path, { headers })).json();
  }

  async function findItem(path: string, status?: string) {
    const { items } = await getRecord(path);
    return items.find((item: { status?: string }) => item.status === status);
  }

  return { getRecord, findItem };
}

export type RecordReader = Awaited<ReturnType<typeof createRecordReader>>;
