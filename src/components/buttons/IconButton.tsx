import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, useTheme, type ColorName } from '../../themes';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name; it is not drawn. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** The colour of the disc behind the icon; transparent when omitted. */
  fill?: ColorName;
  showDot?: boolean;
  disabled?: boolean;
}

function IconButton({
  icon,
  label,
  onPress,
  color,
  fill,
  showDot = false,
  disabled,
}: IconButtonProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }]}
    >
      <ThemedIcon icon={icon} color={color} />
      {showDot && (
        <View
          style={[
            styles.dot,
            {
              backgroundColor: colors.coral,
              borderColor: colors[fill ?? 'background'],
            },
          ]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
  },
  dot: {
    position: 'absolute',
    top: 8,
    right: 9,
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});

export default IconButton;
