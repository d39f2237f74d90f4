import type { Schemas } from '../../api/client';
import type { StatusChipProps } from '../../components/feedback/StatusChip';
import { formatDateTime } from '../../utils/dates';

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

export function formatBlockPeriod(
  block: Schemas['ScheduleBlockSummary'],
): string {
  return `${formatDateTime(block.startsAt)} a ${formatDateTime(block.endsAt)}`;
}
