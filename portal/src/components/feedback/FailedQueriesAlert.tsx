import { Alert, Button } from '@mui/material';
import { useIsFetching } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { findFailedQuery, refetchFailedQueries } from '../../api/query-client';

/** Reports a failed query of a page that stays on screen with partial or older data. */
export function FailedQueriesAlert(): ReactElement | null {
  // Renders again whenever a query starts or settles.
  const isFetching = useIsFetching() > 0;
  const error = findFailedQuery()?.state.error;
  if (!error) {
    return null;
  }
  return (
    <Alert
      severity="warning"
      sx={{ mb: 2, alignItems: 'center' }}
      action={
        <Button
          color="inherit"
          size="small"
          loading={isFetching}
          onClick={refetchFailedQueries}
        >
          Tentar de novo
        </Button>
      }
    >
      <b>Não foi possível atualizar.</b> {error.message}
    </Alert>
  );
}
