import type {
  AppointmentDetailRead,
  AppointmentStatus,
} from '../api/endpoints.generated';

const CANCELLATION_NOTICE_MS = 24 * 60 * 60 * 1000;

/** `past` is a scheduled appointment that ended without a record of attendance. */
export type AppointmentState = AppointmentStatus | 'past';

export function getAppointmentState(
  { status, endsAt }: AppointmentDetailRead,
  now: number = Date.now(),
): AppointmentState {
  return status === 'scheduled' && Date.parse(endsAt) <= now ? 'past' : status;
}

/** Whether a booking at `startsAt` would begin too soon to be cancelled in the app. */
export function isWithinCancellationNotice(startsAt: string): boolean {
  return Date.parse(startsAt) - Date.now() < CANCELLATION_NOTICE_MS;
}

export function isTooLateToCancel(appointment: AppointmentDetailRead): boolean {
  return Date.now() > Date.parse(appointment.cancellableUntil);
}
