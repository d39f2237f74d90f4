import { Box, Button } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useRefresh } from 'react-admin';
import { isJobPending, useJob } from '../../api/jobs';
import {
  DialogButtons,
  PanelDialog,
} from '../../components/actions/PanelDialog';
import { JobProgress } from '../../components/feedback/JobProgress';

interface JobDialogProps<Result> {
  jobId: string;
  icon: LucideIcon;
  title: string;
  progressLabel: string;
  renderResult: (result: Result) => ReactNode;
  onClose: () => void;
}

/** Follows a job to its result or failure. Closing it does not stop the job. */
export function JobDialog<Result>({
  jobId,
  progressLabel,
  renderResult,
  onClose,
  ...dialog
}: JobDialogProps<Result>): ReactElement {
  const refresh = useRefresh();
  const { data: job } = useJob(jobId);

  function closeAndRefresh(): void {
    onClose();
    refresh();
  }

  return (
    <PanelDialog {...dialog} onClose={closeAndRefresh}>
      <Box mb={2}>
        {job?.status === 'succeeded' ? (
          renderResult(job.result as Result)
        ) : (
          <JobProgress job={job} label={progressLabel} />
        )}
      </Box>
      <DialogButtons>
        <Button variant="outlined" onClick={closeAndRefresh}>
          {job && !isJobPending(job) ? 'Fechar' : 'Continuar em segundo plano'}
        </Button>
      </DialogButtons>
    </PanelDialog>
  );
}
