import { Barcode, FileUp, SearchCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { DashboardTile } from '../../components/pages/DashboardTile';
import { formatCount } from '../../utils/formats';
import { useWorkload } from './use-workload';

const TILES = [
  {
    label: 'Pagamentos a conferir',
    icon: SearchCheck,
    tone: 'warning',
    to: '/payments',
    countName: 'reviewPaymentCount',
  },
  {
    label: 'Boletos esperando remessa',
    icon: FileUp,
    tone: 'info',
    to: '/remittances',
    countName: 'pendingSlipCount',
  },
  {
    label: 'Boletos rejeitados',
    icon: Barcode,
    tone: 'danger',
    to: '/slips',
    countName: 'rejectedSlipCount',
  },
] as const;

export function WorkloadTiles(): ReactElement[] {
  const { data, isError } = useWorkload();

  function getValue(
    countName: keyof Schemas['TreasuryWorkload'],
  ): string | undefined {
    return isError ? '—' : data && formatCount(data[countName]);
  }

  return TILES.map(({ countName, ...tile }) => (
    <DashboardTile key={countName} {...tile} value={getValue(countName)} />
  ));
}
