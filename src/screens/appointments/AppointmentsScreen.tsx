import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  OfflineBanner,
  PillButton,
  QueryView,
  ScreenLayout,
  SegmentedTabs,
  SkeletonList,
  StateView,
  TopBar,
  WriteButton,
} from '../../components';
import { usePullToRefresh, useStackNavigation } from '../../hooks';
import type { AppointmentPeriod } from '../../services/api';
import { appointmentsApi } from '../../services/appointments/appointments-api';
import AppointmentListItem from './AppointmentListItem';

const PERIODS: AppointmentPeriod[] = ['upcoming', 'past'];

function AppointmentsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const query = appointmentsApi.useListAppointmentPagesInfiniteQuery(period);
  const pullToRefresh = usePullToRefresh(query);

  return (
    <ScreenLayout
      header={<TopBar title={t('appointments.title')} />}
      footer={
        <WriteButton
          icon={Plus}
          label={t('appointments.book')}
          onPress={() => navigation.navigate('Booking')}
        />
      }
      {...pullToRefresh}
    >
      <OfflineBanner message={t('appointments.offline')} />
      <SegmentedTabs
        options={PERIODS.map(value => ({
          value,
          label: t(`appointments.periods.${value}.label`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList shape="card" />}
        isEmpty={({ pages }) => pages[0]?.items.length === 0}
        empty={
          <StateView
            illustration="appointments"
            title={t(`appointments.periods.${period}.emptyTitle`)}
            message={t(`appointments.periods.${period}.emptyMessage`)}
          />
        }
      >
        {({ pages }) =>
          pages
            .flatMap(page => page.items)
            .map(item => (
              <AppointmentListItem key={item.id} appointment={item} />
            ))
        }
      </QueryView>
      {query.hasNextPage && (
        <PillButton
          variant="outline"
          label={t('appointments.showOlder')}
          pending={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </ScreenLayout>
  );
}

export default AppointmentsScreen;
