import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, tones, useTheme, type Tone } from '../../themes';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  style?: StyleProp<ViewStyle>;
}

function StatusBadge({
  label,
  tone = 'neutral',
  icon,
  style,
}: StatusBadgeProps): React.JSX.Element {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }, style]}>
      {icon && <ThemedIcon icon={icon} color={foreground} size={14} />}
      <ThemedText variant="badge" color={foreground} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});

export default StatusBadge;
