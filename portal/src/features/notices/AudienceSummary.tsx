import { Alert, AlertTitle } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { api, unwrapData } from '../../api/client';
import { QueryView } from '../../components/feedback/QueryView';
import { FieldsSkeleton } from '../../components/feedback/skeletons';
import { formatCount, formatQuantity } from '../../utils/formats';

/** How many people the enclosing form's `audience` holds. */
export function AudienceSummary(): ReactElement {
  const includesVisitors = useWatch({ name: 'audience' }) === 'everyone';
  const query = useQuery({
    queryKey: ['notice-audience'],
    queryFn: () => unwrapData(api.GET('/staff/notices/audience')),
  });

  return (
    <QueryView query={query} skeleton={<FieldsSkeleton count={1} />}>
      {({ memberCount, reachableMemberCount, visitorCount }) => (
        <Alert severity="info" sx={{ mb: 2 }}>
          <AlertTitle>
            Vai para {formatQuantity(memberCount, 'sócio')}
            {includesVisitors &&
              ` e ${formatQuantity(visitorCount, 'visitante')}`}
          </AlertTitle>
          Sócios com notificações ativadas: {formatCount(reachableMemberCount)}.
          Os demais veem o aviso ao abrir o aplicativo.
        </Alert>
      )}
    </QueryView>
  );
}
