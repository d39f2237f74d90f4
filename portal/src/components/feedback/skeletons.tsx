import { Box, Card, Skeleton, Stack } from '@mui/material';
import type { ReactElement } from 'react';

const statusProps = { role: 'status', 'aria-label': 'Carregando' };
const TITLE_WIDTHS = ['62%', '48%', '70%', '54%', '66%', '44%'];

/** Stands for the header and rows of a table. */
export function TableSkeleton(): ReactElement {
  return (
    <Box {...statusProps}>
      <Box height={43} bgcolor="tokens.surface" />
      {TITLE_WIDTHS.map(width => (
        <Box
          key={width}
          display="grid"
          gridTemplateColumns="3fr 1fr 1fr 80px"
          alignItems="center"
          gap={4}
          px={2}
          py={1}
          borderTop={1}
          borderColor="divider"
        >
          <div>
            <Skeleton width={width} />
            <Skeleton width="30%" height={16} />
          </div>
          <Skeleton width="70%" />
          <Skeleton width="70%" />
          <Skeleton variant="rounded" height={24} />
        </Box>
      ))}
    </Box>
  );
}

/** Stands for `count` labelled inputs or values. */
export function FieldsSkeleton({
  count = 6,
}: {
  count?: number;
}): ReactElement {
  return (
    <Box
      {...statusProps}
      display="grid"
      gap={2}
      gridTemplateColumns="repeat(auto-fit, minmax(max(160px, 30%), 1fr))"
    >
      {Array.from({ length: count }, (_, index) => (
        <div key={index}>
          <Skeleton width="40%" />
          <Skeleton variant="rounded" height={36} sx={{ mt: 0.5 }} />
        </div>
      ))}
    </Box>
  );
}

/** Stands for the `SectionCard`s of a form or record. */
export function SectionsSkeleton(): ReactElement {
  return (
    <Stack gap={2}>
      {[6, 3].map(count => (
        <Card key={count} sx={{ p: 3 }}>
          <Skeleton width={180} height={28} sx={{ mb: 1.5 }} />
          <FieldsSkeleton count={count} />
        </Card>
      ))}
    </Stack>
  );
}

/** Stands for a page whose title is not known yet. */
export function PageSkeleton(): ReactElement {
  return (
    <>
      <Box mb={3}>
        <Skeleton width="min(320px, 70%)" height={36} />
        <Skeleton width="min(200px, 50%)" />
      </Box>
      <SectionsSkeleton />
    </>
  );
}
