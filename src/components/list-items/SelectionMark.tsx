import React from 'react';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { palette, radius, useTheme } from '../../themes';
import ThemedIcon from '../icons/ThemedIcon';

interface SelectionMarkProps {
  shape: 'circle' | 'square';
  checked: boolean;
}

function SelectionMark({
  shape,
  checked,
}: SelectionMarkProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.mark,
        styles[shape],
        checked ? styles.checked : { borderColor: colors.textMuted },
      ]}
    >
      {checked && <ThemedIcon icon={Check} color="onAccent" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1.5,
  },
  circle: { borderRadius: radius.pill },
  square: { borderRadius: 7 },
  checked: { backgroundColor: palette.accent, borderColor: palette.accent },
});

export default SelectionMark;
