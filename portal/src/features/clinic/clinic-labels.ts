import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/feedback/StatusChip';
import { formatDate, formatTime } from '../../utils/dates';

export const SPECIALTY_LABELS: Record<Schemas['Specialty'], string> = {
  medical: 'Médica',
  dental: 'Odontológica',
};

export const APPOINTMENT_CHIPS: Record<
  Schemas['AppointmentStatus'],
  StatusChipProps
> = {
  scheduled: { label: 'Marcada', tone: 'info' },
  attended: { label: 'Compareceu', tone: 'success' },
  missed: { label: 'Faltou', tone: 'warning' },
  cancelled: { label: 'Cancelada', tone: 'danger' },
};

export function getActivityChip(isActive: boolean): StatusChipProps {
  return isActive
    ? { label: 'Ativo', tone: 'success' }
    : { label: 'Inativo', tone: 'neutral' };
}

export function formatBlockPeriod({
  startsAt,
  endsAt,
}: Schemas['ScheduleBlockSummary']): string {
  const [firstDay, lastDay] = [formatDate(startsAt), formatDate(endsAt)];
  const [startTime, endTime] = [formatTime(startsAt), formatTime(endsAt)];
  const isWholeDays = startTime === '00:00' && endTime === '23:59';
  if (firstDay === lastDay) {
    return `${firstDay}, ${isWholeDays ? 'o dia todo' : `das ${startTime} às ${endTime}`}`;
  }
  return isWholeDays
    ? `${firstDay} a ${lastDay}`
    : `${firstDay} ${startTime} a ${lastDay} ${endTime}`;
}
