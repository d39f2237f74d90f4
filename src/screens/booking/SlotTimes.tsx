import React from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText, Touchable } from '../../components';
import type { FreeSlot } from '../../services/api';
import { radius, sizes, spacing, useTheme } from '../../themes';
import { formatTime } from '../../utils';
import { useDayLabel } from '../appointments/use-day-label';

interface SlotTimesProps {
  day: string;
  slots: FreeSlot[];
  selectedSlot?: FreeSlot;
  onSelect: (slot: FreeSlot) => void;
}

function SlotTimes({
  day,
  slots,
  selectedSlot,
  onSelect,
}: SlotTimesProps): React.JSX.Element {
  const { colors } = useTheme();
  const dayLabel = useDayLabel()(day);
  const selectedStyle = {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
  };

  return (
    <>
      <ThemedText variant="captionStrong" color="textMuted">
        {dayLabel}
      </ThemedText>
      <View role="radiogroup" aria-label={dayLabel} style={styles.grid}>
        {slots.map(slot => {
          const isSelected = slot.id === selectedSlot?.id;
          return (
            <Touchable
              key={slot.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(slot)}
              style={[
                styles.time,
                isSelected ? selectedStyle : { borderColor: colors.border },
              ]}
            >
              <ThemedText
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'text'}
              >
                {formatTime(slot.startsAt)}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '22.8%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.input,
  },
});

export default SlotTimes;
