import { screen } from '@testing-library/react-native';

import {
  fillField,
  openScreen,
  pressButton,
  renderApp,
  setAirplaneMode,
} from '../../support';

const LINE = '10491234566000010004400000000646116610000003800';

const fee = {
  id: 'fee-1',
  referenceMonth: '2026-11',
  amount: '38.00',
  outstandingAmount: '38.00',
  paidAmount: '0.00',
  dueDate: '2026-12-15',
  status: 'open',
  paidAt: null,
  paymentMethod: 'slip',
  slipState: 'payable',
  slipDigitalLine: LINE,
  slipFormattedLine: '10491.23456 60000.100044 00000.000646 1 16610000003800',
  slipPdfUrl: '/slips/token',
  slipDueDate: '2026-12-15',
  slipPayableUntil: '2027-01-10',
  pixPayload: null,
  confirmationBusinessDays: 2,
  employerName: 'Boa Praça',
  beneficiaryName: 'Sindicato',
};

const noSlip = { slipDigitalLine: null, slipPayableUntil: null };

async function openFee(overrides = {}) {
  const replies = { 'GET /fees/fee-1': { ...fee, ...overrides } };
  const app = await renderApp({ signedIn: true, replies });
  await openScreen('PaymentSlip', { feeId: 'fee-1' });
  return app;
}

async function openFees(
  items: object[],
  feeCount: number,
  payrollAmount = '0.00',
) {
  const outstanding = { amount: '76.00', payrollAmount, feeCount };
  const years = items.length > 0 ? [2026] : [];
  await renderApp({
    signedIn: true,
    replies: { 'GET /fees': { items, year: 2026, years, outstanding } },
  });
  await openScreen('Fees');
}

test('a member without fees sees the empty state', async () => {
  await openFees([], 0);

  expect(await screen.findByText('No fees found')).toBeVisible();
});

test('unpaid fees of other years are pointed out', async () => {
  await openFees([fee], 2);

  expect(
    await screen.findByText('There is 1 unpaid fee in another year.'),
  ).toBeVisible();
});

test('a fee saved as open shows as overdue after its due date', async () => {
  await openFee();

  expect(await screen.findByText('26 days overdue')).toBeVisible();
});

test('the line is copied as bare digits on its last payable day', async () => {
  const { platform } = await openFee();

  await pressButton('Copy digital line');

  await screen.findByText('Digital line copied');
  expect(platform.clipboard.text).toBe(LINE);
});

test('a saved line is hidden once the bank has written it off', async () => {
  await openFee({ slipPayableUntil: '2027-01-09' });

  await screen.findByRole('button', { name: 'Ask for a new slip' });

  expect(screen.queryByText(fee.slipFormattedLine)).toBeNull();
});

test('an unregistered slip is shown as being prepared', async () => {
  await openFee({ ...noSlip, slipState: 'preparing' });

  expect(await screen.findByText('Your slip is being prepared')).toBeVisible();
});

test('a payroll fee says that the employer has not passed it on', async () => {
  await openFee({ ...noSlip, slipState: 'none', paymentMethod: 'payroll' });

  expect(await screen.findByText(/has not passed this amount/)).toBeVisible();
});

test('a line that the union did not issue gets a warning', async () => {
  await renderApp({
    signedIn: true,
    replies: { 'POST /slips/verification': { verdict: 'not_issued' } },
  });
  await openScreen('SlipCheck');

  await fillField('Digital line', fee.slipFormattedLine);
  await pressButton('Check slip');

  expect(await screen.findByText('Do not pay this slip')).toBeVisible();
});

test('a copied line is pasted and verified with one press', async () => {
  const { platform } = await renderApp({
    signedIn: true,
    replies: { 'POST /slips/verification': { verdict: 'not_issued' } },
  });
  await platform.clipboard.copyText(fee.slipFormattedLine);
  await openScreen('SlipCheck');

  await pressButton('Paste and check');

  expect(await screen.findByText('Do not pay this slip')).toBeVisible();
});

test('a statement row shows the balance after it', async () => {
  const charge = {
    id: 'entry-1',
    kind: 'charge',
    date: '2026-12-01',
    referenceMonth: '2026-11',
    amount: '-38.00',
    balance: '-76.00',
  };
  await renderApp({
    signedIn: true,
    replies: { 'GET /statement': { items: [charge], balance: '-76.00' } },
  });

  await openScreen('Statement');

  expect(await screen.findByText(/^Balance -R\$\s76,00$/)).toBeVisible();
});

test('a balance that the employer owes asks for no payment', async () => {
  await openFees([{ ...fee, paymentMethod: 'payroll' }], 1, '76.00');

  expect(await screen.findByText('You have no slip to pay.')).toBeVisible();
});

test("the newest year also lists an earlier year's unpaid fee", async () => {
  const paidFee = {
    ...fee,
    id: 'fee-2',
    referenceMonth: '2027-01',
    status: 'paid',
  };
  const { api } = await renderApp({
    signedIn: true,
    replies: {
      'GET /fees': ({ params: { year = 2027 } }) => ({
        items: [year === 2026 ? fee : paidFee],
        year,
        years: [2027, 2026, 2025],
        outstanding: { amount: '38.00', payrollAmount: '0.00', feeCount: 1 },
      }),
    },
  });

  await openScreen('Fees');

  expect(await screen.findByText('Was due on 15/12')).toBeVisible();
  expect(api.getRequests('GET /fees').map(({ params }) => params.year)).toEqual(
    [undefined, 2026],
  );
});

test('a listed slip that was never opened is readable offline', async () => {
  const outstanding = { amount: '38.00', payrollAmount: '0.00', feeCount: 1 };
  const device = await renderApp({
    signedIn: true,
    replies: {
      'GET /fees': { items: [fee], year: 2026, years: [2026], outstanding },
      'GET /fees/fee-1': fee,
    },
  });
  await openScreen('Fees');
  await screen.findByText('Overdue');
  await setAirplaneMode(device, true);

  await pressButton(/Overdue/);

  expect(await screen.findByText(fee.slipFormattedLine)).toBeVisible();
});
