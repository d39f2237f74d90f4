import React, { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useApiUrl } from '../../hooks/use-api-url';
import { palette, radius, useTheme } from '../../themes';
import ThemedText from '../texts/ThemedText';

interface AvatarProps {
  name: string;
  /** Absolute, or relative to the API's address. The initials show when it is missing or fails to load. */
  uri?: string | null;
  size?: number;
  ringed?: boolean;
  borderRadius?: number;
}

function getInitials(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return (first.charAt(0) + (rest.at(-1) ?? '').charAt(0)).toUpperCase();
}

function Avatar({
  name,
  uri,
  size = 44,
  ringed = false,
  borderRadius = radius.pill,
}: AvatarProps): React.JSX.Element {
  const { colors } = useTheme();
  const toAbsoluteUrl = useApiUrl();
  const [failedUri, setFailedUri] = useState<string>();
  const dimensions = { width: size, height: size };

  return (
    <View aria-hidden style={ringed && styles.ring}>
      <View
        style={[
          styles.frame,
          dimensions,
          { borderRadius, backgroundColor: colors.successTint },
        ]}
      >
        {uri && uri !== failedUri ? (
          <Image
            source={{ uri: toAbsoluteUrl(uri) }}
            style={dimensions}
            onError={() => setFailedUri(uri)}
          />
        ) : (
          <ThemedText
            variant="heading"
            color="success"
            allowFontScaling={false}
            style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
          >
            {getInitials(name)}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    padding: 4,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: palette.accent,
  },
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

export default Avatar;
