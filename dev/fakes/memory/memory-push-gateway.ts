import type {
  LiveListener,
  PushGateway,
  SystemNotification,
} from '../../../src/platform';
import { createTapRelay } from '../../../src/platform/tap-relay';

export interface MemoryPushGateway extends PushGateway {
  isPermitted: boolean;
  /** The user's answer to the next permission request. */
  willGrantPermission: boolean;
  /** The open live connection, on which a test plays the server. */
  connection?: LiveListener & { deviceToken: string };
  displayed: SystemNotification[];
  scheduled: Map<string, SystemNotification & { epochMs: number }>;
  tapNotification(
    notification: Pick<SystemNotification, 'id' | 'target'>,
  ): void;
}

export function createMemoryPushGateway(): MemoryPushGateway {
  const { reportTap, subscribeToTaps } = createTapRelay();
  const gateway: MemoryPushGateway = {
    isPermitted: true,
    willGrantPermission: true,
    displayed: [],
    scheduled: new Map(),
    subscribeToTaps,
    tapNotification: ({ id, target }) => reportTap(id, target),
    connect(deviceToken, listener) {
      gateway.connection = { ...listener, deviceToken };
      return () => {
        gateway.connection = undefined;
      };
    },
    hasPermission: async () => gateway.isPermitted,
    async requestPermission() {
      gateway.isPermitted ||= gateway.willGrantPermission;
      return gateway.isPermitted;
    },
    async displayNotification(notification) {
      gateway.displayed.push(notification);
    },
    async scheduleNotification(notification, epochMs) {
      gateway.scheduled.set(notification.id, { ...notification, epochMs });
    },
    listScheduledIds: async () => [...gateway.scheduled.keys()],
    async cancelNotification(id) {
      gateway.scheduled.delete(id);
    },
    async cancelAllNotifications() {
      gateway.displayed = [];
      gateway.scheduled.clear();
    },
  };
  return gateway;
}
