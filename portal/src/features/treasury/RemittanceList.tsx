import { Stack } from '@mui/material';
import { Ban, FileUp } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { MoneyField } from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { ListPage } from '../../components/pages/ListPage';
import { formatDateTime } from '../../utils/dates';
import { formatQuantity } from '../../utils/formats';
import { JobDialog } from './JobDialog';
import {
  RemittanceResult,
  type RemittanceResultProps,
} from './RemittanceResult';
import { useWorkload } from './use-workload';

type Remittance = Schemas['RemittanceItem'];

const Column = DataTable.Col<Remittance>;

function renderActions({ id, fileName, voidedAt }: Remittance): ReactElement {
  if (voidedAt) {
    return <StatusChip label="Anulada" tone="neutral" />;
  }
  return (
    <Stack direction="row" justifyContent="flex-end" gap={1}>
      <ActionButton
        label="Anular"
        size="small"
        variant="text"
        tone="danger"
        icon={Ban}
        title="O banco recusou o arquivo inteiro?"
        description="Só nesse caso anule: os boletos sem resposta entram em uma nova remessa."
        onSubmit={() =>
          api.POST('/staff/remittances/{remittance_id}/void', {
            params: { path: { remittance_id: id } },
          })
        }
        successMessage="Remessa anulada."
      />
      <DownloadButton
        label="Baixar"
        size="small"
        url={`/staff/remittances/${id}/file`}
        fileName={fileName}
      />
    </Stack>
  );
}

function renderRemittanceResult(result: RemittanceResultProps): ReactElement {
  return <RemittanceResult {...result} />;
}

function describePendingSlips({
  pendingSlipCount,
  pendingWriteOffCount,
}: Schemas['TreasuryWorkload']): string {
  return pendingSlipCount + pendingWriteOffCount === 0
    ? 'Nenhum boleto ou baixa espera remessa.'
    : `${formatQuantity(pendingSlipCount, 'boleto')} e ${formatQuantity(pendingWriteOffCount, 'baixa')} esperam a próxima remessa.`;
}

export function RemittanceList(): ReactElement {
  const [jobId, setJobId] = useState<string>();
  const { data: workload } = useWorkload();
  const pendingSummary = workload && describePendingSlips(workload);

  return (
    <>
      <ListPage
        title="Remessas"
        description={
          pendingSummary ?? 'Os arquivos que levam os boletos ao banco.'
        }
        actions={
          <ActionButton
            label="Gerar remessa"
            confirmLabel="Gerar arquivo"
            variant="contained"
            icon={FileUp}
            title="Gerar a remessa?"
            description={pendingSummary}
            onSubmit={() => unwrapData(api.POST('/staff/remittances'))}
            onSuccess={job => setJobId(job.id)}
          />
        }
        empty={{
          icon: FileUp,
          title: 'Nenhuma remessa ainda',
          description: 'Emita as mensalidades e depois use "Gerar remessa".',
        }}
      >
        <DataTable rowClick={false}>
          <Column
            label="Arquivo"
            render={({ fileName, createdAt }) => (
              <TitleCell title={fileName} caption={formatDateTime(createdAt)} />
            )}
          />
          <DataTable.NumberCol
            source="registrationCount"
            label="Boletos"
            locales="pt-BR"
          />
          <DataTable.NumberCol
            source="writeOffCount"
            label="Baixas"
            locales="pt-BR"
          />
          <Column
            source="registeredAmount"
            label="Valor"
            field={MoneyField}
            align="right"
          />
          <Column label="Ações" align="right" render={renderActions} />
        </DataTable>
      </ListPage>
      {jobId && (
        <JobDialog
          key={jobId}
          jobId={jobId}
          icon={FileUp}
          title="Arquivo de remessa"
          progressLabel="Gerando o arquivo"
          renderResult={renderRemittanceResult}
          onClose={() => setJobId(undefined)}
        />
      )}
    </>
  );
}
