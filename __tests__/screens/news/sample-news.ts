import type { NewsItem, Span } from '../../../src/services/api';

export function buildSpan(text: string, marks: Partial<Span> = {}): Span {
  return { text, bold: false, italic: false, href: null, ...marks };
}

export function buildArticle(
  id: string,
  fields: Partial<NewsItem> = {},
): NewsItem {
  return {
    id,
    categoryId: 'club',
    category: 'Clube',
    title: `Notícia ${id}`,
    summary: null,
    thumbnailUrl: null,
    coverUrl: null,
    publishedAt: '2027-01-10T08:00:00-03:00',
    body: [{ type: 'paragraph', spans: [buildSpan(`Texto ${id}`)] }],
    galleryUrls: [],
    galleryThumbnailUrls: [],
    ...fields,
  };
}

export function buildFeed(items: NewsItem[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
