import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../themes';
import Touchable from '../buttons/Touchable';
import ThemedText from '../texts/ThemedText';
import type { OptionValue, SelectorProps } from './option';

/** Scrolls from edge to edge, so its parent must be padded by the gutter. */
function ChipRow<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SelectorProps<Value>): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <ScrollView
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
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                { backgroundColor: isSelected ? colors.text : colors.surface },
              ]}
            >
              <ThemedText
                variant="label"
                color={isSelected ? 'background' : 'text'}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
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
