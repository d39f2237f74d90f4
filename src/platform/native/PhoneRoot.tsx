import { useEffect, useState, type ReactElement } from 'react';
import BootSplash from 'react-native-bootsplash';

import App from '../../../App';
import RenderErrorGuard from '../../components/states/RenderErrorGuard';
import type { DevicePlatform } from '../device-platform';
import { loadNativePlatform } from './load-native-platform';

/** The splash screen stays visible while the platform reads the keychain. */
function PhoneApp(): ReactElement | null {
  const [platform, setPlatform] = useState<DevicePlatform>();
  const [loadError, setLoadError] = useState<unknown>();

  useEffect(() => {
    loadNativePlatform().then(setPlatform, error => {
      void BootSplash.hide();
      setLoadError(error);
    });
  }, []);

  if (loadError) {
    throw loadError;
  }
  return platform ? <App platform={platform} /> : null;
}

/** An unavailable keychain shows the recovery screen, whose button loads the platform again. */
export function PhoneRoot(): ReactElement {
  return (
    <RenderErrorGuard>
      <PhoneApp />
    </RenderErrorGuard>
  );
}
