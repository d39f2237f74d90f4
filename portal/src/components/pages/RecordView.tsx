import type { ReactElement, ReactNode } from 'react';
import {
  RecordContextProvider,
  useGetOne,
  useParams,
  useResourceContext,
  type RaRecord,
} from 'react-admin';
import { QueryView } from '../feedback/QueryView';
import { PageSkeleton } from '../feedback/skeletons';

interface RecordViewProps<Item> {
  children: (record: Item) => ReactNode;
}

/** Loads the record that a section's `show` route names, with its loading and error states. */
export function RecordView<Item extends RaRecord<string>>({
  children,
}: RecordViewProps<Item>): ReactElement {
  const { id } = useParams();
  const query = useGetOne<Item>(useResourceContext()!, { id: id! });
  return (
    <RecordContextProvider value={query.data}>
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {children}
      </QueryView>
    </RecordContextProvider>
  );
}
