import React from 'react';
import { View } from 'react-native';
import { sizes, useTheme, type ColorName } from '../../themes';

/** A Lucide icon, or any component with the same `size` and `color` props. */
export type IconComponent = React.ComponentType<{
  size?: number;
  color?: string;
}>;

interface ThemedIconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
}

function ThemedIcon({
  icon: Icon,
  color = 'text',
  size = sizes.icon,
}: ThemedIconProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Icon size={size} color={colors[color]} />
    </View>
  );
}

export default ThemedIcon;
