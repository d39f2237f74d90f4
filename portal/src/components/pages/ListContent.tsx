import { Button, Card, Stack } from '@mui/material';
import { SearchX } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { FilterLiveForm, Pagination, useListContext } from 'react-admin';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingSkeleton } from '../feedback/LoadingSkeleton';

export interface ListContentProps {
  /** Inputs whose `source` is a query parameter of the list. */
  filters?: ReactNode;
  empty: EmptyStateProps;
  children: ReactNode;
}

function ListRows({ empty, children }: ListContentProps): ReactNode {
  const { error, isPending, total, filterValues, setFilters, refetch } =
    useListContext();
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (isPending) {
    return <LoadingSkeleton />;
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
  const { error } = useListContext();
  return (
    <>
      {filters && (
        <FilterLiveForm debounce={250}>
          <Stack
            role="search"
            direction="row"
            alignItems="flex-end"
            flexWrap="wrap"
            gap={1.5}
            mb={2}
            sx={{
              '& > *': { flex: { xs: '1 1 160px', sm: '0 1 200px' } },
              '& > .search-filter': { flex: '1 1 280px' },
              '& .MuiFormHelperText-root': { display: 'none' },
            }}
          >
            {filters}
          </Stack>
        </FilterLiveForm>
      )}
      <Card>
        <ListRows empty={empty}>{children}</ListRows>
      </Card>
      {!error && <Pagination rowsPerPageOptions={[25, 50, 100]} />}
    </>
  );
}
