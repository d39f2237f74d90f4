import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { palette } from '../../themes/colors';
import { openLiveSocket } from '../live-socket';
import type {
  NotificationTarget,
  PushGateway,
  SystemNotification,
} from '../push-gateway';
import { createTapRelay } from '../tap-relay';

const CHANNEL = {
  id: 'notifications',
  name: 'Avisos',
  importance: AndroidImportance.HIGH,
};

const tapRelay = createTapRelay();

function reportTap(notification?: Notification): void {
  if (notification?.id && notification.data) {
    const target = notification.data as NotificationTarget;
    tapRelay.reportTap(notification.id, target);
  }
}

/** Register it for background and foreground events when the bundle loads. */
export async function handleNotifeeEvent(event: Event): Promise<void> {
  if (event.type === EventType.PRESS) {
    reportTap(event.detail.notification);
  }
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** notifee renders its texts as HTML on Android, and only there. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

async function prepareNotification({
  id,
  title,
  body,
  target,
}: SystemNotification): Promise<Notification> {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: target,
    android: {
      channelId: await notifee.createChannel(CHANNEL),
      smallIcon: 'ic_notification',
      color: palette.leaf,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: { sound: 'default' },
  };
}

export function createNotifeeGateway(apiUrl: string): PushGateway {
  return {
    connect: (deviceToken, listener) =>
      openLiveSocket(apiUrl, deviceToken, listener),
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),

    async displayNotification(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },

    async scheduleNotification(notification, epochMs) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: epochMs,
          // An inexact alarm needs no special permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),

    subscribeToTaps(listener) {
      void notifee
        .getInitialNotification()
        .then(initial => reportTap(initial?.notification));
      return tapRelay.subscribeToTaps(listener);
    },
  };
}
