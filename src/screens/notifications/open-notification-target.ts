import { CommonActions } from '@react-navigation/native';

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
  } else if (kind.startsWith('appointment_')) {
    rootNavigation.dispatch(CommonActions.navigate('Appointments'));
  } else if (kind.startsWith('fee_')) {
    rootNavigation.dispatch(
      CommonActions.navigate('PaymentSlip', { feeId: targetId }),
    );
  } else if (kind === 'notice') {
    rootNavigation.dispatch(
      CommonActions.navigate('NewsArticle', { articleId: targetId }),
    );
  }
}
