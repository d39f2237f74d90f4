import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useNotify, useRefresh, type RaRecord } from 'react-admin';
import { getFormErrors } from '../../api/api-error';
import { QueryView } from '../feedback/QueryView';
import { PageForm } from './PageForm';

interface SettingsFormProps<Values> {
  /** The cache key of the document. */
  name: string;
  load: () => Promise<Values>;
  save: (values: Values) => Promise<unknown>;
  children: ReactNode;
}

/** A form for a single document that has no id, such as a department's settings. */
export function SettingsForm<Values extends object>({
  name,
  load,
  save,
  children,
}: SettingsFormProps<Values>): ReactElement {
  const query = useQuery({ queryKey: ['settings', name], queryFn: load });
  const notify = useNotify();
  const refresh = useRefresh();
  const update = useMutation({
    mutationFn: (values: object) => save(values as Values),
    onError: error => notify(error.message, { type: 'error' }),
    onSuccess: () => {
      notify('ra.notification.updated');
      refresh();
    },
  });

  return (
    <QueryView query={query}>
      {values => (
        <PageForm
          // An input whose value becomes undefined shows its initial value again, unless it remounts.
          key={JSON.stringify(values)}
          record={values as RaRecord}
          onSubmit={(changes: object) =>
            update.mutateAsync(changes).then(() => undefined, getFormErrors)
          }
        >
          {children}
        </PageForm>
      )}
    </QueryView>
  );
}
