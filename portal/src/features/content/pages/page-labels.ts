import type { Schemas } from '../../../api/client';

export const PAGE_LABELS: Record<
  Schemas['PageSlug'],
  { title: string; caption: string }
> = {
  leadership: {
    title: 'Diretoria',
    caption: 'O texto que apresenta os dirigentes',
  },
  history: {
    title: 'História',
    caption: 'Como o sindicato nasceu e o que conquistou',
  },
  headquarters: { title: 'Sede', caption: 'O que há na sede e como chegar' },
  bylaws: { title: 'Estatuto', caption: 'Uma apresentação e o arquivo em PDF' },
  privacy: {
    title: 'Política de privacidade',
    caption: 'Sempre visível, no aplicativo e na internet',
  },
};
