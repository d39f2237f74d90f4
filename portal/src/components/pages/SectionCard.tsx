import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface SectionCardProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function SectionCard({
  title,
  description,
  actions,
  children,
}: SectionCardProps): ReactElement {
  return (
    <Card component="section" sx={{ p: 3, overflow: 'clip' }}>
      <Stack direction="row" alignItems="center" flexWrap="wrap" gap={1} mb={2}>
        <Box flex="1 1 160px">
          <Typography variant="h3" component="h2">
            {title}
          </Typography>
          {description && (
            <Typography variant="body2" color="textSecondary">
              {description}
            </Typography>
          )}
        </Box>
        {actions}
      </Stack>
      {children}
    </Card>
  );
}
