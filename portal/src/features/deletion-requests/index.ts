import { UserRoundX } from 'lucide-react';

import type { Feature } from '../feature';
import { DeletionQueue, PendingDeletionsTile } from './DeletionQueue';

export const deletionRequestsFeature: Feature = {
  sections: [
    {
      name: 'deletion-requests',
      roles: ['front_desk'],
      menu: {
        department: 'frontDesk',
        label: 'Exclusões de conta',
        icon: UserRoundX,
      },
      list: DeletionQueue,
    },
  ],
  dashboardTiles: [
    {
      name: 'pending-deletions',
      roles: ['front_desk'],
      component: PendingDeletionsTile,
    },
  ],
};
