import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';

export function Wordmark(): ReactElement {
  return (
    <Stack direction="row" alignItems="center" gap={1.25}>
      <img
        src={`${import.meta.env.BASE_URL}logo.svg`}
        alt=""
        width={40}
        height={40}
      />
      <Typography variant="h2" component="span">
        Balcão
      </Typography>
    </Stack>
  );
}
