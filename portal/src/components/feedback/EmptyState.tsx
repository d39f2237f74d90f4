import { Box, Stack, Typography } from '@mui/material';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { ShopIllustration } from './ShopIllustration';
import type { Tone } from './tones';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Stack alignItems="center" textAlign="center" px={2} py={6}>
      <ShopIllustration icon={icon} tone={tone} />
      <Typography variant="h3" component="h2" mt={2.5}>
        {title}
      </Typography>
      <Typography
        color="textSecondary"
        maxWidth={480}
        mt={0.5}
        sx={{ textWrap: 'balance' }}
      >
        {description}
      </Typography>
      {action && <Box mt={2.5}>{action}</Box>}
    </Stack>
  );
}
