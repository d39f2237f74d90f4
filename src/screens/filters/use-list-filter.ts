import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 350;

export interface ListFilter {
  /** Empty for every category. */
  categoryId: string;
  /** The field's text; null while the field is closed. */
  searchText: string | null;
  /** The trimmed text, debounced for use in a query. */
  search: string;
  isActive: boolean;
  setCategoryId: (categoryId: string) => void;
  setSearchText: (searchText: string | null) => void;
  clearFilter: () => void;
}

export function useListFilter(): ListFilter {
  const [categoryId, setCategoryId] = useState('');
  const [searchText, setSearchText] = useState<string | null>(null);
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(searchText?.trim() ?? ''),
      searchText ? SEARCH_DEBOUNCE_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [searchText]);

  function clearFilter(): void {
    setCategoryId('');
    setSearchText(null);
  }

  const isActive = categoryId !== '' || search !== '';
  return {
    categoryId,
    searchText,
    search,
    isActive,
    setCategoryId,
    setSearchText,
    clearFilter,
  };
}
