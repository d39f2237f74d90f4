import { useTranslation } from 'react-i18next';

import { useUnionDay } from '../../hooks';
import { capitalizeText, formatDate } from '../../utils';

/** Returns a formatter such as "Quinta, 14 de janeiro", with the year when it is not this one. */
export function useDayLabel(): (day: string) => string {
  const { t } = useTranslation();
  const currentYear = formatDate(useUnionDay(), 'YYYY');

  return day => {
    const pattern =
      formatDate(day, 'YYYY') === currentYear
        ? t('appointments.dayPattern')
        : t('appointments.dayPatternWithYear');
    return capitalizeText(formatDate(day, pattern).replace('-feira', ''));
  };
}
