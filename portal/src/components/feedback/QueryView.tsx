import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingSkeleton } from './LoadingSkeleton';

interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null | undefined;
    refetch: () => void;
  };
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading and error states, then `children` with its data. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingSkeleton />
  );
}
