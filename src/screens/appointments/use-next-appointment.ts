import { useIsSignedIn } from '../../hooks';
import type { AppointmentDetailRead } from '../../services/api';
import { getAppointmentState } from '../../services/appointments/appointment-state';
import { appointmentsApi } from '../../services/appointments/appointments-api';

/** Shares the query of the Upcoming tab, so opening Home saves that list for offline use. */
export function useNextAppointment(): AppointmentDetailRead | undefined {
  const { currentData } = appointmentsApi.useListAppointmentPagesInfiniteQuery(
    'upcoming',
    { skip: !useIsSignedIn() },
  );
  return currentData?.pages[0]?.items.find(
    appointment => getAppointmentState(appointment) === 'scheduled',
  );
}
