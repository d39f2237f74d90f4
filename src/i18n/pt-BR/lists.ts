export const lists = {
  closeSearch: 'Fechar a busca',
  noResultsTitle: 'Não achamos nada',
  noResultsMessage: 'Tente outra palavra ou outra categoria.',
  clearFilters: 'Mostrar tudo',
  nextPageFailed: 'Não deu para carregar mais.',
};
