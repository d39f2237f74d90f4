import { Alert, Button, Stack } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useRefresh } from 'react-admin';
import { isJobPending, useJob, type Job } from '../../api/jobs';
import {
  DialogButtons,
  PanelDialog,
} from '../../components/actions/PanelDialog';
import { JobProgress } from '../../components/feedback/JobProgress';

interface JobAppearance<Result> {
  icon: LucideIcon;
  title: string;
  progressLabel: string;
  /** Receives the job's result as its props. */
  resultView: ComponentType<Result>;
}

interface JobDialogProps<Result> extends JobAppearance<Result> {
  jobId: string;
  onClose: () => void;
}

/** Dismissed before the job ends, the dialog reappears when it does. */
function JobDialog<Result extends object>({
  jobId,
  progressLabel,
  resultView: ResultView,
  onClose,
  ...dialog
}: JobDialogProps<Result>): ReactElement | null {
  const refresh = useRefresh();
  const { data: job, error } = useJob(jobId);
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
      <Stack gap={2} mb={2}>
        {job?.status === 'succeeded' ? (
          <ResultView {...(job.result as Result)} />
        ) : (
          <JobProgress job={job} label={progressLabel} />
        )}
        {error && <Alert severity="warning">{error.message}</Alert>}
      </Stack>
      <DialogButtons>
        <Button variant="outlined" onClick={dismissDialog}>
          {isFinished ? 'Fechar' : 'Continuar em segundo plano'}
        </Button>
      </DialogButtons>
    </PanelDialog>
  );
}

interface JobLauncherProps<Result> extends JobAppearance<Result> {
  /** Renders the control that starts the job and passes it to `followJob`. */
  children: (followJob: (job: Job) => void) => ReactNode;
}

/** A control that starts a job, and the dialog that follows the job to its result or failure. */
export function JobLauncher<Result extends object>({
  children,
  ...appearance
}: JobLauncherProps<Result>): ReactElement {
  const [jobId, setJobId] = useState<string>();
  return (
    <>
      {children(job => setJobId(job.id))}
      {jobId && (
        <JobDialog
          {...appearance}
          key={jobId}
          jobId={jobId}
          onClose={() => setJobId(undefined)}
        />
      )}
    </>
  );
}
