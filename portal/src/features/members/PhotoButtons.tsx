import { Stack } from '@mui/material';
import { Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { api, createFileUpload, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { PhotoUploadButton } from '../../components/inputs/PhotoUploadButton';

export function PhotoButtons({
  member,
}: {
  member: Schemas['StaffMember'];
}): ReactElement {
  const params = { path: { member_id: member.id } };

  async function uploadPhoto(file: File): Promise<void> {
    await api.PUT('/staff/members/{member_id}/photo', {
      params,
      ...createFileUpload(file),
    });
  }

  return (
    <Stack direction="row" gap={1} sx={{ '& > button': { flex: 1 } }}>
      <PhotoUploadButton photoUrl={member.photoUrl} onUpload={uploadPhoto} />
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
