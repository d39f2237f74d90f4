import { Box, Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { maxLength, required, TextInput } from 'react-admin';
import { DeleteRecordButton } from '../../../components/actions/DeleteRecordButton';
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
    <Box
      display="grid"
      gap={2}
      alignItems="start"
      gridTemplateColumns={{ xs: 'minmax(0, 1fr)', md: 'minmax(0, 1fr) 270px' }}
    >
      <Stack gap={2}>
        <SectionCard title="Conteúdo">
          <TextInput
            source="title"
            label="Título"
            validate={requireText(120)}
          />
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
      </Stack>
      <Box position="sticky" top={16}>
        <SectionCard title="Publicação">
          <CategoryInput kind="news" validate={required()} />
          <PublicationInputs />
        </SectionCard>
      </Box>
    </Box>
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
