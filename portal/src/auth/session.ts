import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { api, unwrapData, type Schemas } from '../api/client';
import { setUnionTimeZone } from '../utils/dates';
import { isRoleAllowed, type StaffRole } from './roles';

export const staffAccountQuery = queryOptions({
  queryKey: ['session', 'staff-account'],
  queryFn: () => unwrapData(api.GET('/staff/auth/me')),
  staleTime: Infinity,
});

export const unionQuery = queryOptions({
  queryKey: ['session', 'union'],
  queryFn: async () => {
    const union = await unwrapData(api.GET('/union'));
    setUnionTimeZone(union.timeZone);
    return union;
  },
  staleTime: Infinity,
});

export function useStaffAccount(): Schemas['StaffProfile'] {
  return useSuspenseQuery(staffAccountQuery).data;
}

export function useUnion(): Schemas['UnionProfile'] {
  return useSuspenseQuery(unionQuery).data;
}

/** Whether the signed-in account is an administrator or has one of `allowedRoles`. */
export function useHasRole(...allowedRoles: StaffRole[]): boolean {
  return isRoleAllowed(useStaffAccount().role, allowedRoles);
}
