import type { Schemas } from '../../api/client';

export const AUDIENCE_LABELS: Record<Schemas['NoticeAudience'], string> = {
  everyone: 'Todos',
  members: 'Só os sócios',
};
