import ScrollText from 'lucide-react-native/icons/scroll-text';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChipRow,
  IconButton,
  OfflineBanner,
  QueryView,
  ScreenLayout,
  SkeletonList,
  StateView,
  TopBar,
} from '../../components';
import { usePullToRefresh, useStackNavigation } from '../../hooks';
import { useListFeesQuery } from '../../services/api';
import OutstandingCard from './OutstandingCard';
import SlipCheckMenuRow from './SlipCheckMenuRow';
import YearFees from './YearFees';

function FeesScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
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
        {fees => <YearFees {...fees} />}
      </QueryView>
      <SlipCheckMenuRow />
    </ScreenLayout>
  );
}

export default FeesScreen;
