import type { lists as portugueseLists } from '../pt-BR/lists';

export const lists: typeof portugueseLists = {
  closeSearch: 'Close search',
  noResultsTitle: 'Nothing found',
  noResultsMessage: 'Try another word or another category.',
  clearFilters: 'Show everything',
  nextPageFailed: 'Could not load more.',
};
