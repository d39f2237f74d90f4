import {
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
} from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { formatDateTime } from '../../utils/dates';
import { APPOINTMENT_CHIPS } from './clinic-labels';
import { PatientCell } from './PatientCell';

interface AppointmentTableProps {
  appointments: Schemas['StaffAppointment'][];
}

/** Patients and their phone numbers, without actions, so that it also prints. */
export function AppointmentTable({
  appointments,
}: AppointmentTableProps): ReactElement {
  return (
    <Table size="small">
      <TableHead>
        <TableRow>
          <TableCell>Horário</TableCell>
          <TableCell>Paciente</TableCell>
          <TableCell>Matrícula</TableCell>
          <TableCell>Situação</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {appointments.map(appointment => (
          <TableRow key={appointment.id}>
            <TableCell>{formatDateTime(appointment.startsAt)}</TableCell>
            <TableCell>
              <PatientCell appointment={appointment} />
            </TableCell>
            <TableCell>{appointment.registrationNumber}</TableCell>
            <TableCell>{APPOINTMENT_CHIPS[appointment.status].label}</TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
