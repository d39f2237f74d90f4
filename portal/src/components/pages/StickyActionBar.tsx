import { Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

/** A form's buttons, which stay visible while the page scrolls. */
export function StickyActionBar({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Stack
      direction="row"
      flexWrap="wrap"
      gap={1}
      py={1.5}
      position="sticky"
      bottom={0}
      zIndex={2}
      bgcolor="background.default"
      borderTop={1}
      borderColor="divider"
    >
      {children}
    </Stack>
  );
}
