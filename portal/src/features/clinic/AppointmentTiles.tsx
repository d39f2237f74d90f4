import { CalendarClock, CalendarDays } from 'lucide-react';
import type { ReactElement } from 'react';
import { ListCountTile } from '../../components/pages/DashboardTile';
import { addDays, getUnionToday } from '../../utils/dates';

export function AppointmentTiles(): ReactElement {
  const today = getUnionToday();
  return (
    <>
      <ListCountTile
        label="Consultas para hoje"
        icon={CalendarDays}
        tone="info"
        resource="appointments"
        filter={{ day: today, status: 'scheduled' }}
      />
      <ListCountTile
        label="Consultas para amanhã"
        icon={CalendarClock}
        tone="info"
        resource="appointments"
        filter={{ day: addDays(today, 1), status: 'scheduled' }}
      />
    </>
  );
}
