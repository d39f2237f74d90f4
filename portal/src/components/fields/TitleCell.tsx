import { Box, Stack, Typography } from '@mui/material';
import type { MouseEvent, ReactElement, ReactNode } from 'react';
import { Link } from 'react-admin';
import { SCROLL_TO_TOP } from '../../utils/paths';

interface TitleCellProps {
  title: string;
  caption?: ReactNode;
  /** The row's destination. `rowClick` alone cannot be reached by keyboard. */
  to?: string;
  /** An avatar or thumbnail. */
  leading?: ReactNode;
}

/** The cell that identifies a table row. */
export function TitleCell({
  title,
  caption,
  to,
  leading,
}: TitleCellProps): ReactElement {
  return (
    <Stack direction="row" alignItems="center" gap={1.5}>
      {leading}
      <Box minWidth={{ xs: 120, lg: 160 }}>
        <Typography variant="body2" fontWeight={600}>
          {to ? (
            <Link
              to={to}
              state={SCROLL_TO_TOP}
              color="inherit"
              underline="hover"
              onClick={(event: MouseEvent) => event.stopPropagation()}
            >
              {title}
            </Link>
          ) : (
            title
          )}
        </Typography>
        <Typography variant="caption" component="div" color="textSecondary">
          {caption}
        </Typography>
      </Box>
    </Stack>
  );
}
