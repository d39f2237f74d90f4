import { KeyRound } from 'lucide-react';
import type { Feature } from '../feature';
import { PartnerKeyList } from './PartnerKeyList';

export const partnerKeysFeature: Feature = {
  sections: [
    {
      name: 'partner-keys',
      roles: ['front_desk'],
      menu: {
        department: 'frontDesk',
        label: 'Chaves de convênio',
        icon: KeyRound,
      },
      list: PartnerKeyList,
    },
  ],
};
