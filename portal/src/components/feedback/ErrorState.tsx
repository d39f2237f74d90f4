import { Button } from '@mui/material';
import { CloudOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { refetchFailedQueries } from '../../api/query-client';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: Error;
  /** Defaults to refetching every failed query of the page. */
  onRetry?: () => void;
}

export function ErrorState({
  error,
  onRetry = refetchFailedQueries,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="Não foi possível carregar"
      description={error.message}
      action={
        <Button variant="contained" onClick={() => onRetry()}>
          Tentar de novo
        </Button>
      }
    />
  );
}
