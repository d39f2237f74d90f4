import type { ReactElement } from 'react';
import { TextInput } from 'react-admin';
import { DeleteRecordButton } from '../../../components/actions/DeleteRecordButton';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { requireText } from '../../../components/inputs/validators';
import {
  CreatePage,
  EditPage,
} from '../../../components/pages/RecordFormPages';
import { SectionCard } from '../../../components/pages/SectionCard';
import { ContentImageInput } from '../images/ContentImageInput';
import { PositionInput } from '../publication/PositionInput';

function LeaderInputs(): ReactElement {
  return (
    <SectionCard title="Dirigente">
      <FieldRow columns="3fr 2fr 2fr">
        <TextInput source="name" label="Nome" validate={requireText(120)} />
        <TextInput source="role" label="Cargo" validate={requireText(120)} />
        <PositionInput />
      </FieldRow>
      <ContentImageInput source="photo" label="Foto" purpose="portrait" />
    </SectionCard>
  );
}

export function LeaderCreate(): ReactElement {
  return (
    <CreatePage title="Novo dirigente">
      <LeaderInputs />
    </CreatePage>
  );
}

export function LeaderEdit(): ReactElement {
  return (
    <EditPage
      title="Editar dirigente"
      actions={
        <DeleteRecordButton
          title="Excluir este dirigente?"
          description="Não é possível desfazer a exclusão."
        />
      }
    >
      <LeaderInputs />
    </EditPage>
  );
}
