import { useTranslation } from 'react-i18next';

import { formatMoney, isZeroAmount } from '../../utils';

/** Says how much of the debt the employer passes on; undefined when it is nothing. */
export function usePayrollNote(payrollAmount = '0.00'): string | undefined {
  const { t } = useTranslation();
  return isZeroAmount(payrollAmount)
    ? undefined
    : t('fees.payrollShare', { amount: formatMoney(payrollAmount) });
}
