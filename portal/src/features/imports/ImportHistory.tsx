import { Box, Typography } from '@mui/material';
import { FileUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import type { Schemas } from '../../api/client';
import { isJobPending } from '../../api/jobs';
import { QueryView } from '../../components/feedback/QueryView';
import {
  StatusChip,
  type StatusChipProps,
} from '../../components/feedback/StatusChip';
import { UnionDateTimeField } from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { EmbeddedList } from '../../components/pages/ListPage';
import { PageHeader } from '../../components/pages/PageHeader';
import {
  getWizardPath,
  isCommitted,
  useImportKinds,
  type ImportKind,
} from './import-queries';
import { KindCard } from './KindCard';
import { describeCounts } from './outcomes';

type ImportItem = Schemas['ImportListItem'];

const Column = DataTable.Col<ImportItem>;

function getImportStatus({
  job,
  step,
  isExpired,
}: ImportItem): StatusChipProps {
  if (isJobPending(job)) {
    return { label: 'Em andamento', tone: 'info' };
  }
  if (job.status === 'failed') {
    return { label: 'Não importada', tone: 'danger' };
  }
  if (step === 'commit') {
    return { label: 'Concluída', tone: 'success' };
  }
  return isExpired
    ? { label: 'Expirada', tone: 'neutral' }
    : { label: 'Falta confirmar', tone: 'warning' };
}

function describeResult(item: ImportItem): string {
  return isCommitted(item) && item.counts ? describeCounts(item.counts) : '—';
}

function HistoryTable({ kinds }: { kinds: ImportKind[] }): ReactElement {
  return (
    <EmbeddedList
      empty={{
        icon: FileUp,
        title: 'Nenhuma importação ainda',
        description: 'Escolha acima o que você quer trazer para o Balcão.',
      }}
    >
      <DataTable rowClick="show">
        <Column
          label="Arquivo"
          render={item => (
            <TitleCell
              title={item.fileName}
              caption={kinds.find(kind => kind.name === item.kind)?.title}
              to={getWizardPath(item.id)}
            />
          )}
        />
        <Column
          source="createdAt"
          label="Enviado em"
          field={UnionDateTimeField}
        />
        <Column source="staffName" label="Por" />
        <Column label="Resultado" render={describeResult} />
        <Column
          label="Situação"
          render={item => <StatusChip {...getImportStatus(item)} />}
        />
      </DataTable>
    </EmbeddedList>
  );
}

export function ImportHistory(): ReactElement {
  const kindsQuery = useImportKinds();
  return (
    <>
      <PageHeader
        title="Importações"
        description="Traga dados de planilhas. Você confere tudo antes de gravar."
      />
      <QueryView query={kindsQuery}>
        {kinds => (
          <>
            <Box
              display="grid"
              gridTemplateColumns="repeat(auto-fill, minmax(280px, 1fr))"
              gap={2}
            >
              {kinds.map(kind => (
                <KindCard key={kind.name} kind={kind} />
              ))}
            </Box>
            <Typography variant="h2" mt={4} mb={2}>
              Histórico
            </Typography>
            <HistoryTable kinds={kinds} />
          </>
        )}
      </QueryView>
    </>
  );
}
