import type {
  FeeStatus,
  MemberFee,
  SlipState,
} from '../api/endpoints.generated';

// A saved fee can be weeks old, so what depends on the day is derived again here.

/** `payroll` is an unpaid fee that the employer must pass on, so the member owes no action. */
export type FeeState = FeeStatus | 'payroll';

export function isUnpaid({ status }: MemberFee): boolean {
  return status === 'open' || status === 'overdue';
}

export function getFeeState(fee: MemberFee, today: string): FeeState {
  if (!isUnpaid(fee)) {
    return fee.status;
  }
  if (fee.paymentMethod === 'payroll') {
    return 'payroll';
  }
  return fee.dueDate < today ? 'overdue' : 'open';
}

export function getSlipState(fee: MemberFee, today: string): SlipState {
  const isWrittenOff =
    fee.slipPayableUntil !== null && fee.slipPayableUntil < today;
  return isWrittenOff ? 'unavailable' : fee.slipState;
}

/** The amount to show: what is left to pay, what was paid, or else what was issued. */
export function getFeeAmount(fee: MemberFee): string {
  if (isUnpaid(fee)) {
    return fee.outstandingAmount;
  }
  return fee.status === 'paid' ? fee.paidAmount : fee.amount;
}
