import { createRoot } from 'react-dom/client';

import App from '../../App';
import { rootNavigation } from '../../src/navigation/root-navigation';
import { createPreviewPlatform } from '../fakes/preview/create-preview-platform';
import { createAirplaneModeAdapter } from './airplane-mode-adapter';
import { simulateFontScale } from './font-scale';
import { FramedSafeAreaProvider, PhoneFrame } from './PhoneFrame';

const platform = createPreviewPlatform({ apiUrl: `${location.origin}/api` });

const fontScale = new URLSearchParams(location.search).get('fontScale');
if (fontScale) {
  simulateFontScale(Number(fontScale));
}

// The screenshot capture and the browser's console open screens through this.
Object.assign(window, { rootNavigation });

createRoot(document.getElementById('root')!).render(
  <>
    <App
      platform={platform}
      httpAdapter={createAirplaneModeAdapter(platform.network)}
      InsetsProvider={FramedSafeAreaProvider}
    />
    <PhoneFrame network={platform.network} />
  </>,
);
