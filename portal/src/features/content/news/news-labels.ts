import type { Schemas } from '../../../api/client';
import type { StatusChipProps } from '../../../components/feedback/StatusChip';

export const NEWS_CHIPS: Record<Schemas['NewsStatus'], StatusChipProps> = {
  draft: { label: 'Rascunho', tone: 'warning' },
  scheduled: { label: 'Agendada', tone: 'info' },
  published: { label: 'Publicada', tone: 'success' },
};
