import { act, waitFor } from '@testing-library/react-native';

import type { LiveMessage } from '../../src/platform';
import type { Declaration, InboxItem } from '../../src/services/api';
import type { TestDevice } from './test-device';

export const POLL_ROUTE = 'GET /devices/current/notifications';

export function buildDeclaration(
  values: Partial<Declaration> = {},
): Declaration {
  return {
    id: 'request-1',
    type: 'Declaração de filiação',
    notes: null,
    status: 'submitted',
    rejectionReason: null,
    createdAt: '2027-01-08T10:00:00-03:00',
    startedAt: null,
    updatedAt: '2027-01-09T10:00:00-03:00',
    dependentId: null,
    dependentName: null,
    fileUrl: null,
    ...values,
  };
}

export function buildNotification(values: Partial<InboxItem> = {}): InboxItem {
  return {
    id: 'notification-1',
    createdAt: '2027-01-10T09:00:00-03:00',
    kind: 'declaration_ready',
    targetId: 'request-1',
    title: null,
    body: null,
    isRead: false,
    ...values,
  };
}

export async function waitForConnection(
  { platform }: TestDevice,
  deviceToken = 'device-token',
) {
  await waitFor(() =>
    expect(platform.push.connection?.deviceToken).toBe(deviceToken),
  );
}

export async function sendLiveMessage(
  { platform }: TestDevice,
  message: LiveMessage,
) {
  await waitFor(() => expect(platform.push.connection).toBeDefined());
  await act(async () => platform.push.connection?.onMessage(message));
}

/** Tells the app that notifications changed, which makes it poll. */
export function signalNotifications(device: TestDevice) {
  return sendLiveMessage(device, { type: 'changed', topic: 'notifications' });
}
