import type * as portuguese from '../pt-BR/fees';

export const fees: typeof portuguese.fees = {
  title: 'Fees',
  upToDate: 'Up to date · nothing to pay',
  outstanding_one: 'Outstanding · {{count}} fee',
  outstanding_other: 'Outstanding · {{count}} fees',
  overdueCount_one: '{{count}} overdue',
  overdueCount_other: '{{count}} overdue',
  unpaidInOtherYears_one: 'There is {{count}} unpaid fee in another year.',
  unpaidInOtherYears_other: 'There are {{count}} unpaid fees in other years.',
  yearTitle: 'Fees of {{year}}',
  payrollShare: 'Your employer passes on {{amount}} from your pay.',
  payrollOnly: 'Payroll deduction',
  payrollOnlyNote: 'You have no slip to pay.',
  passedOn: 'Passed on {{date}}',
  emptyTitle: 'No fees found',
  emptyMessage: 'When the union issues the first one, it appears here.',
  states: {
    open: { label: 'Open', note: 'Due on {{date}}' },
    overdue: { label: 'Overdue', note: 'Was due on {{date}}' },
    paid: { label: 'Paid', note: 'Paid on {{date}}' },
    cancelled: { label: 'Cancelled', note: 'Nothing to pay' },
    payroll: { label: 'Payroll', note: 'Not passed on yet' },
  },
};

export const slip: typeof portuguese.slip = {
  title: 'Payment slip',
  feeTitle: 'Fee',
  feeOf: 'Fee for {{month}}',
  overdueDays_one: '{{count}} day overdue',
  overdueDays_other: '{{count}} days overdue',
  offline: 'This is the saved copy. If you have paid, do not pay again.',
  dueDate: 'Due date',
  slipDueDate: 'Slip due date',
  paidAt: 'Paid on',
  beneficiary: 'Payee',
  bank: 'Bank',
  employer: 'Employer',
  digitalLine: 'Digital line',
  copyLine: 'Copy digital line',
  lineCopied: 'Digital line copied',
  copyPix: 'Copy Pix',
  pixCopied: 'Pix code copied',
  downloadPdf: 'Download PDF',
  payOnce: 'Pay only once',
  confirmationTime_one:
    'A payment takes up to {{count}} business day to appear here.',
  confirmationTime_other:
    'A payment takes up to {{count}} business days to appear here.',
  payroll: 'Deducted from your pay',
  passedOn: 'Your employer has passed this amount on to the union.',
  notPassedOn:
    'Your employer has not passed this amount on yet. You do not need to pay a slip.',
  request: 'Ask for a new slip',
  states: {
    preparing: {
      title: 'Your slip is being prepared',
      message: 'The bank is registering it. We will tell you when it is ready.',
    },
    unavailable: {
      title: 'No valid slip',
      message: 'Do not pay an old slip for this fee. Ask for a new one.',
    },
    payment_in_review: {
      title: 'Payment under review',
      message: 'We received a payment and are checking it. Do not pay again.',
    },
  },
};

export const slipCheck: typeof portuguese.slipCheck = {
  title: 'Is this slip ours?',
  invitation: 'Check before paying and avoid scams',
  introduction:
    "Got a slip in the union's name by message, e-mail or post? Paste its numbers here before you pay.",
  hint: 'The numbers printed above the barcode.',
  wrongLength: 'A digital line has 47 or 48 digits.',
  offline: 'Connect to check a slip.',
  paste: 'Paste and check',
  submit: 'Check slip',
  openFee: 'View fee',
  verdicts: {
    payable: {
      title: 'This slip is ours',
      message: 'It is the slip of your fee for {{month}}. You can pay it.',
    },
    paid: {
      title: 'It is ours, but already paid',
      message: 'The fee for {{month}} is paid. Do not pay again.',
    },
    inactive: {
      title: 'It is ours, but not valid now',
      message: 'Do not pay this slip. See the fee for {{month}}.',
    },
    not_issued: {
      title: 'Do not pay this slip',
      message:
        'The union did not issue this slip to you. It may be a scam: tell us.',
    },
    invalid: {
      title: 'The numbers do not add up',
      message: 'Look for a missing or wrong digit and try again.',
    },
  },
};

export const statement: typeof portuguese.statement = {
  title: 'Statement',
  balance: 'Balance · up to date',
  debt: 'Balance · outstanding',
  rowBalance: 'Balance {{amount}}',
  emptyTitle: 'No entries yet',
  emptyMessage: 'Your fees and payments appear here, in order.',
  kinds: {
    charge: 'Fee',
    payment: 'Payment',
    interest: 'Interest',
    discount: 'Discount',
    cancellation: 'Cancellation',
    waiver: 'Waiver',
    payment_reversal: 'Payment reversal',
    adjustment_reversal: 'Adjustment reversal',
    reopening: 'Reopening',
  },
};
