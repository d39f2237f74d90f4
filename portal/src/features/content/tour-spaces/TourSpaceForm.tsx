import type { ReactElement } from 'react';
import { maxLength, ReferenceInput, SelectInput, TextInput } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { DeleteRecordButton } from '../../../components/actions/DeleteRecordButton';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { requireText } from '../../../components/inputs/validators';
import { WebAddressInput } from '../../../components/inputs/WebAddressInput';
import {
  CreatePage,
  EditPage,
} from '../../../components/pages/RecordFormPages';
import { SectionCard } from '../../../components/pages/SectionCard';
import { ContentImageInput } from '../images/ContentImageInput';
import { PreviewButton } from '../preview/PreviewButton';
import { PositionInput } from '../publication/PositionInput';
import { VisibilityInput } from '../publication/visibility';
import { TourSpacePreview } from './TourSpacePreview';

const previewButton = (
  <PreviewButton>
    <TourSpacePreview />
  </PreviewButton>
);

function TourSpaceInputs(): ReactElement {
  const { clearErrors } = useFormContext();
  // The server's error concerns the pair, so a change to either one answers it.
  const clearSourceErrors = (): void =>
    clearErrors(['panorama', 'externalUrl']);
  return (
    <>
      <SectionCard title="Espaço">
        <FieldRow columns="3fr 2fr 2fr">
          <TextInput source="name" label="Nome" validate={requireText(120)} />
          <ReferenceInput
            source="locationId"
            reference="locations"
            perPage={100}
          >
            <SelectInput label="Fica em" optionText="name" />
          </ReferenceInput>
          <PositionInput />
        </FieldRow>
        <TextInput
          source="description"
          label="Descrição"
          validate={maxLength(120)}
        />
        <VisibilityInput />
      </SectionCard>
      <SectionCard
        title="Visita em 360°"
        description="Envie uma foto ou informe o link de um tour pronto. Use só uma das opções."
      >
        <ContentImageInput
          source="panorama"
          label="Foto 360°"
          purpose="panorama"
          onChange={clearSourceErrors}
        />
        <WebAddressInput
          source="externalUrl"
          label="Link de um tour pronto"
          onChange={clearSourceErrors}
        />
      </SectionCard>
    </>
  );
}

export function TourSpaceCreate(): ReactElement {
  return (
    <CreatePage
      title="Novo espaço"
      defaultValues={{ isPublished: true }}
      secondaryActions={previewButton}
    >
      <TourSpaceInputs />
    </CreatePage>
  );
}

export function TourSpaceEdit(): ReactElement {
  return (
    <EditPage
      title="Editar espaço"
      actions={
        <DeleteRecordButton
          title="Excluir este espaço?"
          description="Não é possível desfazer a exclusão."
        />
      }
      secondaryActions={previewButton}
    >
      <TourSpaceInputs />
    </EditPage>
  );
}
