import type { APIRequestContext } from '@playwright/test';

import { API_URL } from './environment';

/** The body of the development server's `POST /dev/members`. */
export interface MemberOptions {
  name?: string;
  status?: 'active' | 'suspended' | 'cancelled';
  paymentMethod?: string;
  daysUntilCardExpiry?: number;
  hasPassword?: boolean;
  hasPhoto?: boolean;
  dependentNames?: string[];
}

export interface TestMember {
  id: string;
  name: string;
  cpf: string;
  password: string;
  email: string;
  registrationNumber: string;
}

/** Posts to the API, typically to a `/dev` route, and fails on an error status. */
export async function postToApi<Result>(
  request: APIRequestContext,
  path: string,
  data: object,
): Promise<Result> {
  const response = await request.post(API_URL + path, {
    data,
    failOnStatusCode: true,
  });
  return response.json();
}
