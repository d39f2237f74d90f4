import { Alert, Box, Card, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { CalendarDays, CalendarPlus } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useLocation } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { PrintButton } from '../../components/actions/PrintButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { TableSkeleton } from '../../components/feedback/skeletons';
import { PageHeader } from '../../components/pages/PageHeader';
import { PrintSheet } from '../../components/pages/PrintSheet';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate, getUnionToday, toUnionTime } from '../../utils/dates';
import { AgendaSlotRow } from './AgendaSlotRow';
import { AgendaToolbar, ALL_PROFESSIONALS } from './AgendaToolbar';
import { AppointmentTable } from './AppointmentTable';
import { BlockScheduleButton } from './BlockScheduleButton';
import { useProfessionals } from './catalog';
import { useIsUserIdle } from './use-is-user-idle';

// Members book from the app while the reception has this page open.
const REFRESH_INTERVAL_MS = 30_000;

interface DayAgendaProps {
  day: string;
  slots: Schemas['AgendaSlot'][];
}

function DayAgenda({ day, slots }: DayAgendaProps): ReactElement {
  const schedules = useProfessionals()
    .map(professional => ({
      professional,
      ownSlots: slots.filter(slot => slot.professionalId === professional.id),
    }))
    .filter(({ ownSlots }) => ownSlots.length > 0);

  return (
    <Stack gap={2}>
      {schedules.map(
        ({ professional: { id, name, practiceArea }, ownSlots }) => (
          <SectionCard key={id} title={name} description={practiceArea ?? ''}>
            <Box component="ul" m={0} p={0}>
              {ownSlots.map(slot => (
                <AgendaSlotRow
                  key={slot.id}
                  slot={slot}
                  professionalName={name}
                />
              ))}
            </Box>
          </SectionCard>
        ),
      )}
      <PrintSheet title={`Agenda de ${formatDate(day)}`}>
        {schedules.map(({ professional, ownSlots }) => (
          <Box key={professional.id} mb={3} sx={{ breakInside: 'avoid' }}>
            <Typography variant="h3">{professional.name}</Typography>
            <AppointmentTable
              appointments={ownSlots
                .flatMap(slot => slot.appointments)
                .filter(({ status }) => status !== 'cancelled')}
            />
          </Box>
        ))}
      </PrintSheet>
    </Stack>
  );
}

export function AgendaPage(): ReactElement {
  const linkedDay = new URLSearchParams(useLocation().search).get('day');
  const [filter, setFilter] = useState({
    day: linkedDay ?? getUnionToday(),
    professionalId: ALL_PROFESSIONALS,
  });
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
            <BlockScheduleButton day={day} />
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
