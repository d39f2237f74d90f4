import { Box, IconButton, Stack, Typography } from '@mui/material';
import { ArrowLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { LinkBase } from 'react-admin';
import { getReturnPath } from '../../utils/paths';

export interface PageHeaderProps {
  title: string;
  description?: ReactNode;
  /** The path that the back arrow opens. */
  backTo?: string;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  description,
  backTo,
  actions,
}: PageHeaderProps): ReactElement {
  return (
    <Stack direction="row" alignItems="center" flexWrap="wrap" gap={2} mb={3}>
      <title>{`${title} · Balcão`}</title>
      {backTo && (
        <IconButton
          component={LinkBase}
          to={getReturnPath(backTo)}
          aria-label="Voltar"
          size="large"
          sx={{ bgcolor: 'tokens.surface' }}
        >
          <ArrowLeft />
        </IconButton>
      )}
      <Box flex="1 1 240px" minWidth={0} sx={{ overflowWrap: 'anywhere' }}>
        <Typography variant="h1">{title}</Typography>
        {description && (
          <Typography component="div" color="textSecondary" mt={0.25}>
            {description}
          </Typography>
        )}
      </Box>
      {actions && (
        <Stack direction="row" flexWrap="wrap" gap={1}>
          {actions}
        </Stack>
      )}
    </Stack>
  );
}
