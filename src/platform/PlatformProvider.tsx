import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';

import type { DevicePlatform } from './device-platform';

const PlatformContext = createContext<DevicePlatform | null>(null);

interface PlatformProviderProps {
  platform: DevicePlatform;
  children: ReactNode;
}

export function PlatformProvider({
  platform,
  children,
}: PlatformProviderProps): ReactElement {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export function usePlatform(): DevicePlatform {
  const platform = useContext(PlatformContext);
  if (platform === null) {
    throw new Error('usePlatform requires a PlatformProvider ancestor');
  }
  return platform;
}
