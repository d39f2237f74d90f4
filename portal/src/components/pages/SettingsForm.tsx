import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useNotify } from 'react-admin';
import { hasNoData } from '../../api/query-client';
import type { RecordValues } from '../../utils/merge-changes';
import { QueryView } from '../feedback/QueryView';
import { EditForm } from './EditForm';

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
  const query = useQuery({
    queryKey: ['settings', name],
    queryFn: load,
    refetchOnReconnect: hasNoData,
  });
  const notify = useNotify();

  async function saveDocument(values: RecordValues): Promise<void> {
    await save(values as Values);
    notify('ra.notification.updated');
  }

  return (
    <QueryView query={query}>
      {values => (
        <EditForm
          // An input whose value becomes undefined shows its initial value again, unless it remounts.
          key={JSON.stringify(values)}
          record={values as RecordValues}
          load={load}
          save={saveDocument}
        >
          {children}
        </EditForm>
      )}
    </QueryView>
  );
}
