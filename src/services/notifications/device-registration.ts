import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';

import { toApiError } from '../api/api-error';
import type {
  DeviceCredential,
  DeviceRegistration,
} from '../api/endpoints.generated';
import type { ApiRequest } from '../api/http-client';
import type { AppServices } from '../app-services';
import {
  eraseDevice,
  loadDevice,
  saveDevice,
  updateDeviceState,
  type DeviceState,
  type RegisteredDevice,
} from './device-store';

// The server deletes a visitor's device that it has not heard from for months.
const SYNC_INTERVAL_MS = 24 * 60 * 60 * 1000;

export type DeviceServices = Pick<AppServices, 'platform' | 'httpClient'>;
export type DeviceOptions = Pick<
  DeviceState,
  'isMember' | 'enabled' | 'language'
>;

/** Sends a request with the device's credential, which it erases if the server refuses it. */
export async function sendDeviceRequest(
  { platform, httpClient }: DeviceServices,
  { token }: RegisteredDevice,
  request: ApiRequest,
): Promise<unknown> {
  try {
    const headers = { 'X-Device-Token': token };
    return await httpClient.sendRequest({ ...request, headers });
  } catch (error) {
    const isRefused = toApiError(error).code === 'unauthenticated';
    if (isRefused && (await loadDevice(platform))?.token === token) {
      await eraseDevice(platform);
    }
    throw error;
  }
}

async function createDevice(
  { platform, httpClient }: DeviceServices,
  options: DeviceOptions,
  signal: AbortSignal,
): Promise<string> {
  const body: DeviceRegistration = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    enabled: options.enabled,
  };
  const request = { url: '/devices', method: 'POST', body };
  const { token } = (await httpClient.sendRequest(request)) as DeviceCredential;
  // The session can have changed meanwhile, and the credential belongs to the previous one.
  if (!signal.aborted) {
    await saveDevice(platform, {
      ...options,
      token,
      registrationId: nanoid(),
      syncedEnabled: options.enabled,
      syncedAt: Date.now(),
      displayedIds: [],
    });
  }
  return token;
}

/** Returns the credential of a device that the server knows with `options`. */
export async function syncDevice(
  services: DeviceServices,
  options: DeviceOptions,
  signal: AbortSignal,
): Promise<string> {
  const { platform } = services;
  const url = '/devices/current';
  const device = await loadDevice(platform);
  if (device?.isMember !== options.isMember) {
    if (device) {
      await sendDeviceRequest(services, device, { url, method: 'DELETE' });
    }
    return createDevice(services, options, signal);
  }

  const { enabled } = options;
  const isStale = Date.now() - device.syncedAt > SYNC_INTERVAL_MS;
  if (isStale || device.syncedEnabled !== enabled) {
    const request = { url, method: 'PUT', body: { enabled } };
    await sendDeviceRequest(services, device, request);
    updateDeviceState(platform, {
      syncedEnabled: enabled,
      syncedAt: Date.now(),
    });
  }
  return device.token;
}
