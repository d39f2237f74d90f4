import { fireEvent, screen } from '@testing-library/react-native';

import {
  TIMEOUT_REPLY,
  createErrorReply,
  openScreen,
  pressButton,
  pressTab,
  renderApp,
} from '../../support';

const cleaning = {
  id: 'appointment-1',
  status: 'scheduled',
  startsAt: '2027-01-14T09:30:00-03:00',
  endsAt: '2027-01-14T10:00:00-03:00',
  cancellableUntil: '2027-01-13T09:30:00-03:00',
  professionalName: 'Dra. Helena Prado',
  professionalPhotoUrl: null,
  procedureName: 'Limpeza dental',
  patientDependentId: null,
  patientName: 'Mariana Alves Rocha',
  cancellationReason: null,
};

const bookingReplies = {
  'GET /professionals': {
    items: [
      {
        id: 'helena',
        name: 'Dra. Helena Prado',
        nextFreeAt: cleaning.startsAt,
      },
    ],
  },
  'GET /procedures': {
    items: [{ id: 'cleaning', name: 'Limpeza dental', durationMin: 30 }],
  },
  'GET /slots': {
    items: [
      { id: 'slot-1', startsAt: '2027-01-14T09:30:00-03:00' },
      { id: 'slot-2', startsAt: '2027-02-02T22:00:00-03:00' },
    ],
  },
  'GET /dependents': { items: [] },
};

async function openAppointments(items: object[], replies = {}) {
  const app = await renderApp({
    signedIn: true,
    replies: { 'GET /appointments': { items, nextCursor: null }, ...replies },
  });
  await openScreen('Appointments');
  return app;
}

async function chooseOptions(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(await screen.findByRole('radio', { name }));
  }
}

async function openCalendar(replies = {}) {
  await openAppointments([], { ...bookingReplies, ...replies });
  await pressButton('Book an appointment');
  await chooseOptions(/Dental/, /Helena/, /Limpeza/);
}

test('an empty list says so', async () => {
  await openAppointments([]);

  expect(await screen.findByText('No appointments yet')).toBeVisible();
});

test('a scheduled appointment that has ended shows as past', async () => {
  await openAppointments([
    { ...cleaning, endsAt: '2027-01-09T10:00:00-03:00' },
  ]);

  await screen.findByText('Limpeza dental · 09:30');

  expect(screen.queryByText('Scheduled')).toBeNull();
});

test('a confirmed cancellation is sent', async () => {
  const route = 'DELETE /appointments/appointment-1';
  const { api } = await openAppointments([cleaning], { [route]: {} });

  await pressButton('Cancel');
  await pressButton('Yes, cancel');

  await screen.findByText('Appointment cancelled');
  expect(api.getRequests(route)).toHaveLength(1);
});

test("the server's late refusal offers the union's contacts", async () => {
  await openAppointments([cleaning], {
    'DELETE /appointments/appointment-1': createErrorReply(
      422,
      'cancellation_too_late',
    ),
  });

  await pressButton('Cancel');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('Contact the union to cancel')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call' })).toBeVisible();
});

test("the next month opens on its first free day, in the union's zone", async () => {
  await openCalendar();

  await pressButton('Next month');

  expect(
    screen.getByRole('radio', { name: 'Tuesday, 2 February' }),
  ).toBeChecked();
});

test('going back keeps the chosen time', async () => {
  await openCalendar();
  await chooseOptions('09:30');
  await pressButton('Continue');

  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: '09:30' })).toBeChecked();
});

test('a refusal that another time cannot resolve stays on the review', async () => {
  await openCalendar({
    'POST /appointments': createErrorReply(422, 'appointment_limit_reached'),
  });
  await chooseOptions('09:30');
  await pressButton('Continue');
  await chooseOptions(/For me/);

  await pressButton('Confirm appointment');

  expect(await screen.findByText(/already has two/)).toBeVisible();
});

test('the review warns when the time is already too near to cancel', async () => {
  await openCalendar({
    'GET /slots': {
      items: [{ id: 'slot-1', startsAt: '2027-01-11T09:30:00-03:00' }],
    },
  });
  await chooseOptions('09:30');
  await pressButton('Continue');

  await chooseOptions(/For me/);

  expect(await screen.findByText(/less than 24 hours away/)).toBeVisible();
});

test('a dependent can be added without leaving the booking', async () => {
  await openCalendar();
  await chooseOptions('09:30');
  await pressButton('Continue');
  await pressButton('Add dependent');
  await screen.findByText('New dependent');

  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: /For me/ })).toBeVisible();
});

test('a booking started from the past appointments returns to the upcoming ones', async () => {
  await openAppointments([], bookingReplies);
  await pressTab('Past');
  await pressButton('Book an appointment');

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Upcoming' })).toBeSelected();
});

test('a booking without a response asks to confirm again', async () => {
  await openCalendar({ 'POST /appointments': TIMEOUT_REPLY });
  await chooseOptions('09:30');
  await pressButton('Continue');
  await chooseOptions(/For me/);

  await pressButton('Confirm appointment');

  expect(
    await screen.findByText('We do not know whether it was booked'),
  ).toBeVisible();
});
