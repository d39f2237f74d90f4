import { CalendarClock, FilePenLine } from 'lucide-react';
import type { ReactElement } from 'react';
import { ListCountTile } from '../../../components/pages/DashboardTile';

export function DraftNewsTile(): ReactElement {
  return (
    <ListCountTile
      resource="news"
      filter={{ status: 'draft' }}
      label="Notícias em rascunho"
      icon={FilePenLine}
      tone="warning"
    />
  );
}

export function ScheduledNewsTile(): ReactElement {
  return (
    <ListCountTile
      resource="news"
      filter={{ status: 'scheduled' }}
      label="Notícias agendadas"
      icon={CalendarClock}
      tone="info"
    />
  );
}
