import { ScrollText, Settings, ShieldUser } from 'lucide-react';
import type { Feature } from '../feature';
import { AuditList } from './AuditList';
import { StaffAccountCreate, StaffAccountEdit } from './StaffAccountForm';
import { StaffAccountList } from './StaffAccountList';
import { UnionSettingsPage } from './UnionSettingsPage';

export const administrationFeature: Feature = {
  sections: [
    {
      name: 'accounts',
      roles: [],
      menu: { department: 'administration', label: 'Equipe', icon: ShieldUser },
      list: StaffAccountList,
      create: StaffAccountCreate,
      edit: StaffAccountEdit,
    },
    {
      name: 'audit-entries',
      roles: [],
      menu: {
        department: 'administration',
        label: 'Auditoria',
        icon: ScrollText,
      },
      list: AuditList,
    },
    {
      name: 'union',
      roles: [],
      menu: {
        department: 'administration',
        label: 'Dados do sindicato',
        icon: Settings,
      },
      list: UnionSettingsPage,
    },
  ],
};
