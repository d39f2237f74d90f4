import { i18n } from '../../i18n';
import type { PushGateway, SystemNotification } from '../../platform';
import { formatDate, formatTime, parseUnionTime } from '../../utils';
import type { AppointmentDetailRead } from '../api/endpoints.generated';

const HOUR_MS = 60 * 60 * 1000;
const EVENING_HOUR = 18;
const FINAL_REMINDER_ADVANCE_MS = 2 * HOUR_MS;
const REMINDER_STAGES = ['early', 'final'] as const;

type ReminderStage = (typeof REMINDER_STAGES)[number];
type RemindedAppointment = Pick<
  AppointmentDetailRead,
  'id' | 'startsAt' | 'cancellableUntil'
>;

interface Reminder {
  notification: SystemNotification;
  epochMs: number;
}

function getReminderId(appointmentId: string, stage: ReminderStage): string {
  return `reminder-${appointmentId}-${stage}`;
}

/** The early reminder is in the union's evening before the last day to cancel. */
function getReminderTime(
  { startsAt, cancellableUntil }: RemindedAppointment,
  stage: ReminderStage,
): number {
  if (stage === 'final') {
    return Date.parse(startsAt) - FINAL_REMINDER_ADVANCE_MS;
  }
  const deadline = parseUnionTime(cancellableUntil);
  const evening = deadline.subtract(1, 'day').startOf('day').hour(EVENING_HOUR);
  return Date.parse(cancellableUntil) - deadline.diff(evening);
}

function buildReminder(
  appointment: RemindedAppointment,
  stage: ReminderStage,
): Reminder {
  return {
    epochMs: getReminderTime(appointment, stage),
    notification: {
      id: getReminderId(appointment.id, stage),
      title: i18n.t('notifications.reminder.title'),
      body: i18n.t(`notifications.reminder.${stage}`, {
        date: formatDate(appointment.startsAt, 'DD/MM'),
        time: formatTime(appointment.startsAt),
        deadlineDate: formatDate(appointment.cancellableUntil, 'DD/MM'),
        deadlineTime: formatTime(appointment.cancellableUntil),
      }),
      target: { kind: 'appointment_reminder', targetId: appointment.id },
    },
  };
}

/** Makes the device's scheduled reminders exactly those of `appointments`. */
export async function replaceReminders(
  push: PushGateway,
  appointments: RemindedAppointment[],
): Promise<void> {
  const reminders = appointments
    .flatMap(item => REMINDER_STAGES.map(stage => buildReminder(item, stage)))
    .filter(({ epochMs }) => epochMs > Date.now());
  const currentIds = reminders.map(({ notification }) => notification.id);

  const [scheduledIds] = await Promise.all([
    push.listScheduledIds(),
    ...reminders.map(({ notification, epochMs }) =>
      push.scheduleNotification(notification, epochMs),
    ),
  ]);
  const obsoleteIds = scheduledIds.filter(id => !currentIds.includes(id));
  await Promise.all(obsoleteIds.map(id => push.cancelNotification(id)));
}

export async function cancelReminders(
  push: PushGateway,
  appointmentId: string,
): Promise<void> {
  await Promise.all(
    REMINDER_STAGES.map(stage =>
      push.cancelNotification(getReminderId(appointmentId, stage)),
    ),
  );
}
