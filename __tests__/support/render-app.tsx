import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import React from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../../App';
import { rootNavigation } from '../../src/navigation/root-navigation';
import {
  createDevice,
  type DeviceOptions,
  type TestDevice,
} from './test-device';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 48, right: 0, bottom: 24, left: 0 },
};

function FixedInsetsProvider({ children }: React.PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      {children}
    </SafeAreaProvider>
  );
}

export function mountApp({ platform, api }: TestDevice) {
  render(
    <App
      platform={platform}
      httpAdapter={api.adapter}
      InsetsProvider={FixedInsetsProvider}
    />,
  );
}

export async function launchApp(device: TestDevice) {
  mountApp(device);
  await waitFor(() => expect(rootNavigation.isReady()).toBe(true));
}

/** Launches the whole app on a new device. */
export async function renderApp(options?: DeviceOptions) {
  const device = await createDevice(options);
  await launchApp(device);
  return device;
}

/** Discards everything in memory, and keeps what the device has stored. */
export async function relaunchApp(device: TestDevice) {
  screen.unmount();
  await launchApp(device);
}

export async function setAirplaneMode(device: TestDevice, isEnabled: boolean) {
  await act(async () => device.platform.network.setAirplaneMode(isEnabled));
}

export async function openScreen(name: string, params?: object) {
  await act(async () =>
    rootNavigation.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
  );
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export async function pressTab(name: string | RegExp) {
  const tab = await screen.findByRole('tab', { name });
  await act(async () => fireEvent.press(tab));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Sets the fake clock. `jest.advanceTimersByTime` moves it and runs the timers. */
export function setClock(timestamp: string) {
  jest.setSystemTime(new Date(timestamp));
}
