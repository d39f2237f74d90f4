import CloudOff from 'lucide-react-native/icons/cloud-off';
import React from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useIsOffline } from '../../hooks/use-is-offline';
import Banner from '../feedback/Banner';

interface OfflineBannerProps {
  /** What needs a connection on this screen. The default says that the data is a saved copy. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

function OfflineBanner({
  message,
  style,
}: OfflineBannerProps): React.JSX.Element | null {
  const { t } = useTranslation();

  return useIsOffline() ? (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('states.offline')}
      message={message ?? t('states.showingSavedCopy')}
      style={style}
    />
  ) : null;
}

export default OfflineBanner;
