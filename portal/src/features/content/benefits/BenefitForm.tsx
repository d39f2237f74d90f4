import type { ReactElement } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { PhoneInput } from '../../../components/inputs/masked-inputs';
import { DeleteRecordButton } from '../../../components/actions/DeleteRecordButton';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { requireText } from '../../../components/inputs/validators';
import {
  CreatePage,
  EditPage,
} from '../../../components/pages/RecordFormPages';
import { SectionCard } from '../../../components/pages/SectionCard';
import { CategoryInput } from '../categories/CategoryInput';
import { ContentImageInput } from '../images/ContentImageInput';
import { PreviewButton } from '../preview/PreviewButton';
import { VisibilityInput } from '../publication/visibility';
import { BenefitPreview } from './BenefitPreview';

const previewButton = (
  <PreviewButton>
    <BenefitPreview />
  </PreviewButton>
);

function BenefitInputs(): ReactElement {
  return (
    <>
      <SectionCard title="Convênio">
        <FieldRow columns="5fr 2fr">
          <TextInput
            source="partnerName"
            label="Nome do estabelecimento"
            validate={requireText(120)}
          />
          <CategoryInput kind="benefit" validate={required()} />
        </FieldRow>
        <FieldRow columns="5fr 2fr">
          <TextInput
            source="address"
            label="Endereço"
            helperText="Com número e cidade, para o sócio traçar a rota."
            validate={maxLength(120)}
          />
          <PhoneInput source="phone" label="Telefone" />
        </FieldRow>
        <ContentImageInput source="logo" label="Logotipo" purpose="logo" />
      </SectionCard>
      <SectionCard title="Vantagem para o sócio">
        <TextInput
          source="discount"
          label="Desconto em destaque"
          placeholder="30% em óculos completos"
          validate={requireText(60)}
        />
        <TextInput
          source="description"
          label="Descrição"
          multiline
          minRows={2}
          validate={requireText(2000)}
        />
        <TextInput
          source="conditions"
          label="Condições"
          multiline
          minRows={2}
          helperText="Quem pode usar, quando vale e o que levar."
          validate={maxLength(2000)}
        />
        <VisibilityInput />
      </SectionCard>
    </>
  );
}

export function BenefitCreate(): ReactElement {
  return (
    <CreatePage
      title="Novo benefício"
      defaultValues={{ isPublished: true }}
      secondaryActions={previewButton}
    >
      <BenefitInputs />
    </CreatePage>
  );
}

export function BenefitEdit(): ReactElement {
  return (
    <EditPage
      title="Editar benefício"
      actions={
        <DeleteRecordButton
          title="Excluir este benefício?"
          description="Não é possível desfazer a exclusão."
        />
      }
      secondaryActions={previewButton}
    >
      <BenefitInputs />
    </EditPage>
  );
}
