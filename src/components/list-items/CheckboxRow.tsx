import React from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../themes';
import Touchable from '../buttons/Touchable';
import ThemedText from '../texts/ThemedText';
import { rowStyles } from './row-styles';
import SelectionMark from './SelectionMark';

interface CheckboxRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  disabled?: boolean;
}

function CheckboxRow({
  label,
  checked,
  onChange,
  disabled,
}: CheckboxRowProps): React.JSX.Element {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[rowStyles.row, styles.row]}
    >
      <SelectionMark shape="square" checked={checked} />
      <ThemedText style={styles.label}>{label}</ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
  label: { flex: 1 },
});

export default CheckboxRow;
