import type { NotificationTarget, PushGateway } from './push-gateway';

interface TapRelay extends Pick<PushGateway, 'subscribeToTaps'> {
  reportTap(notificationId: string, target: NotificationTarget): void;
}

/** Holds a tap until the app listens, and drops repeated reports of the same notification. */
export function createTapRelay(): TapRelay {
  let listener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;
  let lastNotificationId: string | undefined;

  function flushPendingTap(): void {
    if (listener && pendingTarget) {
      listener(pendingTarget);
      pendingTarget = undefined;
    }
  }

  return {
    reportTap(notificationId, target) {
      if (notificationId !== lastNotificationId) {
        lastNotificationId = notificationId;
        pendingTarget = target;
        flushPendingTap();
      }
    },
    subscribeToTaps(newListener) {
      listener = newListener;
      flushPendingTap();
      return () => {
        listener = undefined;
      };
    },
  };
}
