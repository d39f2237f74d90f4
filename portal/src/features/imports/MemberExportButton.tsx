import { Alert, Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { FileDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { api, unwrapData } from '../../api/client';
import { useJob } from '../../api/jobs';
import { DownloadButton } from '../../components/actions/DownloadButton';
import {
  DialogButtons,
  PanelDialog,
} from '../../components/actions/PanelDialog';
import { JobProgress } from '../../components/feedback/JobProgress';
import { formatRowCount } from './outcomes';

interface ExportDialogProps {
  jobId: string | undefined;
  startError: Error | null;
  onClose: () => void;
}

function ExportDialog({
  jobId,
  startError,
  onClose,
}: ExportDialogProps): ReactElement {
  const { data: job, error: pollError } = useJob(jobId);
  const error = startError ?? pollError;
  const result = job?.result;
  return (
    <PanelDialog
      icon={FileDown}
      title="Exportar sócios"
      description="A planilha traz os sócios da busca e dos filtros atuais. Ela tem dados pessoais: guarde-a com cuidado."
      onClose={onClose}
    >
      <Stack gap={2}>
        {error && <Alert severity="error">{error.message}</Alert>}
        {!error && !result && (
          <JobProgress job={job} label="Gerando a planilha" />
        )}
        {result && (
          <Alert severity="success">
            A planilha está pronta, com{' '}
            {formatRowCount(Number(result.rowCount))}.
          </Alert>
        )}
        <DialogButtons>
          <Button variant="outlined" onClick={onClose}>
            Fechar
          </Button>
          {result && (
            <DownloadButton
              url={`/staff/member-exports/${jobId}`}
              fileName="socios.xlsx"
              label="Baixar planilha"
              variant="contained"
            />
          )}
        </DialogButtons>
      </Stack>
    </PanelDialog>
  );
}

export function MemberExportButton(): ReactElement {
  const { filterValues, total } = useListContext();
  const start = useMutation({
    mutationFn: () =>
      unwrapData(api.POST('/staff/member-exports', { body: filterValues })),
  });
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<FileDown />}
        aria-haspopup="dialog"
        disabled={total === 0}
        onClick={() => start.mutate()}
      >
        Exportar
      </Button>
      {!start.isIdle && (
        <ExportDialog
          jobId={start.data?.id}
          startError={start.error}
          onClose={start.reset}
        />
      )}
    </>
  );
}
