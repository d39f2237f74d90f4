import React from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, sizes, spacing, useTheme, type ColorName } from '../../themes';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';
import ThemedText from '../texts/ThemedText';
import Touchable from './Touchable';

const variants = {
  primary: { fill: 'accent', outline: 'accent', content: 'onAccent' },
  outline: { fill: 'card', outline: 'buttonBorder', content: 'text' },
  danger: { fill: 'dangerTint', outline: 'dangerTint', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

interface PillButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  pending?: boolean;
  disabled?: boolean;
  /** Reduces the height to the minimum touch target, for buttons inside cards. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  pending = false,
  disabled = false,
  compact = false,
  style,
}: PillButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  const { fill, outline, content } = variants[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={pending}
      disabled={disabled || pending}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        style,
      ]}
    >
      {pending && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !pending && <ThemedIcon icon={icon} color={content} size={20} />}
      <ThemedText
        variant={compact ? 'label' : 'button'}
        color={content}
        centered
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});

export default PillButton;
