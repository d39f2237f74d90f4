import { Alert, Box, Stack } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { CalendarPlus } from 'lucide-react';
import type { ReactElement } from 'react';
import { required } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { LinkButton } from '../../components/actions/LinkButton';
import { FieldsSkeleton } from '../../components/feedback/skeletons';
import { DetailList } from '../../components/fields/DetailList';
import { DayInput } from '../../components/inputs/date-inputs';
import { isCompleteDate } from '../../components/inputs/dates/date-notations';
import { FieldRow } from '../../components/inputs/FieldRow';
import { formatDate } from '../../utils/dates';
import { formatCount, formatMoney } from '../../utils/formats';
import { JobLauncher } from './JobLauncher';
import { getCurrentMonth, MonthInput } from './MonthInput';

type BillingPeriod = Schemas['BillingPeriod'];

function BillingPreview(): ReactElement {
  const { referenceMonth, dueDate } = useWatch() as BillingPeriod;
  const query = {
    referenceMonth,
    dueDate: isCompleteDate(dueDate) ? dueDate : undefined,
  };
  const { data, error } = useQuery({
    queryKey: ['billing-preview', query],
    queryFn: () =>
      unwrapData(api.GET('/staff/billing/preview', { params: { query } })),
  });

  if (error) {
    return <Alert severity="warning">{error.message}</Alert>;
  }
  if (!data) {
    return <FieldsSkeleton />;
  }
  return (
    <Stack gap={2}>
      <DetailList
        details={{
          'Mensalidades a emitir': formatCount(data.feeCount),
          Total: formatMoney(data.totalAmount),
          'Por boleto': formatCount(data.slipCount),
          'Por desconto em folha': formatCount(data.payrollCount),
          'Já emitidas antes': formatCount(data.alreadyBilledCount),
          Vencimento: formatDate(data.dueDate),
        }}
      />
      {data.noAddressCount > 0 && (
        <Alert severity="warning">
          Sócios sem endereço completo: {formatCount(data.noAddressCount)}. O
          banco pode rejeitar esses boletos.
        </Alert>
      )}
    </Stack>
  );
}

function BillingResult(result: {
  feeCount: number;
  totalAmount: string;
}): ReactElement {
  return (
    <>
      <Alert severity="success">
        {result.feeCount === 0
          ? 'Nenhuma mensalidade nova: não havia mais quem cobrar neste mês.'
          : `Mensalidades emitidas: ${formatCount(result.feeCount)}, somando ${formatMoney(result.totalAmount)}.`}
      </Alert>
      <LinkButton
        to="/remittances"
        label="Ir para a remessa"
        variant="contained"
      />
    </>
  );
}

export function IssueMonthButton(): ReactElement {
  return (
    <JobLauncher
      icon={CalendarPlus}
      title="Emissão do mês"
      progressLabel="Emitindo as mensalidades"
      resultView={BillingResult}
    >
      {followJob => (
        <ActionButton
          label="Emitir o mês"
          confirmLabel="Emitir mensalidades"
          variant="contained"
          icon={CalendarPlus}
          title="Emitir as mensalidades do mês"
          description="Vale para os sócios ativos. Quem já tem a mensalidade não é cobrado de novo."
          defaultValues={{ referenceMonth: getCurrentMonth() }}
          onSubmit={(body: BillingPeriod) =>
            unwrapData(api.POST('/staff/billing/runs', { body }))
          }
          onSuccess={followJob}
        >
          <FieldRow>
            <MonthInput validate={required()} />
            <DayInput source="dueDate" label="Outro vencimento" />
          </FieldRow>
          <Box mb={2}>
            <BillingPreview />
          </Box>
        </ActionButton>
      )}
    </JobLauncher>
  );
}
