import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../themes';
import Touchable from '../buttons/Touchable';
import ThemedText from '../texts/ThemedText';
import type { OptionValue, SelectorProps } from './option';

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
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.background },
              ]}
            >
              <ThemedText
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                centered
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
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
