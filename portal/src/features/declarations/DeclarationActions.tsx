import { useMutation, useQuery } from '@tanstack/react-query';
import { Button } from '@mui/material';
import {
  ExternalLink,
  FileCheck,
  FileSignature,
  FileX,
  Play,
} from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { TextInput, useNotify, useRefresh } from 'react-admin';

import {
  api,
  createFileUpload,
  unwrapData,
  type Schemas,
} from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { ActionDialog } from '../../components/actions/ActionDialog';
import { QueryView } from '../../components/feedback/QueryView';
import { FieldsSkeleton } from '../../components/feedback/skeletons';
import { ReasonInput } from '../../components/inputs/ReasonInput';
import { UploadButton } from '../../components/inputs/UploadButton';
import { requireText } from '../../components/inputs/validators';

const READY_MESSAGE = 'Declaração pronta. O sócio foi avisado.';

interface ActionProps {
  request: Schemas['StaffDeclaration'];
}

export function StartButton({ request }: ActionProps): ReactElement {
  const notify = useNotify();
  const start = useMutation({
    mutationFn: () =>
      api.POST('/staff/declarations/{request_id}/start', {
        params: { path: { request_id: request.id } },
      }),
    onError: error => notify(error.message, { type: 'error' }),
    onSettled: useRefresh(),
  });

  return (
    <Button
      variant="contained"
      startIcon={<Play />}
      loading={start.isPending}
      onClick={() => start.mutate()}
    >
      Iniciar atendimento
    </Button>
  );
}

function DraftInput({ request }: ActionProps): ReactElement {
  const draft = useQuery({
    queryKey: ['declaration-draft', request.id],
    queryFn: () =>
      unwrapData(
        api.GET('/staff/declarations/{request_id}/draft', {
          params: { path: { request_id: request.id } },
        }),
      ),
    gcTime: 0,
  });

  return (
    <QueryView query={draft} skeleton={<FieldsSkeleton count={2} />}>
      {({ text }) => (
        <TextInput
          source="text"
          label="Texto da declaração"
          defaultValue={text}
          multiline
          minRows={6}
          validate={requireText(5000)}
          helperText={request.notes && `O sócio escreveu: ${request.notes}`}
        />
      )}
    </QueryView>
  );
}

export function GenerateButton({ request }: ActionProps): ReactElement {
  return (
    <ActionButton
      label="Gerar declaração"
      confirmLabel="Emitir e avisar o sócio"
      variant="contained"
      icon={FileSignature}
      maxWidth="sm"
      title={request.type}
      description="Confira o texto. O PDF sai em papel timbrado, com a data, seu nome e o QR code de autenticidade, e não pode ser alterado depois."
      successMessage={READY_MESSAGE}
      onSubmit={(body: Schemas['GenerationInput']) =>
        api.POST('/staff/declarations/{request_id}/generate', {
          params: { path: { request_id: request.id } },
          body,
        })
      }
    >
      <DraftInput request={request} />
    </ActionButton>
  );
}

function openPdf(file: File): void {
  // The fixed type keeps a misnamed HTML file from running in the panel's origin.
  window.open(
    URL.createObjectURL(new Blob([file], { type: 'application/pdf' })),
  );
}

export function AttachButton({ request }: ActionProps): ReactElement {
  const [file, setFile] = useState<File>();

  return (
    <>
      <UploadButton
        label="Anexar PDF"
        accept="application/pdf"
        onUpload={async chosenFile => setFile(chosenFile)}
      />
      {file && (
        <ActionDialog
          icon={FileCheck}
          title={`Entregar a ${request.member.name}?`}
          description={`O arquivo "${file.name}" fica disponível no aplicativo e não pode ser trocado depois.`}
          confirmLabel="Entregar e avisar o sócio"
          successMessage={READY_MESSAGE}
          onClose={() => setFile(undefined)}
          onSubmit={() =>
            api.PUT('/staff/declarations/{request_id}/file', {
              params: { path: { request_id: request.id } },
              ...createFileUpload(file),
            })
          }
        >
          <Button
            fullWidth
            variant="outlined"
            startIcon={<ExternalLink />}
            onClick={() => openPdf(file)}
            sx={{ mb: 2 }}
          >
            Conferir o arquivo
          </Button>
        </ActionDialog>
      )}
    </>
  );
}

export function RejectButton({ request }: ActionProps): ReactElement {
  return (
    <ActionButton
      label="Recusar"
      confirmLabel="Recusar pedido"
      icon={FileX}
      tone="danger"
      title="Recusar este pedido?"
      description="O sócio é avisado e pode fazer um novo pedido."
      successMessage="Pedido recusado. O sócio foi avisado."
      onSubmit={(body: Schemas['DeclarationRejection']) =>
        api.POST('/staff/declarations/{request_id}/reject', {
          params: { path: { request_id: request.id } },
          body,
        })
      }
    >
      <ReasonInput
        helperText="O sócio lê este motivo no aplicativo."
        validate={requireText(500)}
      />
    </ActionButton>
  );
}
