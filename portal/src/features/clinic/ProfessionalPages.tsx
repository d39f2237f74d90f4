import { Plus, Stethoscope } from 'lucide-react';
import type { ReactElement } from 'react';
import {
  BooleanInput,
  DataTable,
  required,
  TextInput,
  useRecordContext,
  useRefresh,
} from 'react-admin';
import { api, createFileUpload, type Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { TitleCell } from '../../components/fields/TitleCell';
import { FieldRow } from '../../components/inputs/FieldRow';
import {
  IMAGE_TYPES,
  UploadButton,
} from '../../components/inputs/UploadButton';
import { ListPage } from '../../components/pages/ListPage';
import { CreatePage, EditPage } from '../../components/pages/RecordFormPages';
import { SectionCard } from '../../components/pages/SectionCard';
import { getActivityChip, SPECIALTY_LABELS } from './labels';
import { SpecialtySelect } from './SpecialtySelect';

type Professional = Schemas['ProfessionalProfile'];

const Column = DataTable.Col<Professional>;

export function ProfessionalList(): ReactElement {
  return (
    <ListPage
      title="Profissionais"
      description="Médicos e dentistas que atendem os sócios."
      actions={
        <LinkButton
          to="/professionals/create"
          label="Novo profissional"
          icon={Plus}
          variant="contained"
        />
      }
      empty={{
        icon: Stethoscope,
        title: 'Nenhum profissional ainda',
        description:
          'Cadastre os profissionais e os procedimentos. Depois, abra os horários na agenda.',
      }}
    >
      <DataTable rowClick="edit">
        <Column
          label="Nome"
          render={({ id, name, practiceArea, photoUrl }) => (
            <TitleCell
              title={name}
              caption={practiceArea}
              to={`/professionals/${id}`}
              leading={<PersonAvatar name={name} photoUrl={photoUrl} />}
            />
          )}
        />
        <Column
          label="Especialidade"
          render={({ specialty }) => SPECIALTY_LABELS[specialty]}
        />
        <Column
          label="Situação"
          render={({ active }) => <StatusChip {...getActivityChip(active)} />}
        />
      </DataTable>
    </ListPage>
  );
}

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
  const refresh = useRefresh();

  async function uploadPhoto(file: File): Promise<void> {
    await api.PUT('/staff/professionals/{professional_id}/photo', {
      params: { path: { professional_id: id } },
      ...createFileUpload(file),
    });
    refresh();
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
