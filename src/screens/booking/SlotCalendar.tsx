import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ThemedText } from '../../components';
import { getMonth, listWeeks } from '../../services/appointments/calendar';
import { sizes } from '../../themes';
import { capitalizeText, formatDate } from '../../utils';
import { useDayLabel } from '../appointments/use-day-label';
import CalendarDay from './CalendarDay';

interface SlotCalendarProps {
  /** Sorted days that have a free slot. */
  freeDays: string[];
  selectedDay: string;
  onSelect: (day: string) => void;
}

/** Shows the month of `selectedDay`. The arrows select the nearest free day of another month. */
function SlotCalendar({
  freeDays,
  selectedDay,
  onSelect,
}: SlotCalendarProps): React.JSX.Element {
  const { t } = useTranslation();
  const getDayLabel = useDayLabel();
  const month = getMonth(selectedDay);
  const earlierDay = freeDays.filter(day => getMonth(day) < month).pop();
  const laterDay = freeDays.find(day => getMonth(day) > month);

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('booking.previousMonth')}
          disabled={!earlierDay}
          onPress={() => earlierDay && onSelect(earlierDay)}
        />
        <ThemedText variant="bodyStrong" centered style={styles.title}>
          {capitalizeText(formatDate(month, t('common.monthPattern')))}
        </ThemedText>
        <IconButton
          icon={ChevronRight}
          label={t('booking.nextMonth')}
          disabled={!laterDay}
          onPress={() => laterDay && onSelect(laterDay)}
        />
      </View>
      <View style={styles.row} aria-hidden>
        {[...t('booking.weekdayInitials')].map((initial, index) => (
          <ThemedText
            key={index}
            variant="caption"
            color="textMuted"
            centered
            style={styles.title}
          >
            {initial}
          </ThemedText>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {day !== null && (
                <CalendarDay
                  day={day}
                  label={getDayLabel(day)}
                  isFree={freeDays.includes(day)}
                  isSelected={day === selectedDay}
                  onPress={() => onSelect(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
});

export default SlotCalendar;
