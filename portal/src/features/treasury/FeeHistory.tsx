import { Box, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '../../api/client';
import { StatusChip } from '../../components/feedback/StatusChip';
import { TitleCell } from '../../components/fields/TitleCell';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';
import { CopyLineButton } from './CopyLineButton';
import { PaymentActions } from './PaymentActions';
import { PaymentStatusChip } from './PaymentStatusChip';
import { PAYMENT_SOURCE_LABELS, SLIP_CHIPS } from './treasury-labels';

interface HistoryRow {
  id: string;
  title: string;
  caption?: string | null;
  trailing: ReactNode;
}

interface HistoryCardProps {
  title: string;
  rows: HistoryRow[];
}

function HistoryCard({ title, rows }: HistoryCardProps): ReactNode {
  if (rows.length === 0) {
    return null;
  }
  return (
    <SectionCard title={title}>
      <Stack gap={1.5}>
        {rows.map(({ id, trailing, ...cell }) => (
          <Stack
            key={id}
            direction="row"
            alignItems="center"
            flexWrap="wrap"
            gap={1}
          >
            <Box flex={1}>
              <TitleCell {...cell} />
            </Box>
            {trailing}
          </Stack>
        ))}
      </Stack>
    </SectionCard>
  );
}

/** The payments, slips and statement entries of a fee. */
export function FeeHistory({
  fee,
}: {
  fee: Schemas['StaffFeeDetail'];
}): ReactElement {
  return (
    <>
      <HistoryCard
        title="Pagamentos"
        rows={fee.payments.map(payment => ({
          id: payment.id,
          title: `${formatMoney(payment.amount)} · ${PAYMENT_SOURCE_LABELS[payment.source]} · ${formatDate(payment.paidAt)}`,
          caption: payment.note ?? payment.fileName,
          trailing: (
            <>
              <PaymentActions payment={payment} />
              <PaymentStatusChip payment={payment} />
            </>
          ),
        }))}
      />
      <HistoryCard
        title="Boletos"
        rows={fee.slips.map(slip => ({
          id: slip.id,
          title: `${formatMoney(slip.amount)} · vencimento ${formatDate(slip.dueDate)}`,
          caption: slip.rejectionReason ?? slip.digitalLine,
          trailing: (
            <>
              {slip.digitalLine && (
                <CopyLineButton digitalLine={slip.digitalLine} />
              )}
              <StatusChip {...SLIP_CHIPS[slip.status]} />
            </>
          ),
        }))}
      />
      <HistoryCard
        title="Lançamentos no extrato"
        rows={fee.entries.map(entry => ({
          id: entry.id,
          title: `${formatDate(entry.date)} · ${entry.description}`,
          caption: entry.reason,
          trailing: formatMoney(entry.amount),
        }))}
      />
    </>
  );
}
