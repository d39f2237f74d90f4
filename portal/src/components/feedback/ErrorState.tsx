import { Button } from '@mui/material';
import { CloudOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={CloudOff}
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
