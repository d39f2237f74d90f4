import {
  ChartColumn,
  FileDown,
  FileUp,
  HandCoins,
  Landmark,
  ReceiptText,
} from 'lucide-react';
import type { StaffRole } from '../../auth/roles';
import type { Feature } from '../feature';
import { FeeList, MemberFees } from './FeeLists';
import { FeeRecord } from './FeeRecord';
import { MemberStatement } from './MemberStatement';
import { PaymentList } from './PaymentList';
import { RemittanceList } from './RemittanceList';
import { ReturnImportList } from './ReturnImportList';
import { RejectedSlipList } from './RejectedSlipList';
import { TreasuryOverviewPage } from './TreasuryOverviewPage';
import { TreasurySettingsPage } from './TreasurySettingsPage';
import { WorkloadTiles } from './WorkloadTiles';

const department = 'treasury';
const roles: StaffRole[] = ['treasury'];

export const treasuryFeature: Feature = {
  sections: [
    {
      name: 'treasury',
      roles,
      menu: { department, label: 'Resumo financeiro', icon: ChartColumn },
      list: TreasuryOverviewPage,
    },
    {
      name: 'fees',
      roles,
      menu: { department, label: 'Mensalidades', icon: ReceiptText },
      list: FeeList,
      show: FeeRecord,
    },
    {
      name: 'remittances',
      roles,
      menu: { department, label: 'Remessas', icon: FileUp },
      list: RemittanceList,
    },
    {
      name: 'return-imports',
      roles,
      menu: { department, label: 'Retornos', icon: FileDown },
      list: ReturnImportList,
    },
    {
      name: 'slips',
      parentName: 'return-imports',
      roles,
      list: RejectedSlipList,
    },
    {
      name: 'payments',
      roles,
      menu: { department, label: 'Pagamentos', icon: HandCoins },
      list: PaymentList,
    },
    {
      name: 'treasury-settings',
      roles,
      menu: { department, label: 'Dados de cobrança', icon: Landmark },
      list: TreasurySettingsPage,
    },
  ],
  dashboardTiles: [
    { name: 'treasury-workload', roles, component: WorkloadTiles },
  ],
  memberTabs: [
    { path: 'fees', label: 'Mensalidades', roles, component: MemberFees },
    { path: 'statement', label: 'Extrato', roles, component: MemberStatement },
  ],
};
