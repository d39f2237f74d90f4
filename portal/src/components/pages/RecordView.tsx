import { ArrowLeft } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import {
  RecordContextProvider,
  useGetOne,
  useParams,
  useResourceContext,
  type RaRecord,
} from 'react-admin';
import { getReturnPath } from '../../utils/paths';
import { LinkButton } from '../actions/LinkButton';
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
  const resource = useResourceContext()!;
  const query = useGetOne<Item>(resource, { id: id! });
  return (
    <RecordContextProvider value={query.data}>
      {query.isLoadingError && (
        <LinkButton
          to={getReturnPath(`/${resource}`)}
          label="Voltar para a lista"
          icon={ArrowLeft}
        />
      )}
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {children}
      </QueryView>
    </RecordContextProvider>
  );
}
