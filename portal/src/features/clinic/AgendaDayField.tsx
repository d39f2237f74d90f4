import { TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { CalendarAdornment } from '../../components/inputs/dates/CalendarAdornment';
import {
  DAY_NOTATION,
  isCompleteDate,
  parseDateText,
} from '../../components/inputs/dates/date-notations';
import { formatDate } from '../../utils/dates';

interface AgendaDayFieldProps {
  day: string;
  onChange: (day: string) => void;
}

/** Reports only complete days, and returns to `day` when left incomplete. */
export function AgendaDayField({
  day,
  onChange,
}: AgendaDayFieldProps): ReactElement {
  const [incompleteText, setIncompleteText] = useState<string>();

  function changeText(text: string): void {
    const value = parseDateText(text, DAY_NOTATION);
    setIncompleteText(isCompleteDate(value) ? undefined : value);
    if (isCompleteDate(value)) {
      onChange(value);
    }
  }

  return (
    <TextField
      hiddenLabel
      autoComplete="off"
      placeholder={DAY_NOTATION.placeholder}
      value={incompleteText ?? formatDate(day)}
      onChange={({ target }) => changeText(target.value)}
      onBlur={() => setIncompleteText(undefined)}
      slotProps={{
        input: {
          endAdornment: <CalendarAdornment day={day} onSelect={onChange} />,
        },
        htmlInput: { 'aria-label': 'Dia', inputMode: 'numeric' },
      }}
      sx={{ width: 160 }}
    />
  );
}
