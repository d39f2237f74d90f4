import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { DetailList } from '../../components/fields/DetailList';
import { PageHeader } from '../../components/pages/PageHeader';
import { RecordView } from '../../components/pages/RecordView';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';
import { FeeActions } from './FeeActions';
import { FeeHistory } from './FeeHistory';
import { FEE_CHIPS } from './treasury-labels';

export function FeeRecord(): ReactElement {
  return (
    <RecordView<Schemas['StaffFeeDetail']>>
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
