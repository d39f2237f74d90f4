import { Stack } from '@mui/material';
import { Pencil, Trash2, UserRoundPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { required, SelectInput, TextInput } from 'react-admin';

import { dependents } from '../../../../src/i18n/pt-BR/dependents';
import { api, createFileUpload, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { createChoices } from '../../components/inputs/choices';
import { DayInput } from '../../components/inputs/date-inputs';
import { FieldRow } from '../../components/inputs/FieldRow';
import { CpfInput } from '../../components/inputs/masked-inputs';
import { PhotoUploadButton } from '../../components/inputs/PhotoUploadButton';
import { updateDependent } from './dependent-requests';

type DependentInput = Schemas['DependentInput'];

export const KINSHIP_LABELS: Record<Schemas['Kinship'], string> =
  dependents.kinships;

function DependentInputs(): ReactElement {
  return (
    <>
      <TextInput
        source="name"
        label="Nome completo"
        autoFocus
        validate={required()}
      />
      <FieldRow>
        <DayInput source="birthDate" label="Nascimento" validate={required()} />
        <SelectInput
          source="kinship"
          label="Parentesco"
          choices={createChoices(KINSHIP_LABELS)}
          validate={required()}
        />
      </FieldRow>
      <CpfInput
        source="cpf"
        label="CPF"
        helperText="Obrigatório a partir dos 12 anos."
      />
    </>
  );
}

export function AddDependentButton({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  return (
    <ActionButton
      label="Novo dependente"
      confirmLabel="Salvar"
      variant="contained"
      icon={UserRoundPlus}
      title="Novo dependente"
      onSubmit={(body: DependentInput) =>
        api.POST('/staff/members/{member_id}/dependents', {
          params: { path: { member_id: memberId } },
          body,
        })
      }
      successMessage="Dependente cadastrado."
    >
      <DependentInputs />
    </ActionButton>
  );
}

interface DependentActionsProps {
  memberId: string;
  dependent: Schemas['DependentDetail'];
}

export function DependentActions({
  memberId,
  dependent,
}: DependentActionsProps): ReactElement {
  const { id, name, birthDate, kinship, cpf, photoUrl } = dependent;
  const params = { path: { member_id: memberId, dependent_id: id } };

  async function uploadPhoto(file: File): Promise<void> {
    await api.PUT(
      '/staff/members/{member_id}/dependents/{dependent_id}/photo',
      { params, ...createFileUpload(file) },
    );
  }

  return (
    <Stack direction="row" flexWrap="wrap" gap={1}>
      <PhotoUploadButton
        photoUrl={photoUrl}
        size="small"
        onUpload={uploadPhoto}
      />
      <ActionButton<DependentInput, unknown>
        label="Editar"
        confirmLabel="Salvar"
        size="small"
        icon={Pencil}
        title="Editar dependente"
        defaultValues={{ name, birthDate, kinship, cpf }}
        onSubmit={values => updateDependent(memberId, dependent, values)}
        successMessage="Dependente alterado."
      >
        <DependentInputs />
      </ActionButton>
      <ActionButton
        label="Excluir"
        size="small"
        icon={Trash2}
        tone="danger"
        title={`Excluir ${name}?`}
        description={dependents.deleteMessage}
        onSubmit={() =>
          api.DELETE('/staff/members/{member_id}/dependents/{dependent_id}', {
            params,
          })
        }
        successMessage="Dependente excluído."
      />
    </Stack>
  );
}
