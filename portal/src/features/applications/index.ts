import { UserRoundPlus } from 'lucide-react';

import type { Feature } from '../feature';
import { AgreementEditor } from './AgreementEditor';
import { ApplicationQueue, PendingApplicationsTile } from './ApplicationQueue';
import { ApplicationRecord } from './ApplicationRecord';

export const applicationsFeature: Feature = {
  sections: [
    {
      name: 'applications',
      roles: ['front_desk'],
      menu: {
        department: 'frontDesk',
        label: 'Pedidos de filiação',
        icon: UserRoundPlus,
      },
      list: ApplicationQueue,
      show: ApplicationRecord,
    },
    {
      name: 'agreement',
      parentName: 'applications',
      roles: ['front_desk'],
      list: AgreementEditor,
    },
  ],
  dashboardTiles: [
    {
      name: 'pending-applications',
      roles: ['front_desk'],
      component: PendingApplicationsTile,
    },
  ],
};
