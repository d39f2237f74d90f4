import { Box, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import type { Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { DetailList } from '../../components/fields/DetailList';
import { TitleCell } from '../../components/fields/TitleCell';
import { PageHeader } from '../../components/pages/PageHeader';
import { RecordView } from '../../components/pages/RecordView';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';
import { FeeActions } from './FeeActions';
import {
  FEE_CHIPS,
  PAYMENT_CHIPS,
  PAYMENT_SOURCE_LABELS,
  SLIP_CHIPS,
} from './treasury-labels';
import { PaymentActions } from './PaymentActions';

type StaffFeeDetail = Schemas['StaffFeeDetail'];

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

function FeeHistory({ fee }: { fee: StaffFeeDetail }): ReactElement {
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
              <StatusChip {...PAYMENT_CHIPS[payment.status]} />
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
          trailing: <StatusChip {...SLIP_CHIPS[slip.status]} />,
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

export function FeeRecord(): ReactElement {
  return (
    <RecordView<StaffFeeDetail>>
      {fee => (
        <>
          <PageHeader
            title={fee.memberName}
            description={`Mensalidade de ${formatMonth(fee.referenceMonth)}`}
            backTo="/fees"
            actions={
              <LinkButton
                to={`/members/${fee.memberId}/show/fees`}
                label="Abrir ficha"
              />
            }
          />
          <Stack gap={2}>
            <SectionCard
              title="Mensalidade"
              actions={<StatusChip {...FEE_CHIPS[fee.status]} />}
            >
              <DetailList
                details={{
                  'Em aberto': formatMoney(fee.outstandingAmount),
                  'Valor emitido': formatMoney(fee.amount),
                  Vencimento: formatDate(fee.dueDate),
                  Matrícula: fee.registrationNumber,
                  Empresa: fee.employerName,
                }}
              />
              <Stack direction="row" flexWrap="wrap" gap={1} mt={2}>
                <FeeActions fee={fee} />
              </Stack>
            </SectionCard>
            <FeeHistory fee={fee} />
          </Stack>
        </>
      )}
    </RecordView>
  );
}
