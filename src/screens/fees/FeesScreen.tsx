import ScrollText from 'lucide-react-native/icons/scroll-text';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ChipRow,
  IconButton,
  OfflineBanner,
  QueryView,
  ScreenLayout,
  SkeletonList,
  StateView,
  TopBar,
} from '../../components';
import { usePullToRefresh, useStackNavigation, useUnionDay } from '../../hooks';
import { useListFeesQuery } from '../../services/api';
import { isUnpaid } from '../../services/fees/fee-state';
import FeeCard from './FeeCard';
import OutstandingCard from './OutstandingCard';
import SlipCheckMenuRow from './SlipCheckMenuRow';

function FeesScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useUnionDay();
  const [year, setYear] = useState<number>();
  // The default query has the total and the years, and stays while another year loads.
  const overview = useListFeesQuery({}).currentData;
  const query = useListFeesQuery(year === overview?.year ? {} : { year });
  const pullToRefresh = usePullToRefresh();

  return (
    <ScreenLayout
      header={
        <TopBar
          title={t('fees.title')}
          actions={
            <IconButton
              icon={ScrollText}
              label={t('statement.title')}
              onPress={() => navigation.navigate('Statement')}
            />
          }
        />
      }
      {...pullToRefresh}
    >
      {query.currentData && <OfflineBanner />}
      {overview && overview.years.length > 0 && (
        <>
          <OutstandingCard outstanding={overview.outstanding} />
          <ChipRow
            options={overview.years.map(value => ({
              value,
              label: String(value),
            }))}
            value={year ?? overview.year}
            onChange={setYear}
          />
        </>
      )}
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="card" />}
        isEmpty={({ items }) => items.length === 0}
        empty={
          <StateView
            illustration="fees"
            title={t('fees.emptyTitle')}
            message={t('fees.emptyMessage')}
          />
        }
      >
        {({ items, outstanding }) => {
          const count = outstanding.feeCount - items.filter(isUnpaid).length;
          return (
            <>
              {count > 0 && (
                <Banner
                  tone="warning"
                  message={t('fees.unpaidInOtherYears', { count })}
                />
              )}
              {items.map(fee => (
                <FeeCard key={fee.id} fee={fee} today={today} />
              ))}
            </>
          );
        }}
      </QueryView>
      <SlipCheckMenuRow />
    </ScreenLayout>
  );
}

export default FeesScreen;
