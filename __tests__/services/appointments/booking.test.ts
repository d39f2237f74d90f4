import {
  updateDraft,
  type BookingDraft,
} from '../../../src/services/appointments/booking-draft';
import { listWeeks } from '../../../src/services/appointments/calendar';

const draft = {
  specialty: 'dental',
  professional: { id: 'helena' },
  procedure: { id: 'cleaning' },
  day: '2027-01-14',
  slot: { id: 'slot-1' },
  patient: { dependentId: null, name: 'Mariana' },
} as BookingDraft;

test('choosing the same specialty again keeps every choice', () => {
  expect(updateDraft(draft, { specialty: 'dental' })).toEqual(draft);
});

test('another specialty keeps only the patient', () => {
  expect(updateDraft(draft, { specialty: 'medical' })).toEqual({
    specialty: 'medical',
    patient: { dependentId: null, name: 'Mariana' },
  });
});

test('another day drops the slot', () => {
  expect(updateDraft(draft, { day: '2027-01-15' }).slot).toBeUndefined();
});

test('January 2027 starts on a Friday', () => {
  expect(listWeeks('2027-01')[0]).toEqual([
    ...Array(5).fill(null),
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('January 2027 ends alone in a sixth week', () => {
  expect(listWeeks('2027-01')[5]).toEqual([
    '2027-01-31',
    ...Array(6).fill(null),
  ]);
});
