import type { StaticScreenProps } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { StateView, ViewerLayout } from '../../components';
import { useApiUrl, useIsOffline } from '../../hooks';
import { usePlatform } from '../../platform';
import { darkColors } from '../../themes';

function TourViewerScreen({
  route,
}: StaticScreenProps<{ name: string; tourUrl: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const { WebView } = usePlatform();
  const toAbsoluteUrl = useApiUrl();
  const isOffline = useIsOffline();
  const { name, tourUrl } = route.params;
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );

  // A loaded panorama stays usable when the connection drops.
  if (isOffline && status !== 'loaded') {
    return (
      <ViewerLayout title={name}>
        <StateView
          illustration="offline"
          title={t('tour.offline')}
          message={t('tour.offlineMessage')}
        />
      </ViewerLayout>
    );
  }
  if (status === 'failed') {
    return (
      <ViewerLayout title={name}>
        <StateView
          illustration="error"
          title={t('tour.loadFailed')}
          message={t('tour.loadFailedMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => setStatus('loading'),
          }}
        />
      </ViewerLayout>
    );
  }
  return (
    <ViewerLayout title={name}>
      <WebView
        url={toAbsoluteUrl(tourUrl)}
        accessibilityLabel={t('tour.viewerLabel', { name })}
        style={styles.viewer}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
      />
      {status === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ActivityIndicator
            size="large"
            aria-label={t('common.loading')}
            color={darkColors.accent}
          />
        </View>
      )}
    </ViewerLayout>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  overlay: { justifyContent: 'center', backgroundColor: darkColors.background },
});

export default TourViewerScreen;
