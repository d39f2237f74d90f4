import { Box } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface FieldRowProps {
  /** A `grid-template-columns` value. The default is equal widths. */
  columns?: string;
  children: ReactNode;
}

/** Inputs side by side, stacked on a narrow window. */
export function FieldRow({
  columns = 'repeat(auto-fit, minmax(120px, 1fr))',
  children,
}: FieldRowProps): ReactElement {
  return (
    <Box
      display="grid"
      columnGap={2}
      gridTemplateColumns={{ xs: '1fr', sm: columns }}
      sx={{ '& > *': { minWidth: '0 !important' } }}
    >
      {children}
    </Box>
  );
}
