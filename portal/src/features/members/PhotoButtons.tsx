import { Stack } from '@mui/material';
import { Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useRefresh } from 'react-admin';
import { api, createFileUpload, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import {
  IMAGE_TYPES,
  UploadButton,
} from '../../components/inputs/UploadButton';

export function PhotoButtons({
  member,
}: {
  member: Schemas['StaffMember'];
}): ReactElement {
  const refresh = useRefresh();
  const params = { path: { member_id: member.id } };

  async function uploadPhoto(file: File): Promise<void> {
    await api.PUT('/staff/members/{member_id}/photo', {
      params,
      ...createFileUpload(file),
    });
    refresh();
  }

  return (
    <Stack direction="row" gap={1} sx={{ '& > button': { flex: 1 } }}>
      <UploadButton
        label={member.photoUrl ? 'Trocar foto' : 'Enviar foto'}
        accept={IMAGE_TYPES}
        onUpload={uploadPhoto}
      />
      {member.photoUrl && (
        <ActionButton
          label="Remover foto"
          icon={Trash2}
          tone="danger"
          title="Remover a foto?"
          description="A carteirinha fica sem foto até alguém enviar outra."
          onSubmit={() =>
            api.DELETE('/staff/members/{member_id}/photo', { params })
          }
          successMessage="Foto removida."
        />
      )}
    </Stack>
  );
}
