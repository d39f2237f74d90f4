import { Button, Stack } from '@mui/material';
import { FileText } from 'lucide-react';
import type { ReactElement } from 'react';
import { useInput } from 'react-admin';
import { UploadButton } from '../../../components/inputs/UploadButton';
import { uploadFile } from '../images/upload-file';

export function PdfInput(): ReactElement {
  const { field } = useInput({ source: 'pdf' });

  async function uploadPdf(file: File): Promise<void> {
    field.onChange(await uploadFile('document', file));
  }

  return (
    <Stack direction="row" flexWrap="wrap" gap={1} mb={2}>
      <UploadButton
        label={field.value ? 'Trocar PDF' : 'Enviar PDF'}
        accept="application/pdf"
        onUpload={uploadPdf}
      />
      {field.value && (
        <>
          <Button
            href={field.value.url}
            target="_blank"
            startIcon={<FileText />}
          >
            Abrir PDF
          </Button>
          <Button color="error" onClick={() => field.onChange(null)}>
            Remover
          </Button>
        </>
      )}
    </Stack>
  );
}
