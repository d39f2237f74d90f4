import type { StoreThunk } from '../../redux/store';
import { generatedApi, type addTagTypes } from '../api/endpoints.generated';
import {
  syncDevice,
  type DeviceOptions,
} from '../notifications/device-registration';
import { eraseDevice } from '../notifications/device-store';
import { pollNotifications } from '../notifications/poll-notifications';
import { LiveConnection } from './live-connection';

type CacheTag = (typeof addTagTypes)[number];

/** The keys are the server's `LiveTopic` values. */
const TAGS_BY_TOPIC: Record<string, CacheTag[]> = {
  appointments: ['Appointments'],
  card: ['Card', 'Profile'],
  declarations: ['Declarations'],
  dependents: ['Dependents'],
  fees: ['Fees'],
  notifications: ['Notifications'],
};

const ALL_TOPICS = Object.keys(TAGS_BY_TOPIC);
// The app has just fetched the card, which is large because of its photo.
const FIRST_CONNECTION_TOPICS = ALL_TOPICS.filter(topic => topic !== 'card');

/** Registers the device and refetches what the server reports as changed. Returns the stop function. */
export function startLiveUpdates(
  options: DeviceOptions,
): StoreThunk<() => void> {
  return (dispatch, _getState, services) => {
    function refreshTopics(topics: string[]): void {
      const tags = topics.flatMap(topic => TAGS_BY_TOPIC[topic] ?? []);
      dispatch(generatedApi.util.invalidateTags(tags));
      if (topics.includes('notifications')) {
        // The next event, connection or background fetch repeats a failed poll.
        pollNotifications(services).catch(() => undefined);
      }
    }

    const connection = new LiveConnection({
      push: services.platform.push,
      getDeviceToken: signal => syncDevice(services, options, signal),
      onReady: isReconnection =>
        refreshTopics(isReconnection ? ALL_TOPICS : FIRST_CONNECTION_TOPICS),
      onChange: topic => refreshTopics([topic]),
      // If the session has ended, the next registration is refused and signs the member out.
      onTokenRefused: () => eraseDevice(services.platform),
    });
    connection.start();
    return () => connection.stop();
  };
}
