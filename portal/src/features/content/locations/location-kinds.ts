import type { Schemas } from '../../../api/client';

export const LOCATION_KIND_LABELS: Record<Schemas['LocationKind'], string> = {
  headquarters: 'Sede',
  branch: 'Subsede',
  leisure: 'Lazer',
};
