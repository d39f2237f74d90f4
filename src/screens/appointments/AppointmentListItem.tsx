import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { AppointmentDetailRead } from '../../services/api';
import { getAppointmentState } from '../../services/appointments/appointment-state';
import { spacing } from '../../themes';
import AppointmentCard from './AppointmentCard';
import CancelAppointmentButton from './CancelAppointmentButton';

interface AppointmentListItemProps {
  appointment: AppointmentDetailRead;
}

function AppointmentListItem({
  appointment,
}: AppointmentListItemProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openDetail = (): void =>
    navigation.navigate('Appointment', { appointment });

  if (getAppointmentState(appointment) !== 'scheduled') {
    return (
      <AppointmentCard
        appointment={appointment}
        showStatus
        onPress={openDetail}
      />
    );
  }
  return (
    <AppointmentCard appointment={appointment} showStatus>
      <View style={styles.actions}>
        <PillButton
          compact
          variant="outline"
          label={t('appointments.details')}
          onPress={openDetail}
          style={styles.action}
        />
        <CancelAppointmentButton
          compact
          appointment={appointment}
          label={t('common.cancel')}
          style={styles.action}
        />
      </View>
    </AppointmentCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexBasis: 110 },
});

export default AppointmentListItem;
