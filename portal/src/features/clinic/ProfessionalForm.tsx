import type { ReactElement } from 'react';
import {
  BooleanInput,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { api, createFileUpload, type Schemas } from '../../api/client';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { FieldRow } from '../../components/inputs/FieldRow';
import { PhotoUploadButton } from '../../components/inputs/PhotoUploadButton';
import { CreatePage, EditPage } from '../../components/pages/RecordFormPages';
import { SectionCard } from '../../components/pages/SectionCard';
import { SpecialtySelect } from './SpecialtySelect';

type Professional = Schemas['ProfessionalProfile'];

function ProfessionalInputs(): ReactElement {
  return (
    <SectionCard title="Dados do profissional">
      <TextInput
        source="name"
        label="Nome"
        helperText="Como o sócio vê, por exemplo: Dra. Helena Prado"
        autoFocus
        validate={required()}
      />
      <FieldRow>
        <SpecialtySelect />
        <TextInput
          source="practiceArea"
          label="Área de atuação"
          helperText="Por exemplo: Pediatria"
        />
      </FieldRow>
      <BooleanInput
        source="active"
        label="Ativo"
        defaultValue
        helperText="Quem está inativo não recebe novas consultas. As já marcadas continuam."
      />
    </SectionCard>
  );
}

function PhotoCard(): ReactElement {
  const { id, name, photoUrl } = useRecordContext<Professional>()!;

  async function uploadPhoto(file: File): Promise<void> {
    await api.PUT('/staff/professionals/{professional_id}/photo', {
      params: { path: { professional_id: id } },
      ...createFileUpload(file),
    });
  }

  return (
    <SectionCard
      title="Foto"
      description="Aparece para o sócio ao marcar a consulta."
      actions={
        <PhotoUploadButton
          photoUrl={photoUrl}

          onUpload={uploadPhoto}
        />
      }
    >
      <PersonAvatar name={name} photoUrl={photoUrl} size={96} />
    </SectionCard>
  );
}

export function ProfessionalCreate(): ReactElement {
  return (
    <CreatePage title="Novo profissional" redirect="edit">
      <ProfessionalInputs />
    </CreatePage>
  );
}

export function ProfessionalEdit(): ReactElement {
  return (
    <EditPage title="Editar profissional">
      <ProfessionalInputs />
      <PhotoCard />
    </EditPage>
  );
}
