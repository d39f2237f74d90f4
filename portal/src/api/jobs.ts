import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, unwrapData, type Schemas } from './client';
import { getErrorText } from './error-texts';

export type Job = Schemas['JobDetail'];

const POLL_INTERVAL_MS = 500;
const RETRY_INTERVAL_MS = 3_000;

export function isJobPending(job: Job): boolean {
  return job.finishedAt === null;
}

/** Returns the `refetchInterval` of a query whose data holds `job`. */
export function getPollInterval(job: Job | undefined): number | false {
  return job && isJobPending(job) ? POLL_INTERVAL_MS : false;
}

export function getJobErrorText(job: Job): string {
  return job.errorCause ?? getErrorText({ code: job.errorCode ?? '' });
}

/** Polls a job until it finishes. The query is idle without a `jobId`. */
export function useJob(jobId: string | undefined): UseQueryResult<Job> {
  return useQuery({
    queryKey: ['jobs', jobId],
    queryFn: jobId
      ? () =>
          unwrapData(
            api.GET('/staff/jobs/{job_id}', {
              params: { path: { job_id: jobId } },
            }),
          )
      : skipToken,
    // Without data the first request has failed, and the job is still running.
    refetchInterval: ({ state }) =>
      state.data ? getPollInterval(state.data) : RETRY_INTERVAL_MS,
  });
}
