import { Alert, Box, LinearProgress, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { getJobErrorText, type Job } from '../../api/jobs';
import { formatCount } from '../../utils/formats';

interface JobProgressProps {
  /** Undefined until the server has accepted the job. */
  job: Job | undefined;
  /** What the job is doing, such as "Gerando a planilha". */
  label: string;
}

function describeProgress(job: Job | undefined): string {
  if (!job || job.status === 'queued') {
    return 'Aguardando o início';
  }
  return job.totalCount
    ? `${formatCount(job.completedCount)} de ${formatCount(job.totalCount)}`
    : 'Em andamento';
}

/** The progress bar of a job, or the cause of its failure. */
export function JobProgress({ job, label }: JobProgressProps): ReactElement {
  if (job?.status === 'failed') {
    return <Alert severity="error">{getJobErrorText(job)}</Alert>;
  }
  const percentage = job?.totalCount
    ? Math.round((100 * job.completedCount) / job.totalCount)
    : undefined;
  return (
    <Box role="status">
      <Stack direction="row" justifyContent="space-between" gap={2} mb={1}>
        <Typography fontWeight={600}>{label}…</Typography>
        <Typography color="textSecondary">{describeProgress(job)}</Typography>
      </Stack>
      <LinearProgress
        aria-label={label}
        variant={percentage === undefined ? 'indeterminate' : 'determinate'}
        value={percentage}
      />
    </Box>
  );
}
