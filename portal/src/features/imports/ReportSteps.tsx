import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Check, CircleCheck, Eye, type LucideIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { api, unwrapData, type Schemas } from '../../api/client';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { LinkButton } from '../../components/actions/LinkButton';
import { IconDisc } from '../../components/feedback/IconDisc';
import { StickyActionBar } from '../../components/pages/StickyActionBar';
import {
  cacheFileImport,
  getUploadPath,
  type FileImport,
} from './import-queries';
import { ImportReport } from './ImportReport';
import { countWrittenRows, formatRowCount } from './outcomes';

interface ReportProps {
  fileImport: FileImport;
  counts: Schemas['ImportCounts'];
}

interface ReportSectionProps extends ReportProps {
  icon: LucideIcon;
  title: string;
  description: string;
}

function ReportSection({
  fileImport,
  counts,
  icon,
  title,
  description,
}: ReportSectionProps): ReactElement {
  const hasRejectedRows = counts.rejected > 0 && !fileImport.isExpired;
  return (
    <>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={2}>
        <IconDisc icon={icon} />
        <Box flex="1 1 240px" role="status">
          <Typography variant="h2">{title}</Typography>
          <Typography color="textSecondary">{description}</Typography>
        </Box>
        {hasRejectedRows && (
          <DownloadButton
            url={`/staff/imports/${fileImport.id}/rejected-rows`}
            fileName="Linhas recusadas.xlsx"
            label="Baixar linhas recusadas"
          />
        )}
      </Stack>
      {hasRejectedRows && (
        <Alert severity="info">
          As linhas recusadas ficam de fora e não impedem as outras. Baixe-as,
          corrija e importe esse novo arquivo quando quiser.
        </Alert>
      )}
      <ImportReport counts={counts} sampleRows={fileImport.sampleRows} />
    </>
  );
}

export function PreviewStep({
  fileImport,
  counts,
  onEditMapping,
}: ReportProps & { onEditMapping: () => void }): ReactElement {
  const commit = useMutation({
    mutationFn: () =>
      unwrapData(
        api.POST('/staff/imports/{import_id}/commit', {
          params: { path: { import_id: fileImport.id } },
        }),
      ),
    onSuccess: cacheFileImport,
  });
  const writtenCount = countWrittenRows(counts);
  return (
    <>
      <ReportSection
        fileImport={fileImport}
        counts={counts}
        icon={Eye}
        title={writtenCount > 0 ? 'Confira antes de gravar' : 'Nada a gravar'}
        description={
          writtenCount > 0
            ? 'Nada foi gravado ainda. Clique em um número para ver as linhas.'
            : 'Nenhuma linha deste arquivo muda o que já está cadastrado.'
        }
      />
      <StickyActionBar>
        {commit.error && (
          <Alert severity="error" sx={{ width: '100%' }}>
            {commit.error.message}
          </Alert>
        )}
        {writtenCount > 0 && (
          <Button
            variant="contained"
            startIcon={<Check />}
            loading={commit.isPending}
            onClick={() => commit.mutate()}
          >
            Importar {formatRowCount(writtenCount)}
          </Button>
        )}
        <Button variant="outlined" onClick={onEditMapping}>
          Rever colunas
        </Button>
        <LinkButton
          to={getUploadPath(fileImport.kind)}
          label="Trocar arquivo"
        />
      </StickyActionBar>
    </>
  );
}

export function ResultStep({ fileImport, counts }: ReportProps): ReactElement {
  return (
    <>
      <ReportSection
        fileImport={fileImport}
        counts={counts}
        icon={CircleCheck}
        title="Importação concluída"
        description={`Gravamos ${formatRowCount(countWrittenRows(counts))}.`}
      />
      <StickyActionBar>
        <LinkButton to="/imports" label="Concluir" variant="contained" />
        <LinkButton
          to={getUploadPath(fileImport.kind)}
          label="Importar outro arquivo"
        />
      </StickyActionBar>
    </>
  );
}
