import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../themes';
import type { OptionValue, SelectorProps } from './option';
import OptionTab from './OptionTab';

function SegmentedTabs<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View
      role="tablist"
      style={[styles.track, { backgroundColor: colors.input }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <OptionTab
            key={option.value}
            label={option.label}
            selected={isSelected}
            labelColor={isSelected ? 'text' : 'textMuted'}
            onPress={() => onChange(option.value)}
            style={styles.target}
            pillStyle={[
              styles.segment,
              isSelected && { backgroundColor: colors.background },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.sheet },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
    borderRadius: radius.sheet - spacing.xs,
  },
});

export default SegmentedTabs;
