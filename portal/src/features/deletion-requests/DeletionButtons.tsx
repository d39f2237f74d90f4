import { Stack } from '@mui/material';
import { Archive, Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';

import { api, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { IdentityCheckInput } from '../../components/inputs/IdentityCheckInput';

export function DeletionButtons({
  request,
}: {
  request: Schemas['StaffDeletionRequest'];
}): ReactElement {
  const params = { path: { request_id: request.id } };

  return (
    <Stack
      direction="row"
      justifyContent="flex-end"
      flexWrap="wrap"
      gap={1}
      whiteSpace="nowrap"
    >
      <ActionButton
        label="Arquivar"
        size="small"
        icon={Archive}
        title="Arquivar o pedido?"
        description="A conta continua como está. Arquive quando o sócio desistir ou quando o pedido não for dele."
        onSubmit={() =>
          api.POST('/staff/deletion-requests/{request_id}/dismissal', {
            params,
          })
        }
        successMessage="Pedido arquivado."
      />
      <ActionButton
        label="Excluir conta"
        confirmLabel="Excluir definitivamente"
        size="small"
        icon={Trash2}
        tone="danger"
        title={`Excluir a conta de ${request.memberName}?`}
        description="A filiação é cancelada. Senha, fotos, contatos, dependentes, consultas e declarações são apagados. Ficam o nome, o CPF, a matrícula, a empresa e os registros financeiros. Não dá para desfazer."
        onSubmit={(body: Schemas['DeletionCompletion']) =>
          api.POST('/staff/deletion-requests/{request_id}/completion', {
            params,
            body,
          })
        }
        successMessage="Conta excluída."
      >
        {request.source === 'web' && <IdentityCheckInput />}
      </ActionButton>
    </Stack>
  );
}
