import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../themes';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';

interface InputBoxProps {
  icon?: IconComponent;
  focused?: boolean;
  invalid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: React.ReactNode;
}

/** The filled box of an input, with its leading icon and its focus and error outlines. */
function InputBox({
  icon,
  focused = false,
  invalid = false,
  style,
  children,
}: InputBoxProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.input, borderColor: colors.input },
        focused && { borderColor: colors.success },
        invalid && { borderColor: colors.danger },
        style,
      ]}
    >
      {icon && <ThemedIcon icon={icon} color="textMuted" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 2,
  },
});

export default InputBox;
