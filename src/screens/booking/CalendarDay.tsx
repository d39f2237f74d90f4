import React from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText, Touchable } from '../../components';
import { radius, useTheme } from '../../themes';
import { formatDate } from '../../utils';

const DISC_SIZE = 40;
const MAX_FONT_SCALE = 1.4;

interface CalendarDayProps {
  day: string;
  label: string;
  isFree: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function CalendarDay({
  day,
  label,
  isFree,
  isSelected,
  onPress,
}: CalendarDayProps): React.JSX.Element {
  const { colors } = useTheme();
  const number = formatDate(day, 'D');

  if (!isFree) {
    return (
      <ThemedText
        color="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-hidden
      >
        {number}
      </ThemedText>
    );
  }
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={2}
      onPress={onPress}
      style={[
        styles.disc,
        { backgroundColor: isSelected ? colors.accent : colors.successTint },
      ]}
    >
      <ThemedText
        variant="bodyStrong"
        color={isSelected ? 'onAccent' : 'success'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {number}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.pill,
  },
});

export default CalendarDay;
