import { useEffect } from 'react';

import { useIsSignedIn } from '../../hooks';
import { usePlatform } from '../../platform';
import { appointmentsApi } from '../../services/appointments/appointments-api';
import { replaceReminders } from '../../services/notifications/appointment-reminders';
import { useNotificationsSetting } from './use-notifications-setting';

/** Keeps the device's reminders equal to the member's upcoming appointments. */
export function useAppointmentReminders(): void {
  const { push } = usePlatform();
  const isSignedIn = useIsSignedIn();
  const { isEnabled } = useNotificationsSetting();
  const { currentData } = appointmentsApi.useListAppointmentPagesInfiniteQuery(
    'upcoming',
    { skip: !isSignedIn || !isEnabled },
  );
  const isTurnedOff = !isSignedIn || isEnabled === false;

  useEffect(() => {
    const appointments = isTurnedOff
      ? []
      : currentData?.pages.flatMap(page => page.items);
    if (appointments) {
      void replaceReminders(push, appointments);
    }
  }, [push, isTurnedOff, currentData]);
}
