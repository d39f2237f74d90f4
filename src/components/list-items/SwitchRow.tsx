import React from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, useTheme } from '../../themes';
import Touchable from '../buttons/Touchable';
import IconDisc from '../icons/IconDisc';
import type { IconComponent } from '../icons/ThemedIcon';
import { rowStyles } from './row-styles';
import RowContent from './RowContent';

interface SwitchRowProps {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  subtitle?: string;
  icon?: IconComponent;
  disabled?: boolean;
}

/** The whole row is the switch, which gives one large target and one accessible element. */
function SwitchRow({
  title,
  value,
  onChange,
  subtitle,
  icon,
  disabled,
}: SwitchRowProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      {icon && <IconDisc icon={icon} />}
      <RowContent title={title} subtitle={subtitle} />
      <View
        style={[
          styles.track,
          value
            ? styles.trackOn
            : { backgroundColor: colors.input, borderColor: colors.textMuted },
        ]}
      >
        <View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.onAccent : colors.textMuted },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.pill, borderWidth: 1.5 },
  trackOn: {
    alignItems: 'flex-end',
    backgroundColor: palette.accent,
    borderColor: palette.accent,
  },
  thumb: { width: 20, height: 20, borderRadius: radius.pill },
});

export default SwitchRow;
