import React from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme } from '../../themes';
import Touchable from '../buttons/Touchable';
import { rowStyles } from './row-styles';
import RowContent from './RowContent';
import SelectionMark from './SelectionMark';

interface OptionRowProps {
  title: string;
  selected: boolean;
  onPress: () => void;
  subtitle?: string;
  /** Usually an Avatar or an IconDisc. */
  leading?: React.ReactNode;
  disabled?: boolean;
}

function OptionRow({
  title,
  selected,
  onPress,
  subtitle,
  leading,
  disabled,
}: OptionRowProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        rowStyles.row,
        styles.option,
        {
          backgroundColor: selected ? colors.successTint : colors.card,
          borderColor: selected ? colors.accent : colors.border,
        },
      ]}
    >
      {leading}
      <RowContent title={title} subtitle={subtitle} />
      <SelectionMark shape="circle" checked={selected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});

export default OptionRow;
