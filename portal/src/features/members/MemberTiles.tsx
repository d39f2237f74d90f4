import { CalendarClock, IdCard, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { ListCountTile } from '../../components/pages/DashboardTile';

export function ActiveMembersTile(): ReactElement {
  return (
    <ListCountTile
      label="Sócios ativos"
      icon={Users}
      resource="members"
      filter={{ status: 'active' }}
    />
  );
}

export function ExpiredCardsTile(): ReactElement {
  return (
    <ListCountTile
      label="Carteirinhas vencidas"
      icon={IdCard}
      tone="danger"
      resource="members"
      filter={{ status: 'active', cardState: 'expired' }}
    />
  );
}

export function ExpiringCardsTile(): ReactElement {
  return (
    <ListCountTile
      label="Carteirinhas a vencer"
      icon={CalendarClock}
      tone="warning"
      resource="members"
      filter={{ status: 'active', cardState: 'expiring' }}
    />
  );
}
