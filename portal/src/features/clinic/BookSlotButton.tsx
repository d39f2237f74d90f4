import { useQuery } from '@tanstack/react-query';
import { CalendarPlus } from 'lucide-react';
import { useEffect, type ReactElement } from 'react';
import { required, SelectInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { api, unwrapData, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { MemberPicker } from '../../components/inputs/MemberPicker';
import { formatDateTime } from '../../utils/dates';
import { useActiveProcedures } from './catalog';

type BookingValues = Omit<Schemas['StaffBookingInput'], 'slotId'>;

function PatientSelect(): ReactElement {
  const { setValue } = useFormContext<BookingValues>();
  const memberId = useWatch<BookingValues, 'memberId'>({ name: 'memberId' });
  const { data } = useQuery({
    queryKey: ['member-dependents', memberId],
    enabled: Boolean(memberId),
    queryFn: () =>
      unwrapData(
        api.GET('/staff/members/{member_id}/dependents', {
          params: { path: { member_id: memberId } },
        }),
      ),
  });
  useEffect(() => setValue('patientDependentId', null), [memberId, setValue]);

  return (
    <SelectInput
      source="patientDependentId"
      label="Paciente"
      choices={data?.items ?? []}
      translateChoice={false}
      emptyText="O próprio sócio"
    />
  );
}

function ProcedureSelect({ ids }: { ids: string[] }): ReactElement {
  return (
    <SelectInput
      source="procedureId"
      label="Procedimento"
      choices={useActiveProcedures().filter(({ id }) => ids.includes(id))}
      translateChoice={false}
      validate={required()}
    />
  );
}

interface BookSlotButtonProps {
  slot: Schemas['AgendaSlot'];
  professionalName: string;
}

export function BookSlotButton({
  slot,
  professionalName,
}: BookSlotButtonProps): ReactElement {
  return (
    <ActionButton<BookingValues, unknown>
      label="Marcar"
      confirmLabel="Marcar consulta"
      size="small"
      icon={CalendarPlus}
      title="Marcar consulta"
      description={`${professionalName}, ${formatDateTime(slot.startsAt)}`}
      defaultValues={{
        procedureId:
          slot.procedureIds.length === 1 ? slot.procedureIds[0] : undefined,
      }}
      successMessage="Consulta marcada."
      onSubmit={values =>
        api.POST('/staff/appointments', {
          body: { ...values, slotId: slot.id },
        })
      }
    >
      <MemberPicker isRequired autoFocus />
      <PatientSelect />
      <ProcedureSelect ids={slot.procedureIds} />
    </ActionButton>
  );
}
