import { cursorPaging } from '../api/cursor-paging';
import {
  generatedApi,
  type AppointmentListRead,
  type AppointmentPeriod,
} from '../api/endpoints.generated';

export const appointmentsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      // Saved free slots would be wrong, and the saved list already holds each appointment.
      listSlots: { extraOptions: { saving: 'never' } },
      listProfessionals: { extraOptions: { saving: 'never' } },
      listProcedures: { extraOptions: { saving: 'never' } },
      getAppointment: { extraOptions: { saving: 'never' } },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listAppointmentPages: build.infiniteQuery<
        AppointmentListRead,
        AppointmentPeriod,
        string | null
      >({
        infiniteQueryOptions: cursorPaging,
        query: ({ queryArg, pageParam }) => ({
          url: '/appointments',
          params: { period: queryArg, cursor: pageParam ?? undefined },
        }),
        providesTags: ['Appointments'],
      }),
    }),
  });
