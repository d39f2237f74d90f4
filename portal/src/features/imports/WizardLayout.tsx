import { Stack, Step, StepLabel, Stepper } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '../../components/feedback/QueryView';
import { PageSkeleton } from '../../components/feedback/skeletons';
import { PageHeader } from '../../components/pages/PageHeader';
import { NotFoundPage } from '../../layout/NotFoundPage';
import { useImportKinds, type ImportKind } from './import-queries';

const STEP_LABELS = {
  upload: 'Arquivo',
  mapping: 'Colunas',
  preview: 'Conferência',
  commit: 'Importação',
};

type WizardStep = keyof typeof STEP_LABELS;

interface WizardLayoutProps {
  kindName: string | null;
  /** Undefined once every step is complete. */
  step: WizardStep | undefined;
  fileName?: string;
  children: (kind: ImportKind) => ReactNode;
}

function WizardStepper({ step }: { step?: WizardStep }): ReactElement {
  const steps = Object.keys(STEP_LABELS);
  return (
    <Stepper
      activeStep={step ? steps.indexOf(step) : steps.length}
      sx={{ flexWrap: 'wrap', rowGap: 1, mb: 1 }}
    >
      {Object.values(STEP_LABELS).map(label => (
        <Step key={label}>
          <StepLabel>{label}</StepLabel>
        </Step>
      ))}
    </Stepper>
  );
}

export function WizardLayout({
  kindName,
  step,
  fileName,
  children,
}: WizardLayoutProps): ReactElement {
  const kindsQuery = useImportKinds();

  function renderPage(kinds: ImportKind[]): ReactElement {
    const kind = kinds.find(({ name }) => name === kindName);
    if (!kind) {
      return <NotFoundPage />;
    }
    return (
      <>
        <PageHeader
          title={`Importar: ${kind.title}`}
          description={fileName ?? kind.description}
          backTo="/imports"
        />
        <Stack gap={2} maxWidth={920}>
          <WizardStepper step={step} />
          {children(kind)}
        </Stack>
      </>
    );
  }

  return (
    <QueryView query={kindsQuery} skeleton={<PageSkeleton />}>
      {renderPage}
    </QueryView>
  );
}
