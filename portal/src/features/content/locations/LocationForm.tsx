import type { ReactElement } from 'react';
import { required, SelectInput, TextInput } from 'react-admin';
import { AddressInputs } from '../../../components/inputs/AddressInputs';
import { createChoices } from '../../../components/inputs/choices';
import { PhoneInput } from '../../../components/inputs/masked-inputs';
import { DeleteRecordButton } from '../../../components/actions/DeleteRecordButton';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { requireText } from '../../../components/inputs/validators';
import {
  CreatePage,
  EditPage,
} from '../../../components/pages/RecordFormPages';
import { SectionCard } from '../../../components/pages/SectionCard';
import { PreviewButton } from '../preview/PreviewButton';
import { VisibilityInput } from '../publication/visibility';
import { CoordinateInputs } from './CoordinateInputs';
import { LOCATION_KIND_LABELS } from './location-kinds';
import { LocationPreview } from './LocationPreview';

const previewButton = (
  <PreviewButton>
    <LocationPreview />
  </PreviewButton>
);

function LocationInputs(): ReactElement {
  return (
    <>
      <SectionCard title="Local">
        <FieldRow columns="5fr 2fr">
          <TextInput source="name" label="Nome" validate={requireText(120)} />
          <SelectInput
            source="kind"
            label="Tipo"
            choices={createChoices(LOCATION_KIND_LABELS)}
            validate={required()}
          />
        </FieldRow>
        <FieldRow columns="5fr 2fr">
          <TextInput
            source="hours"
            label="Horário de funcionamento"
            placeholder="Segunda a sexta, das 8h às 18h"
            validate={requireText(120)}
          />
          <PhoneInput source="phone" label="Telefone" validate={required()} />
        </FieldRow>
        <VisibilityInput />
      </SectionCard>
      <SectionCard title="Endereço">
        <AddressInputs isRequired />
      </SectionCard>
      <SectionCard
        title="Posição no mapa"
        description="Onde fica o marcador e para onde a rota leva."
      >
        <CoordinateInputs />
      </SectionCard>
    </>
  );
}

export function LocationCreate(): ReactElement {
  return (
    <CreatePage
      title="Novo local"
      defaultValues={{ isPublished: true }}
      secondaryActions={previewButton}
    >
      <LocationInputs />
    </CreatePage>
  );
}

export function LocationEdit(): ReactElement {
  return (
    <EditPage
      title="Editar local"
      actions={
        <DeleteRecordButton
          title="Excluir este local?"
          description="Não é possível desfazer a exclusão."
        />
      }
      secondaryActions={previewButton}
    >
      <LocationInputs />
    </EditPage>
  );
}
