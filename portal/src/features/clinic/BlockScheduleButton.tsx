import { CalendarOff } from 'lucide-react';
import type { ReactElement } from 'react';
import { required, useRedirect } from 'react-admin';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { TimestampInput } from '../../components/inputs/date-inputs';
import { isCompleteDate } from '../../components/inputs/dates/date-notations';
import { ReasonInput } from '../../components/inputs/ReasonInput';
import { toTimestamp } from '../../utils/dates';
import { ProfessionalSelect } from './ProfessionalSelect';

type BlockValues = Schemas['ScheduleBlockInput'];

function validateEnd(endsAt: string, { startsAt }: BlockValues): string | null {
  return !isCompleteDate(startsAt) || Date.parse(endsAt) > Date.parse(startsAt)
    ? null
    : 'O fim precisa ser depois do início.';
}

interface BlockScheduleButtonProps {
  /** The whole of it is the initial range. */
  day: string;
  professionalId?: string;
}

export function BlockScheduleButton({
  day,
  professionalId,
}: BlockScheduleButtonProps): ReactElement {
  const redirect = useRedirect();
  return (
    <ActionButton<BlockValues, Schemas['ScheduleBlockDetail']>
      label="Bloquear agenda"
      confirmLabel="Bloquear"
      tone="danger"
      icon={CalendarOff}
      title="Bloquear a agenda?"
      description="As consultas do período são canceladas, e os sócios recebem um aviso com o motivo."
      defaultValues={{
        professionalId,
        startsAt: toTimestamp(`${day}T00:00`),
        endsAt: toTimestamp(`${day}T23:59`),
      }}
      onSubmit={body =>
        unwrapData(api.POST('/staff/schedule-blocks', { body }))
      }
      onSuccess={block => redirect('show', 'schedule-blocks', block.id)}
    >
      <ProfessionalSelect />
      <TimestampInput source="startsAt" label="Início" validate={required()} />
      <TimestampInput
        source="endsAt"
        label="Fim"
        validate={[required(), validateEnd]}
      />
      <ReasonInput multiline={false} autoFocus={false} />
    </ActionButton>
  );
}
