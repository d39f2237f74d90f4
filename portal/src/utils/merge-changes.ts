export type RecordValues = Record<string, unknown>;

/** Three versions of a record that is being edited. */
interface RecordVersions {
  /** What the form opened with. */
  original: RecordValues;
  /** What the form holds now. */
  edited: RecordValues;
  /** What the server holds now. */
  latest: RecordValues;
}

function isRecord(value: unknown): value is RecordValues {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the paths at or below `path` whose values differ. Forms mix null, undefined and "". */
export function findChangedPaths(
  path: string,
  before: unknown,
  after: unknown,
): string[] {
  if (!isRecord(before) && !isRecord(after)) {
    const isEqual =
      JSON.stringify(before ?? '') === JSON.stringify(after ?? '');
    return isEqual ? [] : [path];
  }
  const beforeParts = isRecord(before) ? before : {};
  const afterParts = isRecord(after) ? after : {};
  return Object.keys({ ...beforeParts, ...afterParts }).flatMap(key =>
    findChangedPaths(`${path}.${key}`, beforeParts[key], afterParts[key]),
  );
}

function findChangedFields(
  before: RecordValues,
  after: RecordValues,
): string[] {
  return Object.keys({ ...before, ...after }).filter(
    name => findChangedPaths(name, before[name], after[name]).length > 0,
  );
}

export function pickFields(
  values: RecordValues,
  names: string[],
): RecordValues {
  return Object.fromEntries(names.map(name => [name, values[name] ?? null]));
}

/**
 * Returns the fields that both sides changed to different values.
 * A nested value is one field, because halves of two addresses are no address.
 */
export function findConflictingFields({
  original,
  edited,
  latest,
}: RecordVersions): string[] {
  const changedByOthers = findChangedFields(original, latest);
  const differing = findChangedFields(edited, latest);
  return findChangedFields(original, edited).filter(
    name => changedByOthers.includes(name) && differing.includes(name),
  );
}

/** Returns `latest` with the fields that the form changed. */
export function mergeChanges({
  original,
  edited,
  latest,
}: RecordVersions): RecordValues {
  const changes = findChangedFields(original, edited).map(name => [
    name,
    edited[name],
  ]);
  return { ...latest, ...Object.fromEntries(changes) };
}
