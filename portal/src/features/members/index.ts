import { Users } from 'lucide-react';
import type { Feature } from '../feature';
import { MemberCreate, MemberEdit } from './MemberForm';
import { MemberList } from './MemberList';
import { MemberRecord } from './MemberRecord';
import {
  ActiveMembersTile,
  ExpiredCardsTile,
  ExpiringCardsTile,
} from './MemberTiles';

export const membersFeature: Feature = {
  sections: [
    {
      name: 'members',
      roles: ['front_desk', 'treasury'],
      menu: { department: 'frontDesk', label: 'Sócios', icon: Users },
      list: MemberList,
      show: MemberRecord,
      create: MemberCreate,
      edit: MemberEdit,
    },
  ],
  dashboardTiles: [
    {
      name: 'active-members',
      roles: ['front_desk', 'treasury'],
      component: ActiveMembersTile,
    },
    {
      name: 'expired-cards',
      roles: ['front_desk'],
      component: ExpiredCardsTile,
    },
    {
      name: 'expiring-cards',
      roles: ['front_desk'],
      component: ExpiringCardsTile,
    },
  ],
};
