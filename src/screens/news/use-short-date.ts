import { useTranslation } from 'react-i18next';

import { useUnionDay } from '../../hooks';
import { countDaysBetween, formatDate } from '../../utils';

/** Returns "today", "yesterday" or the date, with its year if that is not the current one. */
export function useShortDate(timestamp: string): string {
  const { t } = useTranslation();
  const today = useUnionDay();
  const ageInDays = countDaysBetween(timestamp, today);

  if (ageInDays === 0 || ageInDays === 1) {
    return t(ageInDays === 0 ? 'news.today' : 'news.yesterday');
  }
  const isCurrentYear =
    formatDate(timestamp, 'YYYY') === formatDate(today, 'YYYY');
  return formatDate(
    timestamp,
    t(
      isCurrentYear ? 'news.shortDatePattern' : 'news.shortDateWithYearPattern',
    ),
  );
}
