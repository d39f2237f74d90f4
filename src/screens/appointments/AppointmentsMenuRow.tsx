import CalendarDays from 'lucide-react-native/icons/calendar-days';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components';
import { useStackNavigation } from '../../hooks';
import { formatDate } from '../../utils';
import { useNextAppointment } from './use-next-appointment';

function AppointmentsMenuRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const next = useNextAppointment();

  return (
    <MenuRow
      icon={CalendarDays}
      title={t('appointments.title')}
      subtitle={
        next &&
        t('appointments.next', {
          time: formatDate(next.startsAt, 'DD/MM, HH:mm'),
        })
      }
      onPress={() => navigation.navigate('Appointments')}
    />
  );
}

export default AppointmentsMenuRow;
