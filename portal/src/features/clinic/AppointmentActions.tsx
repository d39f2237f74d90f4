import { Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { CalendarX, Check, UserX } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { api, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { ReasonInput } from '../../components/inputs/ReasonInput';
import { getUnionDay, getUnionToday } from '../../utils/dates';

const ATTENDANCE_OPTIONS = [
  { status: 'attended', label: 'Presença', Icon: Check },
  { status: 'missed', label: 'Falta', Icon: UserX },
] as const;

interface AppointmentActionsProps {
  appointment: Schemas['StaffAppointment'];
}

export function AppointmentActions({
  appointment,
}: AppointmentActionsProps): ReactElement {
  const notify = useNotify();
  const refresh = useRefresh();
  const params = { path: { appointment_id: appointment.id } };
  const attendance = useMutation({
    mutationFn: (body: Schemas['AttendanceInput']) =>
      api.PUT('/staff/appointments/{appointment_id}/attendance', {
        params,
        body,
      }),
    onError: error => notify(error.message, { type: 'error' }),
    onSettled: refresh,
  });
  const canRecordAttendance =
    appointment.status !== 'cancelled' &&
    getUnionDay(appointment.startsAt) <= getUnionToday();

  return (
    <Stack direction="row" justifyContent="flex-end">
      {canRecordAttendance &&
        ATTENDANCE_OPTIONS.filter(
          option => option.status !== appointment.status,
        ).map(({ status, label, Icon }) => (
          <Button
            key={status}
            aria-label={`Marcar ${label.toLowerCase()}`}
            size="small"
            startIcon={<Icon />}
            disabled={attendance.isPending}
            onClick={() => attendance.mutate({ status })}
          >
            {label}
          </Button>
        ))}
      {appointment.status === 'scheduled' && (
        <ActionButton
          label="Cancelar"
          confirmLabel="Cancelar consulta"
          variant="text"
          size="small"
          tone="danger"
          icon={CalendarX}
          title="Cancelar esta consulta?"
          description={`${appointment.memberName} recebe um aviso no aplicativo e lê o motivo.`}
          successMessage="Consulta cancelada."
          onSubmit={(body: Schemas['ClinicCancellation']) =>
            api.POST('/staff/appointments/{appointment_id}/cancellation', {
              params,
              body,
            })
          }
        >
          <ReasonInput multiline={false} />
        </ActionButton>
      )}
    </Stack>
  );
}
