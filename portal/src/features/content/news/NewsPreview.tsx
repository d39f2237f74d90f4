import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { ReferenceField } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import type { Schemas } from '../../../api/client';
import { isCompleteDate } from '../../../components/inputs/dates/date-notations';
import { formatDate } from '../../../utils/dates';
import { ArticlePreview } from '../preview/ArticlePreview';

export function NewsPreview(): ReactElement {
  const article = useFormContext<Schemas['StaffNewsArticle']>().getValues();
  const caption = (
    <>
      <ReferenceField
        record={article}
        source="categoryId"
        reference="categories"
        link={false}
        render={({ referenceRecord }) => (
          <Typography variant="caption" fontWeight={600} color="tokens.success">
            {referenceRecord?.name} ·
          </Typography>
        )}
      />{' '}
      {isCompleteDate(article.publishedAt)
        ? formatDate(article.publishedAt)
        : 'hoje'}
    </>
  );
  return <ArticlePreview {...article} caption={caption} />;
}
