import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailSkeleton,
  QueryView,
  ScreenLayout,
  TopBar,
} from '../../components';
import { appointmentsApi } from '../../services/appointments/appointments-api';
import AppointmentScreen from '../appointments/AppointmentScreen';

/** The appointment's screen for a notification, which knows only its id. */
function NotifiedAppointmentScreen({
  route,
}: StaticScreenProps<{ appointmentId: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const query = appointmentsApi.useGetAppointmentQuery(route.params);
  const appointment = query.currentData;

  return appointment ? (
    <AppointmentScreen route={{ params: { appointment } }} />
  ) : (
    <ScreenLayout header={<TopBar title={t('appointments.detailTitle')} />}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => null}
      </QueryView>
    </ScreenLayout>
  );
}

export default NotifiedAppointmentScreen;
