import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, RowContent, ThemedText } from '../../components';
import type { StatementItem } from '../../services/api';
import { spacing } from '../../themes';
import { formatDate, formatMoney, isNegativeAmount } from '../../utils';

interface StatementRowProps {
  entry: StatementItem;
}

function StatementRow({ entry }: StatementRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const isCharge = isNegativeAmount(entry.amount);
  const month = formatDate(entry.referenceMonth, 'MMM/YY');

  return (
    <View accessible tabIndex={0} style={styles.row}>
      <IconDisc
        icon={isCharge ? ArrowUpRight : ArrowDownLeft}
        tone={isCharge ? 'neutral' : 'success'}
      />
      <RowContent
        title={`${t(`statement.kinds.${entry.kind}`)} · ${month}`}
        subtitle={[formatDate(entry.date), entry.reason]
          .filter(Boolean)
          .join(' · ')}
        accessory={
          <View style={styles.amounts}>
            <ThemedText
              variant="bodyStrong"
              color={isCharge ? 'text' : 'success'}
            >
              {`${isCharge ? '' : '+'}${formatMoney(entry.amount)}`}
            </ThemedText>
            <ThemedText variant="caption" color="textMuted">
              {t('statement.rowBalance', {
                amount: formatMoney(entry.balance),
              })}
            </ThemedText>
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  amounts: { alignItems: 'flex-end', marginLeft: 'auto' },
});

export default StatementRow;
