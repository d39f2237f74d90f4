import ImageIcon from 'lucide-react-native/icons/image';
import React, { useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useApiUrl } from '../../hooks/use-api-url';
import { useIsOffline } from '../../hooks/use-is-offline';
import { radius, useTheme } from '../../themes';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';

interface RemoteImageProps {
  /** Relative to the API's address. */
  url: string | null;
  /** Must give the image a size. */
  style: StyleProp<ViewStyle>;
  /** Shown when `url` is null or fails to load. */
  fallbackIcon?: IconComponent;
  resizeMode?: 'cover' | 'contain';
}

/** A decorative image. A failed load is retried when the connectivity changes. */
function RemoteImage({
  url,
  style,
  fallbackIcon = ImageIcon,
  resizeMode = 'cover',
}: RemoteImageProps): React.JSX.Element {
  const { colors } = useTheme();
  const toAbsoluteUrl = useApiUrl();
  const attemptKey = `${url}:${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: colors.surface }, style]}
    >
      {url && attemptKey !== failedAttemptKey ? (
        <Image
          source={{ uri: toAbsoluteUrl(url) }}
          resizeMode={resizeMode}
          style={styles.image}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      ) : (
        <ThemedIcon icon={fallbackIcon} color="leaf" size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
});

export default RemoteImage;
