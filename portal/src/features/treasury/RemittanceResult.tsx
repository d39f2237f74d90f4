import { Alert, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useGetList } from 'react-admin';
import type { Schemas } from '../../api/client';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { QueryView } from '../../components/feedback/QueryView';

export interface RemittanceResultProps {
  remittanceIds: string[];
}

/** Offers the files that a remittance job wrote, which are the newest of the list. */
export function RemittanceResult({
  remittanceIds,
}: RemittanceResultProps): ReactElement {
  const fileCount = remittanceIds.length;
  const query = useGetList<Schemas['RemittanceItem']>('remittances');
  return (
    <Stack gap={2}>
      <Alert severity="success">
        {fileCount === 1
          ? 'Remessa gerada. Baixe o arquivo e envie no site do banco.'
          : `A remessa foi dividida em ${fileCount} arquivos. Baixe todos e envie no site do banco.`}
      </Alert>
      <QueryView query={query}>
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
    </Stack>
  );
}
