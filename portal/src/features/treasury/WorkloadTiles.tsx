import { Barcode, FileUp, SearchCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { DashboardTile } from '../../components/pages/DashboardTile';
import { formatCount } from '../../utils/formats';
import { countUnsentSlips, useWorkload } from './use-workload';

export function WorkloadTiles(): ReactElement {
  const { data, isError } = useWorkload();

  function formatValue(count: number | undefined): string | undefined {
    if (count !== undefined) {
      return formatCount(count);
    }
    return isError ? '—' : undefined;
  }

  return (
    <>
      <DashboardTile
        label="Pagamentos a conferir"
        icon={SearchCheck}
        tone="warning"
        to="/payments"
        value={formatValue(data?.reviewPaymentCount)}
      />
      <DashboardTile
        label="Boletos e baixas a enviar"
        icon={FileUp}
        tone="info"
        to="/remittances"
        value={formatValue(data && countUnsentSlips(data))}
      />
      <DashboardTile
        label="Boletos rejeitados"
        icon={Barcode}
        tone="danger"
        to="/slips"
        value={formatValue(data?.rejectedSlipCount)}
      />
    </>
  );
}
