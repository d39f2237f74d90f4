import { Box, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface DetailListProps {
  /** Values by label. An empty value shows as a dash. */
  details: Record<string, ReactNode>;
}

export function DetailList({ details }: DetailListProps): ReactElement {
  return (
    <Box
      component="dl"
      m={0}
      display="grid"
      gap={2}
      gridTemplateColumns="repeat(auto-fit, minmax(170px, 1fr))"
    >
      {Object.entries(details).map(([label, value]) => (
        <div key={label}>
          <Typography component="dt" variant="caption" color="textSecondary">
            {label}
          </Typography>
          <Typography
            component="dd"
            fontWeight={600}
            sx={{ overflowWrap: 'anywhere' }}
          >
            {value === 0 ? 0 : value || '—'}
          </Typography>
        </div>
      ))}
    </Box>
  );
}
