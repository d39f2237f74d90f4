import { Alert, Skeleton } from '@mui/material';
import { FileUp } from 'lucide-react';
import type { ReactElement } from 'react';
import { useGetList } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { QueryView } from '../../components/feedback/QueryView';
import { JobLauncher } from './JobLauncher';

interface RemittanceResultProps {
  remittanceIds: string[];
}

/** Offers the files that a remittance job wrote, which are the newest of the list. */
function RemittanceResult({
  remittanceIds,
}: RemittanceResultProps): ReactElement {
  const fileCount = remittanceIds.length;
  const query = useGetList<Schemas['RemittanceItem']>('remittances');
  return (
    <>
      <Alert severity="success">
        {fileCount === 1
          ? 'Remessa gerada. Baixe o arquivo e envie no site do banco.'
          : `A remessa foi dividida em ${fileCount} arquivos. Baixe todos e envie no site do banco.`}
      </Alert>
      <QueryView
        query={query}
        skeleton={<Skeleton variant="rounded" height={44} />}
      >
        {remittances =>
          remittances
            .filter(({ id }) => remittanceIds.includes(id))
            .map(({ id, fileName }) => (
              <DownloadButton
                key={id}
                label={`Baixar ${fileName}`}
                variant="contained"
                url={`/staff/remittances/${id}/file`}
                fileName={fileName}
              />
            ))
        }
      </QueryView>
    </>
  );
}

interface GenerateRemittanceButtonProps {
  /** What the remittance will contain. */
  description: string | undefined;
  disabled?: boolean;
}

export function GenerateRemittanceButton({
  description,
  disabled,
}: GenerateRemittanceButtonProps): ReactElement {
  return (
    <JobLauncher
      icon={FileUp}
      title="Arquivo de remessa"
      progressLabel="Gerando o arquivo"
      resultView={RemittanceResult}
    >
      {followJob => (
        <ActionButton
          label="Gerar remessa"
          confirmLabel="Gerar arquivo"
          variant="contained"
          icon={FileUp}
          title="Gerar a remessa?"
          description={description}
          disabled={disabled}
          onSubmit={() => unwrapData(api.POST('/staff/remittances'))}
          onSuccess={followJob}
        />
      )}
    </JobLauncher>
  );
}
