import type { ReactElement } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { DeleteRecordButton } from '../../../components/actions/DeleteRecordButton';
import { FieldRow } from '../../../components/inputs/FieldRow';
import { requireText } from '../../../components/inputs/validators';
import {
  CreatePage,
  EditPage,
} from '../../../components/pages/RecordFormPages';
import { SectionCard } from '../../../components/pages/SectionCard';
import { CategoryInput } from '../categories/CategoryInput';
import { BodyInput } from '../editor/BodyInput';
import { ContentImageInput } from '../images/ContentImageInput';
import { GalleryInput } from '../images/GalleryInput';
import { PreviewButton } from '../preview/PreviewButton';
import { NewsPreview } from './NewsPreview';
import { PublicationInputs } from './PublicationInputs';

const previewButton = (
  <PreviewButton>
    <NewsPreview />
  </PreviewButton>
);

function NewsInputs(): ReactElement {
  return (
    <>
      <SectionCard title="Conteúdo">
        <FieldRow columns="5fr 2fr">
          <TextInput
            source="title"
            label="Título"
            validate={requireText(120)}
          />
          <CategoryInput kind="news" validate={required()} />
        </FieldRow>
        <TextInput
          source="summary"
          label="Resumo"
          multiline
          helperText="Uma ou duas frases que aparecem abaixo do título."
          validate={maxLength(240)}
        />
        <BodyInput />
      </SectionCard>
      <SectionCard
        title="Fotos"
        description="A capa abre a notícia. A galeria aparece depois do texto."
      >
        <ContentImageInput source="cover" label="Capa" purpose="picture" />
        <GalleryInput source="gallery" />
      </SectionCard>
      <SectionCard title="Publicação">
        <PublicationInputs />
      </SectionCard>
    </>
  );
}

export function NewsCreate(): ReactElement {
  return (
    <CreatePage
      title="Nova notícia"
      defaultValues={{ status: 'draft', gallery: [] }}
      secondaryActions={previewButton}
    >
      <NewsInputs />
    </CreatePage>
  );
}

export function NewsEdit(): ReactElement {
  return (
    <EditPage
      title="Editar notícia"
      actions={
        <DeleteRecordButton
          title="Excluir esta notícia?"
          description="Não é possível desfazer a exclusão."
        />
      }
      secondaryActions={previewButton}
    >
      <NewsInputs />
    </EditPage>
  );
}
