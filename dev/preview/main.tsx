import { createRoot } from 'react-dom/client';

import App from '../../App';
import { createPreviewPlatform } from '../fakes/preview/create-preview-platform';
import { createAirplaneModeAdapter } from './airplane-mode-adapter';
import { FramedSafeAreaProvider, PhoneFrame } from './PhoneFrame';

const platform = createPreviewPlatform({ apiUrl: `${location.origin}/api` });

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
