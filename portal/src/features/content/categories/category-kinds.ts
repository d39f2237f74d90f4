import type { Schemas } from '../../../api/client';

export const CATEGORY_KIND_LABELS: Record<Schemas['CategoryKind'], string> = {
  news: 'Notícias',
  benefit: 'Benefícios',
};
