import React, { useEffect } from 'react';
import {
  AccessibilityInfo,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, spacing, tones, useTheme, type Tone } from '../../themes';
import TextLink from '../buttons/TextLink';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';
import { toneIcons } from './tone-icons';

interface BannerProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

function Banner({
  tone = 'info',
  title,
  message,
  icon = toneIcons[tone],
  action,
  style,
}: BannerProps): React.JSX.Element {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];

  // VoiceOver ignores live regions.
  useEffect(() => {
    if (tone === 'danger' && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility([title, message].join(' '));
    }
  }, [tone, title, message]);

  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }, style]}>
      <ThemedIcon icon={icon} color={foreground} size={20} />
      <View
        accessible
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.texts}
      >
        {title ? (
          <ThemedText variant="captionStrong" color={foreground}>
            {title}
          </ThemedText>
        ) : null}
        {message ? (
          <ThemedText variant="caption" color={foreground}>
            {message}
          </ThemedText>
        ) : null}
      </View>
      {action && (
        <TextLink {...action} color={foreground} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radius.input,
  },
  texts: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 46,
    paddingVertical: 9,
  },
  action: { maxWidth: '40%' },
});

export default Banner;
