import { Alert } from '@mui/material';
import { FileDown } from 'lucide-react';
import type { ReactElement } from 'react';
import { useGetOne } from 'react-admin';
import {
  api,
  createFileUpload,
  unwrapData,
  type Schemas,
} from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { QueryView } from '../../components/feedback/QueryView';
import { FieldsSkeleton } from '../../components/feedback/skeletons';
import { DetailList } from '../../components/fields/DetailList';
import { UploadButton } from '../../components/inputs/UploadButton';
import { formatCount, formatMoney } from '../../utils/formats';
import { JobLauncher } from './JobLauncher';
import { RETURN_COUNT_LABELS } from './treasury-labels';

type ReturnImport = Schemas['ReturnImportItem'];

function ReturnSummary({ summary }: { summary: ReturnImport }): ReactElement {
  const counts = Object.entries(RETURN_COUNT_LABELS).map(([name, label]) => [
    label,
    formatCount(summary[name as keyof typeof RETURN_COUNT_LABELS]),
  ]);
  return (
    <>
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
    </>
  );
}

interface ReturnResultProps {
  returnImportId: string;
  isRepeated: boolean;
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
    <QueryView query={query} skeleton={<FieldsSkeleton />}>
      {summary => <ReturnSummary summary={summary} />}
    </QueryView>
  );
}

export function ImportReturnButton(): ReactElement {
  return (
    <JobLauncher
      icon={FileDown}
      title="Arquivo de retorno"
      progressLabel="Lendo o arquivo"
      resultView={ReturnResult}
    >
      {followJob => (
        <UploadButton
          label="Importar retorno"
          variant="contained"
          accept="*"
          onUpload={file =>
            unwrapData(
              api.POST('/staff/return-imports', createFileUpload(file)),
            ).then(followJob)
          }
        />
      )}
    </JobLauncher>
  );
}
