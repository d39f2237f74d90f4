import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { StatusChip } from '../../components/feedback/StatusChip';
import { formatDate, getUnionToday } from '../../utils/dates';

export function CardExpiry({
  cardExpiry,
}: {
  cardExpiry: string;
}): ReactElement {
  return (
    <Stack component="span" direction="row" alignItems="center" gap={1}>
      {formatDate(cardExpiry)}
      {cardExpiry < getUnionToday() && (
        <StatusChip label="Vencida" tone="danger" />
      )}
    </Stack>
  );
}
