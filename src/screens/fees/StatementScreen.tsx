import ScrollText from 'lucide-react-native/icons/scroll-text';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  QueryList,
  ScreenLayout,
  SkeletonList,
  StateView,
  TopBar,
} from '../../components';
import { useGetFeeSummaryQuery } from '../../services/api';
import { feesApi } from '../../services/fees/fees-api';
import { spacing } from '../../themes';
import { isNegativeAmount } from '../../utils';
import AmountCard from './AmountCard';
import StatementRow from './StatementRow';
import { usePayrollNote } from './use-payroll-note';

function StatementScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const query = feesApi.useGetStatementPagesInfiniteQuery();
  const pages = query.currentData?.pages ?? [];
  const balance = pages[0]?.balance ?? '0.00';
  const isInDebt = isNegativeAmount(balance);
  const payrollNote = usePayrollNote(
    useGetFeeSummaryQuery().currentData?.payrollAmount,
  );

  return (
    <ScreenLayout
      header={<TopBar title={t('statement.title')} />}
      scrollable={false}
    >
      <QueryList
        query={query}
        paging={query}
        items={pages.flatMap(page => page.items)}
        header={
          <View style={styles.header}>
            <AmountCard
              label={t(isInDebt ? 'statement.debt' : 'statement.balance')}
              amount={balance}
              note={payrollNote}
              icon={ScrollText}
              tone={isInDebt ? 'warning' : 'success'}
            />
          </View>
        }
        renderItem={({ item }) => <StatementRow entry={item} />}
        skeleton={<SkeletonList shape="row" />}
        empty={
          <StateView
            illustration="statement"
            title={t('statement.emptyTitle')}
            message={t('statement.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.lg },
});

export default StatementScreen;
