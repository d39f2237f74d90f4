import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, useTheme, type Tone } from '../../themes';
import ThemedIcon, { type IconComponent } from './ThemedIcon';

interface IconDiscProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

function IconDisc({
  icon,
  tone = 'neutral',
  size = 40,
}: IconDiscProps): React.JSX.Element {
  const { colors } = useTheme();
  const { foreground, tint } = tones[tone];

  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[tint] },
      ]}
    >
      <ThemedIcon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default IconDisc;
