import notifee from '@notifee/react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { handleNotifeeEvent } from './notifee-gateway';

const FETCH_CONFIG = {
  // In minutes; neither system runs the task more often.
  minimumFetchInterval: 15,
  enableHeadless: true,
  stopOnTerminate: false,
  startOnBoot: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

/** Call when the bundle loads: the system can start it without any screen. */
export function registerBackgroundHandlers(poll: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    // The next run repeats a failed poll.
    await Promise.allSettled([poll()]);
    BackgroundFetch.finish(taskId);
  }

  notifee.onBackgroundEvent(handleNotifeeEvent);
  // iOS reports the launching tap only as an event, which can precede the first screen.
  notifee.onForegroundEvent(handleNotifeeEvent);
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );
  // It rejects when the user has turned background refresh off.
  BackgroundFetch.configure(
    FETCH_CONFIG,
    runTask,
    BackgroundFetch.finish,
  ).catch(() => undefined);
}
