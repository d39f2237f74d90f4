import { Megaphone } from 'lucide-react';

import type { Feature } from '../feature';
import { NoticeList } from './NoticeList';

export const noticesFeature: Feature = {
  sections: [
    {
      name: 'notices',
      roles: ['communications'],
      menu: { department: 'communications', label: 'Avisos', icon: Megaphone },
      list: NoticeList,
    },
  ],
};
