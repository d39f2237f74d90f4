import React from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton, WrappingRow } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { AppointmentDetailRead } from '../../services/api';
import { getAppointmentState } from '../../services/appointments/appointment-state';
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
      <WrappingRow minimumCellWidth={110}>
        <PillButton
          compact
          variant="outline"
          label={t('appointments.details')}
          onPress={openDetail}
        />
        <CancelAppointmentButton
          compact
          appointment={appointment}
          label={t('common.cancel')}
        />
      </WrappingRow>
    </AppointmentCard>
  );
}

export default AppointmentListItem;
