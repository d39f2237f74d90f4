import { Button, Card } from '@mui/material';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Pagination, useListContext } from 'react-admin';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { TableSkeleton } from '../feedback/skeletons';
import { ListFilters } from './ListFilters';

export const PAGE_SIZES = [25, 50, 100] as const;

export interface ListContentProps {
  /** Inputs whose `source` is a query parameter of the list. */
  filters?: ReactNode;
  empty: EmptyStateProps;
  children: ReactNode;
}

function ListRows({ empty, children }: ListContentProps): ReactNode {
  const { error, isPending, total, filterValues, setFilters } =
    useListContext();
  if (error) {
    return <ErrorState error={error} />;
  }
  if (isPending) {
    return <TableSkeleton />;
  }
  if (total !== 0) {
    return children;
  }
  if (Object.keys(filterValues).length === 0) {
    return <EmptyState {...empty} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title="Nada encontrado"
      description="Nenhum resultado com a busca e os filtros escolhidos."
      action={
        <Button variant="outlined" onClick={() => setFilters({})}>
          Limpar filtros
        </Button>
      }
    />
  );
}

/** The filters, states, rows and pagination of the enclosing `ListBase`. */
export function ListContent({
  filters,
  empty,
  children,
}: ListContentProps): ReactElement {
  const { error, total = 0, page } = useListContext();
  const isPaginated = !error && (total > PAGE_SIZES[0] || page > 1);
  return (
    <>
      {filters && <ListFilters>{filters}</ListFilters>}
      <Card>
        <ListRows empty={empty}>{children}</ListRows>
      </Card>
      {isPaginated && <Pagination rowsPerPageOptions={[...PAGE_SIZES]} />}
    </>
  );
}
