import type * as portuguese from '../pt-BR/appointments';

export const appointments: typeof portuguese.appointments = {
  title: 'Appointments',
  detailTitle: 'Appointment',
  book: 'Book an appointment',
  offline: 'Connect to book or cancel.',
  next: 'Next on {{time}}',
  forDependent: '{{professionalName}} · for {{firstName}}',
  details: 'Details',
  day: 'Day',
  time: 'Time',
  patient: 'Patient',
  dayPattern: 'dddd, D MMMM',
  dayPatternWithYear: 'dddd, D MMMM YYYY',
  arrival: 'Arrive a little early and bring your card.',
  cancelledByClinic: 'Cancelled by the clinic',
  periods: {
    upcoming: {
      label: 'Upcoming',
      emptyTitle: 'No appointments yet',
      emptyMessage: 'Book a doctor or a dentist for you or your dependents.',
    },
    past: {
      label: 'Past',
      emptyTitle: 'No past appointments',
      emptyMessage: 'Attended and cancelled appointments stay here.',
    },
  },
  states: {
    scheduled: 'Scheduled',
    attended: 'Attended',
    missed: 'Missed',
    cancelled: 'Cancelled',
    past: 'Past',
  },
  cancellation: {
    open: 'Cancel appointment',
    title: 'Cancel the appointment?',
    message: 'The time on {{date}} at {{time}} opens up for someone else.',
    confirm: 'Yes, cancel',
    keep: 'Keep appointment',
    done: 'Appointment cancelled',
    deadline: 'You can cancel here until {{date}} at {{time}}.',
    tooLate:
      'It is less than 24 hours away, so only the front desk can cancel this appointment.',
  },
};

export const booking: typeof portuguese.booking = {
  title: 'New appointment',
  steps: {
    specialty: 'What do you need?',
    professional: 'Choose a professional',
    procedure: 'Choose a procedure',
    schedule: 'Choose a time',
    patient: 'Who is it for?',
    review: 'Check and confirm',
  },
  specialties: {
    medical: { title: 'Medical', subtitle: 'Visits and follow-ups' },
    dental: { title: 'Dental', subtitle: 'Check-ups and treatment' },
  },
  inactiveTitle: 'You cannot book right now',
  nextFree: 'Next available: {{time}}',
  noSlots: 'No times available',
  noSlotsMessage: 'New times open often. If it is urgent, talk to us.',
  duration: '{{minutes}} min',
  change: 'Change',
  weekdayInitials: 'SMTWTFS',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  self: 'For me',
  cancellationRule: 'You can cancel in the app until 24 hours before.',
  confirm: 'Confirm appointment',
  unconfirmedTitle: 'We do not know whether it was booked',
  unconfirmedMessage:
    'No answer arrived. Confirm again: it will not be booked twice.',
  successTitle: 'Appointment booked!',
  viewAppointments: 'View my appointments',
};
