import { Box, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { api, unwrapData } from '../../../api/client';
import { QueryView } from '../../../components/feedback/QueryView';
import { FieldsSkeleton } from '../../../components/feedback/skeletons';
import { RichTextBlocks } from '../../../rich-text/RichTextBlocks';
import type { UploadedFile } from '../images/upload-file';

interface ArticlePreviewProps {
  cover?: UploadedFile | null;
  caption?: ReactNode;
  title: string;
  summary?: string | null;
  bodyHtml?: string | null;
  gallery?: UploadedFile[];
}

const imageStyles = {
  width: '100%',
  aspectRatio: '16 / 9',
  objectFit: 'cover',
  borderRadius: '16px',
};

/** The server converts `bodyHtml`, so the preview shows the blocks that the app would receive. */
export function ArticlePreview({
  cover,
  caption,
  title,
  summary,
  bodyHtml,
  gallery = [],
}: ArticlePreviewProps): ReactElement {
  const query = useQuery({
    queryKey: ['rich-text-preview', bodyHtml],
    queryFn: () =>
      unwrapData(
        api.POST('/staff/rich-text/preview', {
          body: { html: bodyHtml ?? '' },
        }),
      ),
  });
  return (
    <Stack gap={1}>
      {cover && <Box component="img" alt="" src={cover.url} sx={imageStyles} />}
      <Typography variant="caption" color="textSecondary">
        {caption}
      </Typography>
      <Typography variant="h2">{title}</Typography>
      {summary && <Typography color="textSecondary">{summary}</Typography>}
      <QueryView query={query} skeleton={<FieldsSkeleton count={2} />}>
        {({ blocks }) => <RichTextBlocks blocks={blocks} />}
      </QueryView>
      <Box display="grid" gridTemplateColumns="1fr 1fr" gap={1}>
        {gallery.map(image => (
          <Box
            key={image.id}
            component="img"
            alt=""
            src={image.thumbnailUrl}
            sx={imageStyles}
          />
        ))}
      </Box>
    </Stack>
  );
}
