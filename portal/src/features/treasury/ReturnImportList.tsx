import { Alert, Stack } from '@mui/material';
import { Barcode, FileDown } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { DataTable, useGetOne } from 'react-admin';
import {
  api,
  createFileUpload,
  unwrapData,
  type Schemas,
} from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { QueryView } from '../../components/feedback/QueryView';
import { DetailList } from '../../components/fields/DetailList';
import { MoneyField } from '../../components/fields/formatted-fields';
import { TitleCell } from '../../components/fields/TitleCell';
import { UploadButton } from '../../components/inputs/UploadButton';
import { ListPage } from '../../components/pages/ListPage';
import { formatDateTime } from '../../utils/dates';
import { formatCount, formatMoney } from '../../utils/formats';
import { JobDialog } from './JobDialog';

type ReturnImport = Schemas['ReturnImportItem'];

interface ReturnResultProps {
  returnImportId: string;
  isRepeated: boolean;
}

const Column = DataTable.Col<ReturnImport>;
const COUNT_LABELS = {
  paidCount: 'Pagos',
  registeredCount: 'Registrados',
  rejectedCount: 'Rejeitados',
  writtenOffCount: 'Baixados',
  reviewCount: 'A conferir',
};

function ReturnSummary({ summary }: { summary: ReturnImport }): ReactElement {
  const counts = Object.entries(COUNT_LABELS).map(([name, label]) => [
    label,
    formatCount(summary[name as keyof typeof COUNT_LABELS]),
  ]);
  return (
    <Stack gap={2}>
      <Alert severity="success">Retorno importado.</Alert>
      <DetailList
        details={{
          Recebido: formatMoney(summary.receivedAmount),
          ...Object.fromEntries(counts),
        }}
      />
      {summary.reviewCount > 0 && (
        <LinkButton to="/payments" label="Conferir pagamentos" />
      )}
      {summary.rejectedCount > 0 && (
        <LinkButton to="/slips" label="Ver rejeitados" />
      )}
    </Stack>
  );
}

function ReturnResult({
  returnImportId,
  isRepeated,
}: ReturnResultProps): ReactElement {
  const query = useGetOne<ReturnImport>('return-imports', {
    id: returnImportId,
  });
  return isRepeated ? (
    <Alert severity="info">Este arquivo já foi importado. Nada mudou.</Alert>
  ) : (
    <QueryView query={query}>
      {summary => <ReturnSummary summary={summary} />}
    </QueryView>
  );
}

function renderReturnResult(result: ReturnResultProps): ReactElement {
  return <ReturnResult {...result} />;
}

export function ReturnImportList(): ReactElement {
  const [jobId, setJobId] = useState<string>();

  async function uploadReturnFile(file: File): Promise<void> {
    const job = await unwrapData(
      api.POST('/staff/return-imports', createFileUpload(file)),
    );
    setJobId(job.id);
  }

  return (
    <>
      <ListPage
        title="Retornos"
        description="Importe todo dia útil o arquivo de retorno do banco (CNAB 240)."
        actions={
          <>
            <LinkButton to="/slips" label="Boletos rejeitados" icon={Barcode} />
            <UploadButton
              label="Importar retorno"
              variant="contained"
              accept="*"
              onUpload={uploadReturnFile}
            />
          </>
        }
        empty={{
          icon: FileDown,
          title: 'Nenhum retorno ainda',
          description: 'O banco responde a cada remessa no dia útil seguinte.',
        }}
      >
        <DataTable rowClick={false}>
          <Column
            label="Arquivo"
            render={({ fileName, createdAt }) => (
              <TitleCell title={fileName} caption={formatDateTime(createdAt)} />
            )}
          />
          {Object.entries(COUNT_LABELS).map(([source, label]) => (
            <DataTable.NumberCol
              key={source}
              source={source}
              label={label}
              locales="pt-BR"
            />
          ))}
          <Column
            source="receivedAmount"
            label="Recebido"
            field={MoneyField}
            align="right"
          />
        </DataTable>
      </ListPage>
      {jobId && (
        <JobDialog
          key={jobId}
          jobId={jobId}
          icon={FileDown}
          title="Arquivo de retorno"
          progressLabel="Lendo o arquivo"
          renderResult={renderReturnResult}
          onClose={() => setJobId(undefined)}
        />
      )}
    </>
  );
}
