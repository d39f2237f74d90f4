import React from 'react';

import { useStackNavigation } from '../../hooks';
import AppointmentCard from './AppointmentCard';
import { useNextAppointment } from './use-next-appointment';

function NextAppointmentCard(): React.JSX.Element | null {
  const navigation = useStackNavigation();
  const appointment = useNextAppointment();

  if (!appointment) {
    return null;
  }
  return (
    <AppointmentCard
      appointment={appointment}
      onPress={() => navigation.navigate('Appointment', { appointment })}
    />
  );
}

export default NextAppointmentCard;
