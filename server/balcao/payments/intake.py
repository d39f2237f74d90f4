"""Receives the payments of one file: each is known already, settles its fee, or goes to review."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import ZERO
from balcao.core.bulk import insert_rows, match_any
from balcao.fees.ledger import FeeBalance
from balcao.fees.models import FeeStatus
from balcao.fees.notifications import notify_payments
from balcao.live.events import LiveTopic, publish_event
from balcao.payments.models import Payment, PaymentSource, PaymentStatus, ReviewReason
from balcao.payments.settlement import build_settlement, compute_difference, settle_fees


@dataclass(slots=True)
class IncomingPayment:
    identity: str
    """The same for one payment in any file. Equal payments within a file are numbered."""
    reference: str
    fee: FeeBalance | None
    paid_at: date
    amount: Decimal
    interest: Decimal = ZERO
    discount: Decimal = ZERO
    # Set by `PaymentIntake.classify`.
    import_key: str = ""
    is_known: bool = False
    review_reason: ReviewReason | None = None


class PaymentIntake:
    """Takes a file's payments in one or more batches. To store them, hold `lock_ledger`."""

    def __init__(
        self, session: AsyncSession, source: PaymentSource, file_name: str | None = None
    ) -> None:
        self.session = session
        self.source = source
        self.file_name = file_name
        self.identity_counts: Counter[str] = Counter()

    async def classify(
        self, payments: Sequence[IncomingPayment], settled_fee_ids: set[UUID]
    ) -> None:
        """Decide what happens to each payment, adding the fees they settle to `settled_fee_ids`."""
        for payment in payments:
            self.identity_counts[payment.identity] += 1
            occurrence = self.identity_counts[payment.identity]
            payment.import_key = f"{self.source}:{payment.identity}:{occurrence}"
        is_listed = match_any(Payment.import_key, (payment.import_key for payment in payments))
        known_keys = set(await self.session.scalars(select(Payment.import_key).where(is_listed)))
        for payment in payments:
            payment.is_known = payment.import_key in known_keys
            if not payment.is_known:
                payment.review_reason = find_review_reason(payment, settled_fee_ids)
                if payment.fee and not payment.review_reason:
                    settled_fee_ids.add(payment.fee.id)

    async def store(self, payments: Sequence[IncomingPayment]) -> None:
        """Store the classified `payments` that are new, and settle their fees."""
        new_payments = [payment for payment in payments if not payment.is_known]
        await insert_rows(self.session, Payment, [self.build_row(item) for item in new_payments])
        settlements = [
            build_settlement(payment, payment.fee)
            for payment in new_payments
            if payment.fee and not payment.review_reason
        ]
        await settle_fees(self.session, settlements)
        if self.source != PaymentSource.HISTORY:
            await notify_payments(self.session, [settlement.fee for settlement in settlements])
        reviewed_fees = [item.fee for item in new_payments if item.fee and item.review_reason]
        await publish_event(self.session, LiveTopic.FEES, *{fee.member_id for fee in reviewed_fees})

    def build_row(self, payment: IncomingPayment) -> dict[str, Any]:
        fee, review_reason = payment.fee, payment.review_reason
        return {
            "id": uuid4(),
            "source": self.source,
            "import_key": payment.import_key,
            "reference": payment.reference,
            "file_name": self.file_name,
            "paid_at": payment.paid_at,
            "amount": payment.amount,
            "interest": payment.interest,
            "discount": payment.discount,
            "status": PaymentStatus.IN_REVIEW if review_reason else PaymentStatus.APPLIED,
            "review_reason": review_reason,
            "fee_id": fee.id if fee else None,
            "settled_amount": fee.outstanding_amount if fee and not review_reason else None,
        }


def find_review_reason(payment: IncomingPayment, settled_fee_ids: set[UUID]) -> ReviewReason | None:
    fee = payment.fee
    if fee is None:
        return ReviewReason.UNMATCHED
    if fee.status == FeeStatus.PAID or fee.id in settled_fee_ids:
        return ReviewReason.REPEATED
    if fee.status == FeeStatus.CANCELLED:
        return ReviewReason.FEE_CANCELLED
    difference = compute_difference(payment, fee)
    if difference == 0:
        return None
    return ReviewReason.SHORT if difference < 0 else ReviewReason.EXCESS
