import { CalendarDays } from 'lucide-react';
import type { ReactElement } from 'react';
import { ListCountTile } from '../../components/pages/DashboardTile';
import { getUnionToday } from '../../utils/dates';

export function TodayAppointmentsTile(): ReactElement {
  return (
    <ListCountTile
      label="Consultas para hoje"
      icon={CalendarDays}
      tone="info"
      resource="appointments"
      filter={{ day: getUnionToday(), status: 'scheduled' }}
    />
  );
}
