import type { AppServices } from '../app-services';
import { eraseDevice } from '../notifications/device-store';

type SignOutTask = (services: AppServices) => Promise<void>;

/**
 * Erases what a member leaves on the device outside `platform.memberStorage`.
 * Tasks run concurrently on every sign-out, and must work offline.
 */
export const SIGN_OUT_TASKS: SignOutTask[] = [
  ({ tokenStore }) => tokenStore.eraseTokens(),
  ({ platform }) => platform.files.eraseAllFiles(),
  ({ platform }) => eraseDevice(platform),
  ({ platform }) => platform.push.cancelAllNotifications(),
];
