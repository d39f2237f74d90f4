import type { ReactElement } from 'react';
import { useRecordContext } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import type { Schemas } from '../../../api/client';
import { EditPage } from '../../../components/pages/RecordFormPages';
import { SectionCard } from '../../../components/pages/SectionCard';
import { BodyInput } from '../editor/BodyInput';
import { ContentImageInput } from '../images/ContentImageInput';
import { ArticlePreview } from '../preview/ArticlePreview';
import { PreviewButton } from '../preview/PreviewButton';
import { VisibilityInput } from '../publication/visibility';
import { PAGE_LABELS } from './page-labels';
import { PdfInput } from './PdfInput';

function PagePreview(): ReactElement {
  const page = useFormContext<Schemas['StaffPage']>().getValues();
  return (
    <ArticlePreview
      title={PAGE_LABELS[page.id].title}
      cover={page.image}
      bodyHtml={page.bodyHtml}
    />
  );
}

function PageInputs(): ReactElement {
  const slug = useRecordContext<Schemas['StaffPage']>()!.id;
  return (
    <SectionCard
      title={PAGE_LABELS[slug].title}
      description={PAGE_LABELS[slug].caption}
    >
      <BodyInput />
      {(slug === 'history' || slug === 'headquarters') && (
        <ContentImageInput source="image" label="Foto" purpose="picture" />
      )}
      {slug === 'bylaws' && <PdfInput />}
      {slug !== 'privacy' && <VisibilityInput />}
    </SectionCard>
  );
}

export function PageEdit(): ReactElement {
  return (
    <EditPage
      title="Editar página"
      secondaryActions={
        <PreviewButton>
          <PagePreview />
        </PreviewButton>
      }
    >
      <PageInputs />
    </EditPage>
  );
}
