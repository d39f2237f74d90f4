import { useState, type ReactElement } from 'react';
import {
  BooleanInput,
  required,
  TextInput,
  useRecordContext,
} from 'react-admin';
import {
  api,
  createFileUpload,
  unwrapData,
  type Schemas,
} from '../../api/client';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { FieldRow } from '../../components/inputs/FieldRow';
import {
  IMAGE_TYPES,
  UploadButton,
} from '../../components/inputs/UploadButton';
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
  const { id, name, ...record } = useRecordContext<Professional>()!;
  // Refetching the record would reset the text typed in the form.
  const [uploadedUrl, setUploadedUrl] = useState<string | null>();
  const photoUrl = uploadedUrl ?? record.photoUrl;

  async function uploadPhoto(file: File): Promise<void> {
    const professional = await unwrapData(
      api.PUT('/staff/professionals/{professional_id}/photo', {
        params: { path: { professional_id: id } },
        ...createFileUpload(file),
      }),
    );
    setUploadedUrl(professional.photoUrl);
  }

  return (
    <SectionCard
      title="Foto"
      description="Aparece para o sócio ao marcar a consulta."
      actions={
        <UploadButton
          label={photoUrl ? 'Trocar foto' : 'Enviar foto'}
          accept={IMAGE_TYPES}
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
