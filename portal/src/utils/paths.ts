/** Returns the route of a section's list with `filter` applied. */
export function getFilteredListPath(
  resource: string,
  filter: Record<string, unknown>,
): string {
  return `/${resource}?filter=${encodeURIComponent(JSON.stringify(filter))}`;
}
