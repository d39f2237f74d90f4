import type { ReactElement } from 'react';
import {
  required,
  SelectInput,
  TextInput,
  useRecordContext,
} from 'react-admin';
import { createChoices } from '../../../components/inputs/choices';
import { DeleteRecordButton } from '../../../components/actions/DeleteRecordButton';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { requireText } from '../../../components/inputs/validators';
import {
  CreatePage,
  EditPage,
} from '../../../components/pages/RecordFormPages';
import { SectionCard } from '../../../components/pages/SectionCard';
import { PositionInput } from '../publication/PositionInput';
import { CATEGORY_KIND_LABELS } from './category-kinds';

function CategoryInputs(): ReactElement {
  const isSaved = useRecordContext()?.id !== undefined;
  return (
    <SectionCard
      title="Categoria"
      description="Ela só aparece no aplicativo quando tem algo publicado."
    >
      <FieldRow columns="2fr 1fr 1fr">
        <TextInput source="name" label="Nome" validate={requireText(40)} />
        <SelectInput
          source="kind"
          label="Usada em"
          choices={createChoices(CATEGORY_KIND_LABELS)}
          readOnly={isSaved}
          validate={required()}
        />
        <PositionInput />
      </FieldRow>
    </SectionCard>
  );
}

export function CategoryCreate(): ReactElement {
  return (
    <CreatePage title="Nova categoria" defaultValues={{ kind: 'news' }}>
      <CategoryInputs />
    </CreatePage>
  );
}

export function CategoryEdit(): ReactElement {
  return (
    <EditPage
      title="Editar categoria"
      actions={
        <DeleteRecordButton
          title="Excluir esta categoria?"
          description="Não é possível desfazer a exclusão."
        />
      }
    >
      <CategoryInputs />
    </EditPage>
  );
}
