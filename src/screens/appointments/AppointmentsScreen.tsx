import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  QueryList,
  ScreenLayout,
  SegmentedTabs,
  StateView,
  TopBar,
  WriteButton,
} from '../../components';
import { useStackNavigation } from '../../hooks';
import type { AppointmentPeriod } from '../../services/api';
import { appointmentsApi } from '../../services/appointments/appointments-api';
import { spacing } from '../../themes';
import AppointmentListItem from './AppointmentListItem';

const PERIODS: AppointmentPeriod[] = ['upcoming', 'past'];

function AppointmentsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [period, setPeriod] = useState<AppointmentPeriod>('upcoming');
  const query = appointmentsApi.useListAppointmentPagesInfiniteQuery(period);

  // The booking returns to this screen, which must then show the new appointment.
  function startBooking(): void {
    setPeriod('upcoming');
    navigation.navigate('Booking');
  }

  return (
    <ScreenLayout
      header={<TopBar title={t('appointments.title')} />}
      footer={
        <WriteButton
          icon={Plus}
          label={t('appointments.book')}
          onPress={startBooking}
        />
      }
      scrollable={false}
    >
      <View style={styles.tabs}>
        <SegmentedTabs
          options={PERIODS.map(value => ({
            value,
            label: t(`appointments.periods.${value}.label`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <QueryList
        key={period}
        query={query}
        paging={query}
        items={query.currentData?.pages.flatMap(page => page.items) ?? []}
        offlineMessage={t('appointments.offline')}
        renderItem={({ item }) => <AppointmentListItem appointment={item} />}
        empty={
          <StateView
            illustration="appointments"
            title={t(`appointments.periods.${period}.emptyTitle`)}
            message={t(`appointments.periods.${period}.emptyMessage`)}
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});

export default AppointmentsScreen;
