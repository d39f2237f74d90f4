import { Skeleton, Stack } from '@mui/material';
import type { ReactElement } from 'react';

const ROW_COUNT = 6;

export function LoadingSkeleton(): ReactElement {
  return (
    <Stack role="status" aria-label="Carregando" gap={1.5} p={2}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Skeleton key={index} variant="rounded" height={40} />
      ))}
    </Stack>
  );
}
