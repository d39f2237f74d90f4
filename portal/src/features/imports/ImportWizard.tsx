import { Alert, Button, Card, Stack, Typography } from '@mui/material';
import { FileClock, FileX } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useParams } from 'react-admin';
import { getJobErrorText, isJobPending } from '../../api/jobs';
import { LinkButton } from '../../components/actions/LinkButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { JobProgress } from '../../components/feedback/JobProgress';
import { QueryView } from '../../components/feedback/QueryView';
import { PageSkeleton } from '../../components/feedback/skeletons';
import {
  cacheFileImport,
  getUploadPath,
  isCommitted,
  useFileImport,
  type FileImport,
  type ImportKind,
} from './import-queries';
import { MappingStep } from './MappingStep';
import { PreviewStep, ResultStep } from './ReportSteps';
import { WizardLayout } from './WizardLayout';

const PROGRESS_LABELS = {
  mapping: 'Lendo o arquivo',
  preview: 'Conferindo as linhas',
  commit: 'Gravando os dados',
};

function RunningStep({ job, step }: FileImport): ReactElement {
  return (
    <Card sx={{ p: 3 }}>
      <JobProgress job={job} label={PROGRESS_LABELS[step]} />
      <Typography variant="body2" color="textSecondary" mt={2}>
        Você pode sair desta página: o trabalho continua e fica em
        “Importações”.
      </Typography>
    </Card>
  );
}

interface StoppedStepProps {
  fileImport: FileImport;
  onEditMapping: () => void;
}

/** An import that failed, or whose file expired before it was committed. */
function StoppedStep({
  fileImport: { job, kind, layout },
  onEditMapping,
}: StoppedStepProps): ReactElement {
  const hasFailed = job.status === 'failed';
  return (
    <Card role="alert">
      <EmptyState
        icon={hasFailed ? FileX : FileClock}
        title="Nada foi importado"
        description={
          hasFailed
            ? getJobErrorText(job)
            : 'O arquivo ficou sete dias sem confirmação e foi apagado.'
        }
        action={
          <Stack direction="row" gap={1}>
            <LinkButton
              to={getUploadPath(kind)}
              label="Enviar outro arquivo"
              variant="contained"
            />
            {layout && (
              <Button variant="outlined" onClick={onEditMapping}>
                Rever colunas
              </Button>
            )}
          </Stack>
        }
      />
    </Card>
  );
}

function WizardPage({ fileImport }: { fileImport: FileImport }): ReactElement {
  const [isEditingMapping, setIsEditingMapping] = useState(false);
  const { job, layout, counts, isExpired } = fileImport;
  const step = isEditingMapping ? 'mapping' : fileImport.step;
  const isUnreadable = step === 'mapping' && job.status === 'failed' && !layout;
  const activeStep = isUnreadable ? 'upload' : step;

  function editMapping(): void {
    setIsEditingMapping(true);
  }

  function showPreview(updatedImport: FileImport): void {
    cacheFileImport(updatedImport);
    setIsEditingMapping(false);
  }

  function renderStep(kind: ImportKind): ReactElement {
    if (isJobPending(job)) {
      return <RunningStep {...fileImport} />;
    }
    if (isCommitted(fileImport) && counts) {
      return <ResultStep fileImport={fileImport} counts={counts} />;
    }
    if (step === 'mapping' && layout) {
      return (
        <MappingStep
          kind={kind}
          fileImport={fileImport}
          layout={layout}
          onConfirmed={showPreview}
        />
      );
    }
    if (step === 'preview' && counts && !isExpired) {
      return (
        <PreviewStep
          fileImport={fileImport}
          counts={counts}
          onEditMapping={editMapping}
        />
      );
    }
    return <StoppedStep fileImport={fileImport} onEditMapping={editMapping} />;
  }

  return (
    <WizardLayout
      kindName={fileImport.kind}
      fileName={fileImport.fileName}
      step={isCommitted(fileImport) ? undefined : activeStep}
    >
      {renderStep}
    </WizardLayout>
  );
}

export function ImportWizard(): ReactElement {
  const { id = '' } = useParams<{ id: string }>();
  const query = useFileImport(id);
  return (
    <>
      {query.isRefetchError && (
        <Alert severity="warning" sx={{ mb: 2 }}>
          {query.error.message}
        </Alert>
      )}
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {fileImport => <WizardPage key={id} fileImport={fileImport} />}
      </QueryView>
    </>
  );
}
