import { FileText } from 'lucide-react';

import type { Feature } from '../feature';
import {
  DeclarationQueue,
  MemberDeclarations,
  WaitingDeclarationsTile,
} from './DeclarationLists';
import { DeclarationRecord } from './DeclarationRecord';
import {
  DeclarationTypeCreate,
  DeclarationTypeEdit,
} from './DeclarationTypeForm';
import { DeclarationTypeList } from './DeclarationTypeList';

export const declarationsFeature: Feature = {
  sections: [
    {
      name: 'declarations',
      roles: ['front_desk'],
      menu: { department: 'frontDesk', label: 'Declarações', icon: FileText },
      list: DeclarationQueue,
      show: DeclarationRecord,
    },
    {
      name: 'declaration-types',
      parentName: 'declarations',
      roles: ['front_desk'],
      list: DeclarationTypeList,
      create: DeclarationTypeCreate,
      edit: DeclarationTypeEdit,
    },
  ],
  dashboardTiles: [
    {
      name: 'waiting-declarations',
      roles: ['front_desk'],
      component: WaitingDeclarationsTile,
    },
  ],
  memberTabs: [
    {
      path: 'declarations',
      label: 'Declarações',
      roles: ['front_desk'],
      component: MemberDeclarations,
    },
  ],
};
