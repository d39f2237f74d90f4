import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { SectionsSkeleton } from './skeletons';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null | undefined;
  };
  /** The loading state, in the shape of the content. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states, then `children` with its data. */
export function QueryView<Data>({
  query,
  skeleton = <SectionsSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? <ErrorState error={query.error} /> : skeleton;
}
