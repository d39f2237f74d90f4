import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, ScreenLayout, StateView, TopBar } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { AppointmentDetailRead } from '../../services/api';
import AppointmentCard from '../appointments/AppointmentCard';

type BookingSuccessScreenProps = StaticScreenProps<{
  appointment: AppointmentDetailRead;
}>;

function BookingSuccessScreen({
  route,
}: BookingSuccessScreenProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ScreenLayout
      header={<TopBar />}
      footer={
        <PillButton
          label={t('booking.viewAppointments')}
          onPress={navigation.goBack}
        />
      }
    >
      <StateView
        illustration="success"
        title={t('booking.successTitle')}
        message={t('appointments.arrival')}
      >
        <View style={styles.card}>
          <AppointmentCard appointment={route.params.appointment} />
        </View>
      </StateView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'stretch' },
});

export default BookingSuccessScreen;
