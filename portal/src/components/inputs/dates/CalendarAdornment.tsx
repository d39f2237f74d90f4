import { IconButton, InputAdornment, Popover } from '@mui/material';
import { CalendarDays } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { DayCalendar, type DayCalendarProps } from './DayCalendar';

/** The button at the end of a date field, which opens a calendar. */
export function CalendarAdornment({
  day,
  onSelect,
}: DayCalendarProps): ReactElement {
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  return (
    <InputAdornment position="end" sx={{ ml: 0 }}>
      <IconButton
        aria-label="Abrir calendário"
        edge="end"
        onClick={event => setAnchor(event.currentTarget)}
      >
        <CalendarDays />
      </IconButton>
      <Popover
        open={anchor !== null}
        anchorEl={anchor}
        onClose={() => setAnchor(null)}
        // React events bubble out of the portal, to the field, which would take the focus.
        onClick={event => event.stopPropagation()}
        anchorOrigin={{ vertical: 'bottom', horizontal: 'right' }}
        transformOrigin={{ vertical: -8, horizontal: 'right' }}
        slotProps={{ paper: { role: 'dialog', 'aria-label': 'Calendário' } }}
      >
        <DayCalendar
          day={day}
          onSelect={selectedDay => {
            setAnchor(null);
            onSelect(selectedDay);
          }}
        />
      </Popover>
    </InputAdornment>
  );
}
