import { Box, Button } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import { useState, type ReactElement, type ReactNode } from 'react';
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

/** Follows a job to its result or failure. Dismissed early, it reappears when the job ends. */
export function JobDialog<Result>({
  jobId,
  progressLabel,
  renderResult,
  onClose,
  ...dialog
}: JobDialogProps<Result>): ReactElement | null {
  const refresh = useRefresh();
  const { data: job } = useJob(jobId);
  const [isInBackground, setIsInBackground] = useState(false);
  const isFinished = job !== undefined && !isJobPending(job);

  function dismissDialog(): void {
    if (isFinished) {
      onClose();
      refresh();
    } else {
      setIsInBackground(true);
    }
  }

  if (isInBackground && !isFinished) {
    return null;
  }
  return (
    <PanelDialog {...dialog} onClose={dismissDialog}>
      <Box mb={2}>
        {job?.status === 'succeeded' ? (
          renderResult(job.result as Result)
        ) : (
          <JobProgress job={job} label={progressLabel} />
        )}
      </Box>
      <DialogButtons>
        <Button variant="outlined" onClick={dismissDialog}>
          {isFinished ? 'Fechar' : 'Continuar em segundo plano'}
        </Button>
      </DialogButtons>
    </PanelDialog>
  );
}
