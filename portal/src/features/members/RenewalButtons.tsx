import dayjs from 'dayjs';
import { RefreshCw } from 'lucide-react';
import type { ReactElement } from 'react';
import { required, useListContext } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { DayInput } from '../../components/inputs/date-inputs';
import { getUnionToday } from '../../utils/dates';
import { formatCount } from '../../utils/formats';

const BULK_RULE =
  'Só mudam as carteirinhas de sócios ativos que vencem antes da nova data.';

interface RenewalButtonProps {
  label: string;
  description: string;
  selection: Omit<Schemas['CardRenewalRequest'], 'cardExpiry'>;
  /** The suggested expiry is one year after this date. */
  startDate?: string;
  size?: 'small';
  disabled?: boolean;
  onSuccess?: () => void;
}

function describeRenewal({
  renewedCount,
}: Schemas['CardRenewalResult']): string {
  if (renewedCount === 0) {
    return 'Nenhuma carteirinha vencia antes dessa data. Nada mudou.';
  }
  return renewedCount === 1
    ? 'Carteirinha renovada.'
    : `${formatCount(renewedCount)} carteirinhas renovadas.`;
}

function RenewalButton({
  selection,
  startDate = getUnionToday(),
  ...button
}: RenewalButtonProps): ReactElement {
  return (
    <ActionButton
      {...button}
      icon={RefreshCw}
      title={button.label}
      confirmLabel="Renovar"
      defaultValues={{
        cardExpiry: dayjs(startDate).add(1, 'year').format('YYYY-MM-DD'),
      }}
      onSubmit={({ cardExpiry }: { cardExpiry: string }) =>
        unwrapData(
          api.POST('/staff/card-renewals', {
            body: { ...selection, cardExpiry },
          }),
        )
      }
      successMessage={describeRenewal}
    >
      <DayInput
        source="cardExpiry"
        label="Nova validade"
        helperText="Confira o ano: a validade não pode ser reduzida depois."
        validate={required()}
      />
    </ActionButton>
  );
}

export function RenewCardButton({
  member,
}: {
  member: Schemas['StaffMember'];
}): ReactElement {
  const today = getUnionToday();
  return (
    <RenewalButton
      label="Renovar carteirinha"
      description={`A carteirinha de ${member.name} é atualizada no aplicativo.`}
      selection={{ memberIds: [member.id] }}
      startDate={member.cardExpiry > today ? member.cardExpiry : today}
    />
  );
}

export function RenewSelectedCardsButton(): ReactElement {
  const { selectedIds, onUnselectItems } = useListContext();
  return (
    <RenewalButton
      label="Renovar selecionadas"
      description={BULK_RULE}
      selection={{ memberIds: selectedIds }}
      size="small"
      onSuccess={() => onUnselectItems()}
    />
  );
}

export function RenewFilteredCardsButton(): ReactElement {
  const { filterValues, total = 0 } = useListContext();
  return (
    <RenewalButton
      label="Renovar em lote"
      description={`Vale para toda a lista atual, em todas as páginas (total: ${formatCount(total)}). ${BULK_RULE}`}
      selection={{ filter: filterValues }}
      disabled={total === 0}
    />
  );
}
