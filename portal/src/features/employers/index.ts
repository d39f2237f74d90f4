import { Store } from 'lucide-react';
import type { Feature } from '../feature';
import { EmployerCreate, EmployerEdit } from './EmployerForm';
import { EmployerList } from './EmployerList';

export const employersFeature: Feature = {
  sections: [
    {
      name: 'employers',
      roles: ['front_desk', 'treasury'],
      menu: { department: 'frontDesk', label: 'Empresas', icon: Store },
      list: EmployerList,
      create: EmployerCreate,
      edit: EmployerEdit,
    },
  ],
};
