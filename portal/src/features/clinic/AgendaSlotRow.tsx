import { Box, Stack, Typography } from '@mui/material';
import { Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { api, type Schemas } from '../../api/client';
import { ActionButton } from '../../components/actions/ActionButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { formatTime } from '../../utils/dates';
import { AppointmentActions } from './AppointmentActions';
import { BookSlotButton } from './BookSlotButton';
import { APPOINTMENT_CHIPS } from './clinic-labels';
import { PatientCell } from './PatientCell';

const lineProps = {
  direction: 'row',
  alignItems: 'center',
  flexWrap: 'wrap',
  gap: 1,
  minHeight: 44,
} as const;

interface AgendaSlotRowProps {
  slot: Schemas['AgendaSlot'];
  professionalName: string;
}

function FreeSeats({
  slot,
  professionalName,
}: AgendaSlotRowProps): ReactElement {
  const freeCount = slot.capacity - slot.booked;
  return (
    <Stack {...lineProps}>
      <Typography variant="body2" color="textSecondary" flex={1}>
        {freeCount === 1 ? 'Livre' : `${freeCount} vagas livres`}
      </Typography>
      {slot.appointments.length === 0 && (
        <ActionButton
          label="Remover"
          variant="text"
          size="small"
          tone="danger"
          icon={Trash2}
          title={`Remover o horário das ${formatTime(slot.startsAt)}?`}
          description="Ele sai da agenda e do aplicativo."
          successMessage="Horário removido."
          onSubmit={() =>
            api.DELETE('/staff/slots/{slot_id}', {
              params: { path: { slot_id: slot.id } },
            })
          }
        />
      )}
      <BookSlotButton slot={slot} professionalName={professionalName} />
    </Stack>
  );
}

export function AgendaSlotRow(props: AgendaSlotRowProps): ReactElement {
  const { startsAt, appointments, blockReason, booked, capacity } = props.slot;
  return (
    <Stack
      component="li"
      direction="row"
      gap={2}
      py={0.75}
      borderTop={1}
      borderColor="divider"
    >
      <Typography fontWeight={700} lineHeight="44px" width={48} flexShrink={0}>
        {formatTime(startsAt)}
      </Typography>
      <Box flex={1} minWidth={0}>
        {appointments.map(appointment => (
          <Stack key={appointment.id} {...lineProps}>
            <Box flex={1}>
              <PatientCell appointment={appointment} />
            </Box>
            <StatusChip {...APPOINTMENT_CHIPS[appointment.status]} />
            <AppointmentActions appointment={appointment} />
          </Stack>
        ))}
        {blockReason && (
          <Stack {...lineProps}>
            <Typography variant="body2" color="textSecondary" flex={1}>
              {blockReason}
            </Typography>
            <StatusChip label="Bloqueado" tone="neutral" />
          </Stack>
        )}
        {!blockReason && booked < capacity && <FreeSeats {...props} />}
      </Box>
    </Stack>
  );
}
