import type { AxiosAdapter } from 'axios';

import { i18n } from '../../i18n';
import type { DevicePlatform, SystemNotification } from '../../platform';
import type {
  NotificationContent,
  PollNotificationsApiResponse,
} from '../api/endpoints.generated';
import { HttpClient } from '../api/http-client';
import { TokenStore } from '../auth/token-store';
import { cancelReminders } from './appointment-reminders';
import { sendDeviceRequest, type DeviceServices } from './device-registration';
import { loadDevice, readDeviceState, updateDeviceState } from './device-store';

// A poll returns at most 20 notifications.
const REMEMBERED_ID_COUNT = 100;

/** A lock screen shows this text, so it names no health or financial detail. */
function toSystemNotification(
  { id, kind, targetId, title, body }: NotificationContent,
  language: string,
): SystemNotification {
  const t = i18n.getFixedT(language);
  return {
    id,
    title: title ?? t(`notifications.lockScreen.${kind}`),
    body: body ?? t('notifications.lockScreenBody'),
    target: targetId ? { kind, targetId } : { kind },
  };
}

/** Displays the device's new notifications, each once, even when polls overlap. */
export async function pollNotifications(
  services: DeviceServices,
): Promise<void> {
  const { platform } = services;
  const device = await loadDevice(platform);
  if (!device?.enabled) {
    return;
  }
  const { items } = (await sendDeviceRequest(services, device, {
    url: '/devices/current/notifications',
  })) as PollNotificationsApiResponse;

  const state = readDeviceState(platform);
  if (state?.registrationId !== device.registrationId) {
    return;
  }
  const newItems = items.filter(({ id }) => !state.displayedIds.includes(id));
  const displayedIds = [...newItems.map(({ id }) => id), ...state.displayedIds];
  updateDeviceState(platform, {
    displayedIds: displayedIds.slice(0, REMEMBERED_ID_COUNT),
  });

  await Promise.all(
    newItems.reverse().map(async item => {
      const notification = toSystemNotification(item, state.language);
      await platform.push.displayNotification(notification);
      if (item.kind === 'appointment_cancelled' && item.targetId) {
        await cancelReminders(platform.push, item.targetId);
      }
    }),
  );
}

/** Polls without loading the session's tokens, so that it never races the app's token refresh. */
export function pollInBackground(
  platform: DevicePlatform,
  adapter?: AxiosAdapter,
): Promise<void> {
  const httpClient = new HttpClient({
    apiUrl: platform.config.apiUrl,
    adapter,
    tokenStore: new TokenStore(platform.secrets),
    onRefreshRefused: () => undefined,
  });
  return pollNotifications({ platform, httpClient });
}
