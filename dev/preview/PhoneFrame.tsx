import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import {
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import type { FakeNetwork } from '../fakes/common/fake-network';

const FRAME_MEDIA_QUERY = matchMedia('(min-width: 760px)');
const FRAME_INSETS = { top: 48, right: 0, bottom: 24, left: 0 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function subscribeToFrameChanges(listener: () => void): () => void {
  FRAME_MEDIA_QUERY.addEventListener('change', listener);
  return () => FRAME_MEDIA_QUERY.removeEventListener('change', listener);
}

function useIsFramed(): boolean {
  return useSyncExternalStore(
    subscribeToFrameChanges,
    () => FRAME_MEDIA_QUERY.matches,
  );
}

/** Reports the simulated status bar and home indicator as safe-area insets. */
export function FramedSafeAreaProvider({
  children,
}: PropsWithChildren): ReactElement {
  const insets = useIsFramed() ? FRAME_INSETS : NO_INSETS;
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

interface PhoneFrameProps {
  network: FakeNetwork;
}

/** The status bar, home indicator and airplane mode switch of a wide window. */
export function PhoneFrame({ network }: PhoneFrameProps): ReactElement | null {
  const isAirplaneMode = useSyncExternalStore(
    network.subscribe,
    network.isAirplaneMode,
  );
  const NetworkIcon = isAirplaneMode ? Plane : Wifi;
  if (!useIsFramed()) {
    return null;
  }
  return (
    <>
      <div className="status-bar" aria-hidden>
        9:41
        <span className="status-icons">
          <NetworkIcon size={18} color="white" />
          <BatteryFull size={20} color="white" />
        </span>
      </div>
      <div className="home-indicator" />
      {createPortal(
        <label className="airplane-switch">
          <input
            type="checkbox"
            role="switch"
            checked={isAirplaneMode}
            onChange={event => network.setAirplaneMode(event.target.checked)}
          />
          Airplane mode
        </label>,
        document.body,
      )}
    </>
  );
}
