import { api, unwrapData, type Schemas } from '../../api/client';
import { mergeChanges } from '../../utils/merge-changes';

type Dependent = Schemas['DependentDetail'];
type DependentInput = Schemas['DependentInput'];

export async function fetchDependents(memberId: string): Promise<Dependent[]> {
  const { items } = await unwrapData(
    api.GET('/staff/members/{member_id}/dependents', {
      params: { path: { member_id: memberId } },
    }),
  );
  return items;
}

/** Saves only the fields that differ from `original`, since the member edits the same record in the app. */
export async function updateDependent(
  memberId: string,
  original: Dependent,
  edited: DependentInput,
): Promise<void> {
  const dependents = await fetchDependents(memberId);
  const latest = dependents.find(({ id }) => id === original.id) ?? original;
  const body = mergeChanges({
    original,
    edited: { ...original, ...edited },
    latest,
  }) as DependentInput;
  await api.PUT('/staff/members/{member_id}/dependents/{dependent_id}', {
    params: { path: { member_id: memberId, dependent_id: original.id } },
    body,
  });
}
