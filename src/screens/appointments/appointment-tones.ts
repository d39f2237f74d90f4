import type { AppointmentState } from '../../services/appointments/appointment-state';
import type { Tone } from '../../themes';

export const APPOINTMENT_TONES: Record<AppointmentState, Tone> = {
  scheduled: 'success',
  attended: 'info',
  missed: 'warning',
  cancelled: 'danger',
  past: 'neutral',
};
