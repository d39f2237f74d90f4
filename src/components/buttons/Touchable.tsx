import React from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and the pressed and disabled styles. */
function Touchable({
  style,
  disabled,
  ...pressableProps
}: TouchableProps): React.JSX.Element {
  const isDimmed = disabled && !pressableProps['aria-busy'];

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDimmed && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
