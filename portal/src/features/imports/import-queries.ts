import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api, unwrapData, type Schemas } from '../../api/client';
import { getPollInterval } from '../../api/jobs';
import { queryClient } from '../../api/query-client';

export type ImportKind = Schemas['ImportKindDetail'];
export type FileImport = Schemas['ImportDetail'];

export function useImportKinds(): UseQueryResult<ImportKind[]> {
  return useQuery({
    queryKey: ['import-kinds'],
    queryFn: async () =>
      (await unwrapData(api.GET('/staff/import-kinds'))).items,
  });
}

/** Reads an import, and polls it while its current step is running. */
export function useFileImport(importId: string): UseQueryResult<FileImport> {
  return useQuery({
    queryKey: ['imports', importId],
    queryFn: () =>
      unwrapData(
        api.GET('/staff/imports/{import_id}', {
          params: { path: { import_id: importId } },
        }),
      ),
    refetchInterval: query => getPollInterval(query.state.data?.job),
  });
}

/** Shows the step that a request has just started. */
export function cacheFileImport(fileImport: FileImport): void {
  queryClient.setQueryData(['imports', fileImport.id], fileImport);
}

export function isCommitted({ step, job }: Schemas['ImportListItem']): boolean {
  return step === 'commit' && job.status === 'succeeded';
}

export function getUploadPath(kindName: string): string {
  return `/imports/create?kind=${kindName}`;
}

export function getWizardPath(importId: string): string {
  return `/imports/${importId}/show`;
}
