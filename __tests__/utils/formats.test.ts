import {
  countDaysBetween,
  formatCpf,
  formatDate,
  formatMoney,
  formatPhone,
  formatTime,
  getUnionDay,
  isValidCpf,
  isValidPhone,
} from '../../src/utils';

test.each([
  ['529', '529'],
  ['5299', '529.9'],
  [' 529.982.247-25\n', '529.982.247-25'],
  ['529982247259', '529.982.247-25'],
])('formatCpf(%j) is %s', (text, expected) => {
  expect(formatCpf(text)).toBe(expected);
});

test.each([
  ['529.982.247-25', true],
  ['16899535009', true],
  ['529.982.247-35', false],
  ['529.982.247-26', false],
  ['111.111.111-11', false],
  ['5299822472', false],
])('isValidCpf(%s) is %s', (text, expected) => {
  expect(isValidCpf(text)).toBe(expected);
});

test.each([
  ['1935550100', '(19) 3555-0100'],
  ['+55 19 99555-0100', '(19) 99555-0100'],
  ['5519995550100', '(19) 99555-0100'],
  ['55 19 99555-0100', '(19) 99555-0100'],
  ['\u202a+55 19 99555-0100\u202c', '(19) 99555-0100'],
  ['019 99555-0100', '(19) 99555-0100'],
  ['55995550100', '(55) 99555-0100'],
  ['(55) 99555-01009', '(55) 99555-0100'],
])('formatPhone(%s) is %s', (text, expected) => {
  expect(formatPhone(text)).toBe(expected);
});

test.each([
  ['(19) 99555-0100', true],
  ['(19) 9555-0100', false],
  ['99555-0100', false],
])('isValidPhone(%s) is %s', (text, expected) => {
  expect(isValidPhone(text)).toBe(expected);
});

test.each([
  ['38.00', 'R$\u00a038,00'],
  ['-1234.5', '-R$\u00a01.234,50'],
  ['-0.00', 'R$\u00a00,00'],
  ['99999999.99', 'R$\u00a099.999.999,99'],
])('formatMoney(%s) is %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  ['2027-01-11T02:59:59Z', '2027-01-10'],
  ['2027-01-11T03:00:00Z', '2027-01-11'],
])("at %s the union's day is %s", (instant, expected) => {
  expect(getUnionDay(-180, Date.parse(instant))).toBe(expected);
});

test('a timestamp is formatted in its own offset', () => {
  expect(formatDate('2027-01-14T23:30:00-04:00')).toBe('14/01/2027');
  expect(formatTime('2027-01-14T23:30:00-04:00')).toBe('23:30');
});

test('days are counted by calendar date', () => {
  expect(countDaysBetween('2026-12-15T23:00:00-03:00', '2027-01-10')).toBe(26);
});
