import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import { expect, postToApi, test, type MemberApp } from './support';

/** Creates a dentist for this test alone, and returns their name. */
async function createDentist(
  request: APIRequestContext,
  options: { slotHoursAhead: number[]; bookedByMemberId?: string },
): Promise<string> {
  const professionalName = `Dra. Vera ${randomUUID().slice(0, 6)}`;
  await postToApi(request, '/dev/practices', { professionalName, ...options });
  return professionalName;
}

function getOption(app: MemberApp, name: string | RegExp) {
  return app.page.getByRole('radio', { name });
}

async function openTimes(app: MemberApp, dentistName: string): Promise<void> {
  await app.pressButton('Book an appointment');
  await getOption(app, 'Dental').click();
  await getOption(app, dentistName).click();
  await getOption(app, 'Profilaxia').click();
}

async function reviewFirstTime(
  app: MemberApp,
  dentistName: string,
  patientName: string,
): Promise<void> {
  await app.pressButton('Appointments');
  await openTimes(app, dentistName);
  await getOption(app, /^\d\d:\d\d$/).click();
  await app.pressButton('Continue');
  await getOption(app, patientName).click();
}

test('a dental slot booked for a dependent is upcoming and no longer offered', async ({
  app,
  createMember,
  request,
}) => {
  const dentistName = await createDentist(request, { slotHoursAhead: [72] });
  await app.signIn(await createMember({ dependentNames: ['Davi Lima'] }));

  await reviewFirstTime(app, dentistName, 'Davi Lima');
  await app.pressButton('Confirm appointment');
  await app.pressButton('View my appointments');

  await expect(app.getText(`${dentistName} · for Davi`)).toBeVisible();
  await expect(app.getText('Scheduled')).toBeVisible();
  await app.pressButton('Book an appointment');
  await getOption(app, 'Dental').click();
  await expect(getOption(app, dentistName)).toContainText('No times available');
});

test('cancelling ten hours ahead asks to contact the union', async ({
  app,
  member,
  request,
}) => {
  await createDentist(request, {
    slotHoursAhead: [10],
    bookedByMemberId: member.id,
  });
  await app.signIn(member);
  await app.pressButton('Appointments');

  await app.pressButton('Cancel');

  await expect(app.getText('Contact the union to cancel')).toBeVisible();
  await app.relaunch();
  await app.pressButton('Appointments');
  await expect(app.getText('Scheduled')).toBeVisible();
});

test('the second of two phones to confirm the last slot is told that it is gone', async ({
  app,
  createApp,
  createMember,
  request,
}) => {
  const dentistName = await createDentist(request, {
    slotHoursAhead: [72, 120],
  });
  const secondApp = await createApp();
  for (const phone of [app, secondApp]) {
    await phone.signIn(await createMember());
    await reviewFirstTime(phone, dentistName, 'For me');
  }

  await app.pressButton('Confirm appointment');
  await expect(app.getText('Appointment booked!')).toBeVisible();
  await secondApp.pressButton('Confirm appointment');

  await expect(
    secondApp.getText('This time is no longer available'),
  ).toBeVisible();
  await expect(secondApp.getText('Choose a time')).toBeVisible();
  await expect(getOption(secondApp, /day, /)).toHaveCount(1);
});

test('upcoming appointments are readable after an offline relaunch', async ({
  app,
  member,
  request,
}) => {
  const dentistName = await createDentist(request, {
    slotHoursAhead: [72],
    bookedByMemberId: member.id,
  });
  await app.signIn(member);
  await expect(app.getText(dentistName)).toBeVisible();

  await app.setAirplaneMode(true);
  await app.relaunch();
  await app.pressButton('Appointments');

  await expect(app.getText(dentistName)).toBeVisible();
  await expect(app.getButton('Cancel')).toBeDisabled();
});
