import type {
  AppointmentDetailRead,
  AppointmentStatus,
} from '../api/endpoints.generated';

/** `past` is a scheduled appointment that ended without a record of attendance. */
export type AppointmentState = AppointmentStatus | 'past';

export function getAppointmentState(
  { status, endsAt }: AppointmentDetailRead,
  now: number = Date.now(),
): AppointmentState {
  return status === 'scheduled' && Date.parse(endsAt) <= now ? 'past' : status;
}

export function isTooLateToCancel(appointment: AppointmentDetailRead): boolean {
  return Date.now() > Date.parse(appointment.cancellableUntil);
}
