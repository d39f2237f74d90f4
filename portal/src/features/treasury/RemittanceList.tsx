import { Stack } from '@mui/material';
import { Ban, FileUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { DataTable } from 'react-admin';
import { api, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { MoneyField } from '../../components/fields/formatted-fields';
import { ListPage } from '../../components/pages/ListPage';
import { formatQuantity } from '../../utils/formats';
import { renderBankFile, renderCountColumns } from './bank-file-columns';
import { GenerateRemittanceButton } from './GenerateRemittanceButton';
import { countUnsentSlips, useWorkload } from './use-workload';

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
        title={`Anular ${fileName}?`}
        description="Anule só se o banco recusou o arquivo inteiro. Os boletos sem resposta entram em uma nova remessa."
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

function describeUnsentSlips(workload: Schemas['TreasuryWorkload']): string {
  const { pendingSlipCount, pendingWriteOffCount } = workload;
  const quantities = [
    pendingSlipCount && formatQuantity(pendingSlipCount, 'boleto'),
    pendingWriteOffCount && formatQuantity(pendingWriteOffCount, 'baixa'),
  ].filter(Boolean);
  return quantities.length === 0
    ? 'Nenhum boleto ou baixa espera remessa.'
    : `Para enviar ao banco: ${quantities.join(' e ')}.`;
}

export function RemittanceList(): ReactElement {
  const { data: workload } = useWorkload();
  const unsentSummary = workload && describeUnsentSlips(workload);

  return (
    <ListPage
      title="Remessas"
      description={
        unsentSummary ?? 'Os arquivos que levam os boletos ao banco.'
      }
      actions={
        <GenerateRemittanceButton
          disabled={workload && countUnsentSlips(workload) === 0}
          description={unsentSummary}
        />
      }
      empty={{
        icon: FileUp,
        title: 'Nenhuma remessa ainda',
        description: 'Emita as mensalidades e depois use "Gerar remessa".',
      }}
    >
      <DataTable rowClick={false}>
        <Column label="Arquivo" render={renderBankFile} />
        {renderCountColumns({
          registrationCount: 'Boletos',
          writeOffCount: 'Baixas',
        })}
        <Column
          source="registeredAmount"
          label="Valor"
          field={MoneyField}
          align="right"
        />
        <Column label="Ações" align="right" render={renderActions} />
      </DataTable>
    </ListPage>
  );
}
