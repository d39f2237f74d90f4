import { rootNavigation } from '../../navigation/root-navigation';

/** Opens a notification's screen. A restricted screen shows Sign in first. */
export function openNotificationTarget(
  kind: string,
  targetId?: string | null,
): void {
  if (!targetId) {
    rootNavigation.navigate('Inbox');
  } else if (kind.startsWith('declaration_')) {
    rootNavigation.navigate('DeclarationDetail', { declarationId: targetId });
  } else if (kind === 'appointment_cancelled') {
    rootNavigation.navigate('NotifiedAppointment', { appointmentId: targetId });
  } else if (kind === 'appointment_reminder') {
    // The list opens offline too.
    rootNavigation.navigate('Appointments');
  } else if (kind.startsWith('fee_')) {
    rootNavigation.navigate('PaymentSlip', { feeId: targetId });
  } else if (kind === 'notice') {
    rootNavigation.navigate('NewsArticle', { articleId: targetId });
  }
}
