import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, useTheme } from '../../themes';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';
import Touchable from './Touchable';

interface ActionDiscProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** Adds a shadow and an opaque gap between the rings, for use above a list. */
  floating?: boolean;
  style?: StyleProp<ViewStyle>;
}

function ActionDisc({
  icon,
  label,
  onPress,
  floating = false,
  style,
}: ActionDiscProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        styles.ring,
        floating && [styles.floating, { backgroundColor: colors.background }],
        style,
      ]}
    >
      <View style={styles.disc}>
        <ThemedIcon icon={icon} color="onAccent" size={26} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 68,
    height: 68,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.accent,
  },
  floating: { boxShadow: `0 6px 14px ${palette.shadow}` },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
});

export default ActionDisc;
