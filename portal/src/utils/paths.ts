/** The query string that each list last showed, by pathname. */
const lastSearches = new Map<string, string>();

/** Returns the route of a section's list with `filter` applied. */
export function getFilteredListPath(
  resource: string,
  filter: Record<string, unknown>,
): string {
  return `/${resource}?filter=${encodeURIComponent(JSON.stringify(filter))}`;
}

export function storeListSearch(pathname: string, search: string): void {
  lastSearches.set(pathname, search);
}

/** Returns `pathname` with the filters and page that its list last showed. */
export function getReturnPath(pathname: string): string {
  return pathname + (lastSearches.get(pathname) ?? '');
}

/** The `state` of a link whose page opens at its top, as react-admin's own links do. */
export const SCROLL_TO_TOP = { _scrollToTop: true };
