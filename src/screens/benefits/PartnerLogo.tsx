import Store from 'lucide-react-native/icons/store';
import React from 'react';

import { RemoteImage } from '../../components';
import { palette } from '../../themes';

interface PartnerLogoProps {
  url: string | null;
  size: number;
}

/** White in both themes, since a transparent logo is usually drawn in dark ink. */
function PartnerLogo({ url, size }: PartnerLogoProps): React.JSX.Element {
  return (
    <RemoteImage
      url={url}
      fallbackIcon={Store}
      resizeMode="contain"
      style={[
        { width: size, height: size },
        url !== null && { backgroundColor: palette.white },
      ]}
    />
  );
}

export default PartnerLogo;
