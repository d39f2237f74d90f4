import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { StatusChip } from '../../components/feedback/StatusChip';
import { PAYMENT_CHIPS, REVIEW_REASON_LABELS } from './treasury-labels';

/** The payment's status, or why it is in review. */
export function PaymentStatusChip({
  payment: { status, reviewReason },
}: {
  payment: Schemas['PaymentItem'];
}): ReactElement {
  return status === 'in_review' && reviewReason ? (
    <StatusChip label={REVIEW_REASON_LABELS[reviewReason]} tone="warning" />
  ) : (
    <StatusChip {...PAYMENT_CHIPS[status]} />
  );
}
