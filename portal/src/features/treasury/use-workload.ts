import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapData, type Schemas } from '../../api/client';

export function useWorkload(): UseQueryResult<Schemas['TreasuryWorkload']> {
  return useQuery({
    queryKey: ['treasury-workload'],
    queryFn: () => unwrapData(api.GET('/staff/treasury/workload')),
  });
}

/** The slips and write-offs that the next remittance will carry. */
export function countUnsentSlips(
  workload: Schemas['TreasuryWorkload'],
): number {
  return workload.pendingSlipCount + workload.pendingWriteOffCount;
}
