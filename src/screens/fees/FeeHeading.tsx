import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge, ThemedText } from '../../components';
import type { MemberFee } from '../../services/api';
import { getFeeAmount, getFeeState } from '../../services/fees/fee-state';
import { spacing } from '../../themes';
import { countDaysBetween, formatDate, formatMoney } from '../../utils';
import { FEE_TONES } from './fee-tones';

interface FeeHeadingProps {
  fee: MemberFee;
  today: string;
}

function FeeHeading({ fee, today }: FeeHeadingProps): React.JSX.Element {
  const { t } = useTranslation();
  const state = getFeeState(fee, today);
  const label =
    state === 'overdue'
      ? t('slip.overdueDays', { count: countDaysBetween(fee.dueDate, today) })
      : t(`fees.states.${state}.label`);

  return (
    <View style={styles.heading}>
      <View>
        <StatusBadge label={label} tone={FEE_TONES[state]} />
      </View>
      <ThemedText variant="display" centered>
        {formatMoney(getFeeAmount(fee))}
      </ThemedText>
      <ThemedText color="textMuted" centered>
        {t('slip.feeOf', {
          month: formatDate(fee.referenceMonth, t('common.monthPattern')),
        })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});

export default FeeHeading;
