import type { ErrorTexts } from '../../api/error-texts';

export const errorTexts: ErrorTexts = {
  news_not_published: 'Esta notícia não está publicada. Publique-a primeiro.',
};
