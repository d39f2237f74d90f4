import type { PushGateway, SystemNotification } from '../../../src/platform';
import { openLiveSocket } from '../../../src/platform/live-socket';
import { createTapRelay } from '../../../src/platform/tap-relay';
import { createBrowserStorage } from './browser-storage';

const BANNER_CLASS = 'system-notification';
const BANNER_DURATION_MS = 8000;
const PERMISSION_KEY = 'notificationPermission';

function showBanner(notification: SystemNotification, onTap: () => void): void {
  const banner = document.createElement('button');
  const title = document.createElement('strong');
  title.textContent = notification.title;
  banner.className = BANNER_CLASS;
  banner.append(title, notification.body);
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/**
 * Uses the real WebSocket, and draws notifications as banners. A request for permission is
 * granted unless `balcao.notificationPermission` is `denied`. Reminders are stored, never shown.
 */
export function createBrowserPushGateway(apiUrl: string): PushGateway {
  const storage = createBrowserStorage('balcao.');
  const reminders = createBrowserStorage('balcao.reminders.');
  const { reportTap, subscribeToTaps } = createTapRelay();
  const hasPermission = async (): Promise<boolean> =>
    storage.getItem(PERMISSION_KEY) === 'granted';

  return {
    hasPermission,
    subscribeToTaps,
    connect: (deviceToken, listener) =>
      openLiveSocket(apiUrl, deviceToken, listener),
    requestPermission() {
      storage.setItem(
        PERMISSION_KEY,
        storage.getItem(PERMISSION_KEY) ?? 'granted',
      );
      return hasPermission();
    },
    displayNotification: async notification =>
      showBanner(notification, () =>
        reportTap(notification.id, notification.target),
      ),
    scheduleNotification: async (notification, epochMs) =>
      reminders.setItem(
        notification.id,
        JSON.stringify({ ...notification, epochMs }),
      ),
    listScheduledIds: async () => reminders.getAllKeys(),
    cancelNotification: async id => reminders.removeItem(id),
    async cancelAllNotifications() {
      reminders.clear();
      document
        .querySelectorAll(`.${BANNER_CLASS}`)
        .forEach(banner => banner.remove());
    },
  };
}
