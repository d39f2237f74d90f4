import React, { useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollToViewContext } from '../../components';
import type { FreeSlot } from '../../services/api';
import type { BookingDraft } from '../../services/appointments/booking-draft';
import { getSlotDay } from '../../services/appointments/calendar';
import { spacing } from '../../themes';
import SlotCalendar from './SlotCalendar';
import SlotTimes from './SlotTimes';

interface SlotPickerProps {
  slots: FreeSlot[];
  freeDays: string[];
  day: string;
  selectedSlot?: FreeSlot;
  onChange: (changes: BookingDraft) => void;
}

/** Selecting a day scrolls to its times, which a short screen hides below the calendar. */
function SlotPicker({
  slots,
  freeDays,
  day,
  selectedSlot,
  onChange,
}: SlotPickerProps): React.JSX.Element {
  const scrollToView = useContext(ScrollToViewContext);
  const timesRef = useRef<View>(null);

  function selectDay(chosenDay: string): void {
    onChange({ day: chosenDay });
    if (timesRef.current) {
      scrollToView?.(timesRef.current);
    }
  }

  return (
    <>
      <SlotCalendar
        freeDays={freeDays}
        selectedDay={day}
        onSelect={selectDay}
      />
      <View ref={timesRef} collapsable={false} style={styles.times}>
        <SlotTimes
          day={day}
          slots={slots.filter(slot => getSlotDay(slot) === day)}
          selectedSlot={selectedSlot}
          onSelect={slot => onChange({ day, slot })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  times: { gap: spacing.sm },
});

export default SlotPicker;
