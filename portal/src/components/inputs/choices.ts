/** Converts labels or status chips, keyed by value, to a `SelectInput`'s choices. */
export function createChoices(
  labels: Record<string, string | { label: string }>,
): { id: string; name: string }[] {
  return Object.entries(labels).map(([id, entry]) => ({
    id,
    name: typeof entry === 'string' ? entry : entry.label,
  }));
}
