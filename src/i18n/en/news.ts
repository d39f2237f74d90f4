import type { news as portugueseNews } from '../pt-BR/news';

export const news: typeof portugueseNews = {
  latest: 'Latest news',
  seeAll: 'See all',
  allCategories: 'All',
  search: 'Search news',
  today: 'today',
  yesterday: 'yesterday',
  shortDatePattern: 'D MMM',
  shortDateWithYearPattern: 'D MMM YYYY',
  longDatePattern: 'D MMMM YYYY',
  gallery: 'Photos',
  photoPosition: 'Photo {{number}} of {{photoCount}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  emptyTitle: 'No news yet',
  emptyMessage: "The union's news will appear here.",
};
