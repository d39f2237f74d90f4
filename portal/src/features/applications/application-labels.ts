import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/feedback/StatusChip';

export const APPLICATION_CHIPS: Record<
  Schemas['ApplicationStatus'],
  StatusChipProps
> = {
  pending: { label: 'Pendente', tone: 'warning' },
  approved: { label: 'Aprovado', tone: 'success' },
  rejected: { label: 'Recusado', tone: 'danger' },
};
