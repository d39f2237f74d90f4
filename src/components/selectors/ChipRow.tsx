import React, { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radius, sizes, spacing, useTheme } from '../../themes';
import type { OptionValue, SelectorProps } from './option';
import OptionTab from './OptionTab';

/** Leaves part of the previous chip in view. */
const SELECTED_CHIP_INSET = 112;

/** Scrolls from edge to edge, so its parent must be padded by the gutter. */
function ChipRow<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): React.JSX.Element {
  const { colors } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const offsets = useRef(new Map<Value | undefined, number>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const offset = offsets.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({
      x: Math.max(0, offset - SELECTED_CHIP_INSET),
      animated: !isMotionReduced,
    });
  }, [value, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <OptionTab
            key={option.value}
            label={option.label}
            selected={isSelected}
            labelColor={isSelected ? 'background' : 'text'}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) =>
              offsets.current.set(option.value, nativeEvent.layout.x)
            }
            style={styles.target}
            pillStyle={[
              styles.chip,
              { backgroundColor: isSelected ? colors.text : colors.surface },
            ]}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  target: { justifyContent: 'center', minHeight: sizes.touchTarget },
  chip: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
});

export default ChipRow;
