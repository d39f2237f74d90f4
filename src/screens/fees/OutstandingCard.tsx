import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import React from 'react';
import { useTranslation } from 'react-i18next';

import type { OutstandingFees } from '../../services/api';
import AmountCard from './AmountCard';
import { usePayrollNote } from './use-payroll-note';

interface OutstandingCardProps {
  outstanding: OutstandingFees;
}

function OutstandingCard({
  outstanding: { amount, feeCount, payrollAmount },
}: OutstandingCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const payrollNote = usePayrollNote(payrollAmount);

  if (feeCount === 0) {
    return (
      <AmountCard
        label={t('fees.upToDate')}
        amount={amount}
        icon={CircleCheck}
        tone="success"
      />
    );
  }
  if (payrollAmount === amount) {
    return (
      <AmountCard
        label={t('fees.payrollOnly')}
        amount={amount}
        note={t('fees.payrollOnlyNote')}
        icon={BriefcaseBusiness}
        tone="info"
      />
    );
  }
  return (
    <AmountCard
      label={t('fees.outstanding', { count: feeCount })}
      amount={amount}
      note={payrollNote}
      icon={ReceiptText}
      tone="warning"
    />
  );
}

export default OutstandingCard;
