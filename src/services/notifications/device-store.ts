import type { DevicePlatform } from '../../platform';

const TOKEN_KEY = 'deviceToken';
const STATE_KEY = 'device';

/** What the app knows about its registration. The token itself is in the keychain. */
export interface DeviceState {
  registrationId: string;
  isMember: boolean;
  /** Background polls run without the store, so they read these two settings here. */
  enabled: boolean;
  language: string;
  /** The value of `enabled` that the server last received, and when. */
  syncedEnabled: boolean;
  syncedAt: number;
  displayedIds: string[];
}

export interface RegisteredDevice extends DeviceState {
  token: string;
}

/** Synchronous, so that it reflects a sign-out that happened during a request. */
export function readDeviceState({
  publicStorage,
}: DevicePlatform): DeviceState | null {
  try {
    return JSON.parse(publicStorage.getItem(STATE_KEY) ?? 'null');
  } catch {
    return null;
  }
}

/** Changes nothing once the device has been erased. */
export function updateDeviceState(
  platform: DevicePlatform,
  changes: Partial<DeviceState>,
): void {
  const state = readDeviceState(platform);
  if (state) {
    const newState = { ...state, ...changes };
    platform.publicStorage.setItem(STATE_KEY, JSON.stringify(newState));
  }
}

export async function loadDevice(
  platform: DevicePlatform,
): Promise<RegisteredDevice | null> {
  const state = readDeviceState(platform);
  const token = await platform.secrets.getSecret(TOKEN_KEY);
  return state && token ? { ...state, token } : null;
}

export async function saveDevice(
  platform: DevicePlatform,
  { token, ...state }: RegisteredDevice,
): Promise<void> {
  platform.publicStorage.setItem(STATE_KEY, JSON.stringify(state));
  await platform.secrets.setSecret(TOKEN_KEY, token);
}

export async function eraseDevice(platform: DevicePlatform): Promise<void> {
  platform.publicStorage.removeItem(STATE_KEY);
  await platform.secrets.removeSecret(TOKEN_KEY);
}
