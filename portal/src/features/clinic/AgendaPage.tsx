import { Alert, Card } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { CalendarDays, CalendarPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { api, unwrapData } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { PrintButton } from '../../components/actions/PrintButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FailedQueriesAlert } from '../../components/feedback/FailedQueriesAlert';
import { QueryView } from '../../components/feedback/QueryView';
import { TableSkeleton } from '../../components/feedback/skeletons';
import { PageHeader } from '../../components/pages/PageHeader';
import { toUnionTime } from '../../utils/dates';
import { AgendaToolbar } from './AgendaToolbar';
import { BlockScheduleButton } from './BlockScheduleButton';
import { DayAgenda } from './DayAgenda';
import { ALL_PROFESSIONALS, useAgendaFilter } from './use-agenda-filter';
import { useIsUserIdle } from './use-is-user-idle';

// Members book from the app while the reception has this page open.
const REFRESH_INTERVAL_MS = 30_000;

export function AgendaPage(): ReactElement {
  const [filter, setFilter] = useAgendaFilter();
  const { day, professionalId } = filter;
  const isUserIdle = useIsUserIdle();
  const query = useQuery({
    queryKey: ['agenda', day],
    queryFn: () =>
      unwrapData(api.GET('/staff/agenda', { params: { query: { day } } })),
    select: ({ items }) =>
      items.filter(slot =>
        [ALL_PROFESSIONALS, slot.professionalId].includes(professionalId),
      ),
    refetchInterval: REFRESH_INTERVAL_MS,
    // Each request renews the session, which must expire at an unattended desk.
    enabled: !isUserIdle,
  });

  return (
    <>
      <PageHeader
        title="Agenda"
        description={toUnionTime(day).format('dddd, D [de] MMMM [de] YYYY')}
        actions={
          <>
            {Boolean(query.data?.length) && <PrintButton />}
            <BlockScheduleButton
              day={day}
              professionalId={
                professionalId === ALL_PROFESSIONALS
                  ? undefined
                  : professionalId
              }
            />
            <LinkButton
              to="/slots"
              label="Abrir horários"
              icon={CalendarPlus}
              variant="contained"
            />
          </>
        }
      />
      <AgendaToolbar filter={filter} onChange={setFilter} />
      {query.data && <FailedQueriesAlert />}
      {isUserIdle && (
        <Alert severity="info" sx={{ mb: 2 }}>
          Atualização pausada. Mexa o mouse para ver as novas consultas.
        </Alert>
      )}
      <QueryView
        query={query}
        skeleton={
          <Card>
            <TableSkeleton />
          </Card>
        }
      >
        {slots =>
          slots.length > 0 ? (
            <DayAgenda day={day} slots={slots} />
          ) : (
            <Card>
              <EmptyState
                icon={CalendarDays}
                title="Nenhum horário neste dia"
                description='Escolha outro dia ou use "Abrir horários".'
              />
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
