import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  OfflineBanner,
  ScreenLayout,
  StatusBadge,
  TopBar,
} from '../../components';
import type { AppointmentDetailRead } from '../../services/api';
import {
  getAppointmentState,
  isTooLateToCancel,
} from '../../services/appointments/appointment-state';
import { appointmentsApi } from '../../services/appointments/appointments-api';
import { formatDate, formatTime } from '../../utils';
import { APPOINTMENT_TONES } from './appointment-tones';
import AppointmentSummary from './AppointmentSummary';
import CancelAppointmentButton from './CancelAppointmentButton';

/** The list's copy shows at once, offline too, until the current one loads. */
type AppointmentScreenProps = StaticScreenProps<{
  appointment: AppointmentDetailRead;
}>;

function AppointmentScreen({
  route,
}: AppointmentScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currentData: appointment = route.params.appointment } =
    appointmentsApi.useGetAppointmentQuery({
      appointmentId: route.params.appointment.id,
    });
  const state = getAppointmentState(appointment);
  const isScheduled = state === 'scheduled';
  const cancellationHint = isTooLateToCancel(appointment)
    ? t('appointments.cancellation.tooLate')
    : t('appointments.cancellation.deadline', {
        date: formatDate(appointment.cancellableUntil, 'DD/MM'),
        time: formatTime(appointment.cancellableUntil),
      });

  return (
    <ScreenLayout
      header={<TopBar title={t('appointments.detailTitle')} />}
      footer={
        isScheduled && (
          <CancelAppointmentButton
            appointment={appointment}
            label={t('appointments.cancellation.open')}
          />
        )
      }
    >
      <OfflineBanner message={t('appointments.offline')} />
      <View style={styles.status}>
        <StatusBadge
          label={t(`appointments.states.${state}`)}
          tone={APPOINTMENT_TONES[state]}
        />
      </View>
      <AppointmentSummary {...appointment} />
      {isScheduled && (
        <Banner
          tone="info"
          title={t('appointments.arrival')}
          message={cancellationHint}
        />
      )}
      {appointment.cancellationReason !== null && (
        <Banner
          tone="danger"
          title={t('appointments.cancelledByClinic')}
          message={appointment.cancellationReason}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: 'center' },
});

export default AppointmentScreen;
