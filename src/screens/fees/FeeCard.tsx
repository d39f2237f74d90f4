import React from 'react';
import { useTranslation } from 'react-i18next';

import { StripedCard } from '../../components';
import { useStackNavigation } from '../../hooks';
import { useGetFeeQuery, type MemberFee } from '../../services/api';
import { getFeeAmount, getFeeState } from '../../services/fees/fee-state';
import { capitalizeText, formatDate, formatMoney } from '../../utils';
import { FEE_TONES } from './fee-tones';

interface FeeCardProps {
  fee: MemberFee;
  today: string;
}

function FeeCard({ fee, today }: FeeCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const state = getFeeState(fee, today);
  const isPassedOn = state === 'paid' && fee.paymentMethod === 'payroll';
  const date = formatDate(fee.paidAt ?? fee.dueDate, 'DD/MM');
  // Saves the slip, so that its digital line opens at once and offline.
  useGetFeeQuery({ feeId: fee.id }, { skip: fee.slipDigitalLine === null });

  return (
    <StripedCard
      tone={FEE_TONES[state]}
      date={{
        primary: capitalizeText(formatDate(fee.referenceMonth, 'MMM')),
        secondary: formatDate(fee.referenceMonth, 'YYYY'),
      }}
      title={formatMoney(getFeeAmount(fee))}
      subtitle={
        isPassedOn
          ? t('fees.passedOn', { date })
          : t(`fees.states.${state}.note`, { date })
      }
      hasShortTexts
      status={t(`fees.states.${state}.label`)}
      onPress={() => navigation.navigate('PaymentSlip', { feeId: fee.id })}
    />
  );
}

export default FeeCard;
