import { AdapterDayjs } from '@mui/x-date-pickers/AdapterDayjs';
import { DateCalendar } from '@mui/x-date-pickers/DateCalendar';
import { ptBR } from '@mui/x-date-pickers/locales';
import { LocalizationProvider } from '@mui/x-date-pickers/LocalizationProvider';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { getUnionToday } from '../../../utils/dates';

export interface DayCalendarProps {
  /** `YYYY-MM-DD`, as `onSelect` receives it. */
  day: string | undefined;
  onSelect: (day: string) => void;
}

export function DayCalendar({ day, onSelect }: DayCalendarProps): ReactElement {
  return (
    <LocalizationProvider
      dateAdapter={AdapterDayjs}
      adapterLocale="pt-br"
      localeText={
        ptBR.components.MuiLocalizationProvider.defaultProps.localeText
      }
    >
      <DateCalendar
        autoFocus
        dayOfWeekFormatter={date => date.format('ddd')}
        defaultValue={day ? dayjs(day) : null}
        referenceDate={dayjs(day ?? getUnionToday())}
        // Choosing a year is a partial selection, which continues with the day.
        onChange={(date, selectionState) =>
          selectionState === 'finish' && onSelect(date!.format('YYYY-MM-DD'))
        }
      />
    </LocalizationProvider>
  );
}
