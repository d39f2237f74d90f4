import { Alert, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useLocation, useNavigate } from 'react-admin';
import { api, createFileUpload, unwrapData } from '../../api/client';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { SectionCard } from '../../components/pages/SectionCard';
import { FileDropZone } from './FileDropZone';
import {
  cacheFileImport,
  getWizardPath,
  type FileImport,
  type ImportKind,
} from './import-queries';
import { formatRowCount } from './outcomes';
import { WizardLayout } from './WizardLayout';

const MEGABYTE = 1024 * 1024;

/** The file chooser lists these too, so that the server's refusal explains how to convert them. */
const UNSUPPORTED_EXTENSIONS = ['.xls', '.ods'];

function formatSizeLimit(kind: ImportKind): string {
  return `${kind.limits.maxFileSize / MEGABYTE} MB`;
}

function describeAcceptedFiles(kind: ImportKind): string {
  const formats = new Intl.ListFormat('pt-BR', { type: 'disjunction' }).format(
    kind.extensions.map(extension => extension.slice(1).toUpperCase()),
  );
  return `${formats}, com até ${formatSizeLimit(kind)} e ${formatRowCount(kind.limits.maxRowCount)}.`;
}

async function uploadFile(kind: ImportKind, file: File): Promise<FileImport> {
  if (file.size > kind.limits.maxFileSize) {
    throw new Error(
      `O arquivo passa do limite de ${formatSizeLimit(kind)}. Divida-o em arquivos menores.`,
    );
  }
  return unwrapData(
    api.POST('/staff/import-kinds/{kind_name}/imports', {
      params: { path: { kind_name: kind.name } },
      ...createFileUpload(file),
    }),
  );
}

function UploadStep({ kind }: { kind: ImportKind }): ReactElement {
  const navigate = useNavigate();
  const upload = useMutation({
    mutationFn: (file: File) => uploadFile(kind, file),
  });

  function openWizard(fileImport: FileImport): void {
    cacheFileImport(fileImport);
    navigate(getWizardPath(fileImport.id));
  }

  return (
    <>
      {upload.error && <Alert severity="error">{upload.error.message}</Alert>}
      <FileDropZone
        extensions={[...kind.extensions, ...UNSUPPORTED_EXTENSIONS]}
        caption={describeAcceptedFiles(kind)}
        isUploading={upload.isPending}
        onChoose={file => upload.mutate(file, { onSuccess: openWizard })}
      />
      <SectionCard
        title="Como funciona"
        description="Use a planilha que você já tem, com as colunas em qualquer ordem, ou preencha o modelo."
        actions={
          <DownloadButton
            url={`/staff/import-kinds/${kind.name}/template`}
            fileName={`Modelo - ${kind.title}.xlsx`}
            label="Baixar modelo"
          />
        }
      >
        <Stack component="ul" gap={0.75} m={0} pl={2.5}>
          {[...kind.notes, 'Nada é gravado antes de você confirmar.'].map(
            note => (
              <Typography key={note} component="li">
                {note}
              </Typography>
            ),
          )}
        </Stack>
      </SectionCard>
    </>
  );
}

export function ImportUploadPage(): ReactElement {
  const kindName = new URLSearchParams(useLocation().search).get('kind');
  return (
    <WizardLayout kindName={kindName} step="upload">
      {kind => <UploadStep kind={kind} />}
    </WizardLayout>
  );
}
