import React from 'react';
import { useTranslation } from 'react-i18next';

import { StripedCard } from '../../components';
import type { AppointmentDetailRead } from '../../services/api';
import { getAppointmentState } from '../../services/appointments/appointment-state';
import { formatDate, formatTime, getFirstName } from '../../utils';
import { APPOINTMENT_TONES } from './appointment-tones';

interface AppointmentCardProps {
  appointment: AppointmentDetailRead;
  showStatus?: boolean;
  onPress?: () => void;
  children?: React.ReactNode;
}

function AppointmentCard({
  appointment,
  showStatus = false,
  onPress,
  children,
}: AppointmentCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { startsAt, procedureName, professionalName } = appointment;
  const state = getAppointmentState(appointment);
  const subtitle = appointment.patientDependentId
    ? t('appointments.forDependent', {
        professionalName,
        firstName: getFirstName(appointment.patientName),
      })
    : professionalName;

  return (
    <StripedCard
      tone={APPOINTMENT_TONES[state]}
      date={{
        primary: formatDate(startsAt, 'D'),
        secondary: formatDate(startsAt, 'MMM').toUpperCase(),
      }}
      title={`${procedureName} · ${formatTime(startsAt)}`}
      subtitle={subtitle}
      status={showStatus ? t(`appointments.states.${state}`) : undefined}
      onPress={onPress}
    >
      {children}
    </StripedCard>
  );
}

export default AppointmentCard;
