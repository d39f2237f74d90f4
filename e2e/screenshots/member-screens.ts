import { randomUUID } from 'node:crypto';

import {
  createScreen,
  createTabScreen,
  extendScreen,
  fillField,
  pressControl,
  type AppScreen,
  type Texts,
} from './app-screen';
import type { RecordReader } from './demo-records';

function listBookingScreens(texts: Texts): AppScreen[] {
  const chooseFirst = pressControl(/./, 'radio');
  const booking = createScreen('Booking');
  const professional = extendScreen(
    booking,
    'BookingProfessional',
    chooseFirst,
  );
  const procedure = extendScreen(professional, 'BookingProcedure', chooseFirst);
  const schedule = extendScreen(procedure, 'BookingSchedule', chooseFirst);
  const patient = extendScreen(
    schedule,
    'BookingPatient',
    pressControl(/^\d\d:\d\d$/, 'radio'),
    pressControl(texts.common.continue),
  );
  const review = extendScreen(patient, 'BookingReview', chooseFirst);
  return [booking, professional, procedure, schedule, patient, review];
}

async function listAppointmentScreens(
  { appointments }: Texts,
  { findItem }: RecordReader,
): Promise<AppScreen[]> {
  const appointment = await findItem('/appointments', 'scheduled');
  const imminentAppointment = {
    ...appointment,
    // An unknown id keeps the server's record from replacing this copy.
    id: randomUUID(),
    cancellableUntil: new Date(0).toISOString(),
  };
  const pressCancel = pressControl(appointments.cancellation.open);
  return [
    createScreen('Appointments'),
    extendScreen(
      createScreen('Appointments'),
      'AppointmentsPast',
      pressControl(appointments.periods.past.label, 'tab'),
    ),
    createScreen('Appointment', { appointment }),
    extendScreen(
      createScreen('Appointment', { appointment }),
      'AppointmentCancel',
      pressCancel,
    ),
    extendScreen(
      createScreen('Appointment', { appointment: imminentAppointment }),
      'AppointmentTooLate',
      pressCancel,
    ),
    createScreen('BookingSuccess', { appointment }),
  ];
}

async function listDeclarationScreens({
  findItem,
}: RecordReader): Promise<AppScreen[]> {
  const declarationId = (await findItem('/declarations', 'ready')).id;
  const rejectedId = (await findItem('/declarations', 'rejected')).id;
  return [
    createScreen('Declarations'),
    createScreen('NewDeclaration'),
    createScreen('DeclarationDetail', { declarationId }),
    createScreen(
      'DeclarationDetail',
      { declarationId: rejectedId },
      'DeclarationRejected',
    ),
    createScreen('DeclarationPdf', { declarationId }),
  ];
}

async function listFeeScreens(
  { slip, slipCheck }: Texts,
  { getRecord, findItem }: RecordReader,
): Promise<AppScreen[]> {
  const {
    id: feeId,
    referenceMonth,
    slipDigitalLine,
  } = await findItem('/fees', 'overdue');
  const oldestYear = Math.min(...(await getRecord('/fees')).years);
  const paidFee = await findItem(`/fees?year=${oldestYear}`, 'paid');
  return [
    createScreen('Fees'),
    createScreen('PaymentSlip', { feeId }),
    createScreen('PaymentSlip', { feeId: paidFee.id }, 'PaidFee'),
    createScreen('SlipPdf', { feeId, referenceMonth }),
    createScreen('SlipCheck'),
    extendScreen(
      createScreen('SlipCheck'),
      'SlipCheckVerdict',
      fillField(slip.digitalLine, slipDigitalLine),
      pressControl(slipCheck.submit),
    ),
    createScreen('Statement'),
  ];
}

async function listAccountScreens(
  { auth, common, dependents, settings }: Texts,
  { findItem }: RecordReader,
): Promise<AppScreen[]> {
  const dependentForm = createScreen('DependentForm', {
    dependent: await findItem('/dependents'),
  });
  return [
    ...[
      'RestrictedArea',
      'MyData',
      'ReplacePassword',
      'CardPhoto',
      'Dependents',
      'AccountDeletion',
      'DataExport',
      'Settings',
    ].map(route => createScreen(route)),
    dependentForm,
    extendScreen(
      dependentForm,
      'DependentDelete',
      pressControl(dependents.delete),
    ),
    extendScreen(
      createScreen('DependentForm', {}),
      'DependentInvalid',
      pressControl(common.save),
    ),
    extendScreen(
      createScreen('RestrictedArea'),
      'SignOut',
      pressControl(auth.signOut),
    ),
    extendScreen(
      createScreen('Settings'),
      'Language',
      pressControl(settings.language),
    ),
  ];
}

export async function listMemberScreens(
  texts: Texts,
  records: RecordReader,
): Promise<AppScreen[]> {
  return [
    ...['Home', 'Services', 'More'].map(tab => createTabScreen(tab)),
    createScreen('MembershipCard'),
    createScreen('Inbox'),
    ...listBookingScreens(texts),
    ...(await listAppointmentScreens(texts, records)),
    ...(await listDeclarationScreens(records)),
    ...(await listFeeScreens(texts, records)),
    ...(await listAccountScreens(texts, records)),
  ];
}
