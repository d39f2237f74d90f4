"""What staff do with one payment: record it, assign it, resolve it or reverse it."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import ZERO
from balcao.core.database import add_record, get_record
from balcao.fees.locking import lock_ledger, lock_open_fee
from balcao.fees.notifications import notify_payments, publish_fee_changes
from balcao.payments.errors import (
    AmountMismatchError,
    PaymentNotAppliedError,
    PaymentNotInReviewError,
)
from balcao.payments.models import Payment, PaymentSource, PaymentStatus, ReviewReason
from balcao.payments.schemas import CounterPayment, PaymentAssignment, PaymentResolution
from balcao.payments.settlement import (
    build_settlement,
    compute_difference,
    settle_fees,
    undo_settlement,
)

# These are typed in by staff. Other payments are money that a bank or an employer reported.
MANUAL_SOURCES = {PaymentSource.COUNTER, PaymentSource.HISTORY}


async def lock_payment(session: AsyncSession, payment_id: UUID) -> Payment:
    await lock_ledger(session)
    return await get_record(session, Payment, payment_id, for_update=True)


async def lock_payment_in_review(session: AsyncSession, payment_id: UUID) -> Payment:
    payment = await lock_payment(session, payment_id)
    if payment.status != PaymentStatus.IN_REVIEW:
        raise PaymentNotInReviewError
    return payment


async def apply_payment(
    session: AsyncSession, payment: Payment, assignment: PaymentAssignment
) -> None:
    fee = await lock_open_fee(session, assignment.fee_id)
    if compute_difference(payment, fee) and not assignment.difference_reason:
        raise AmountMismatchError
    payment.status = PaymentStatus.APPLIED
    payment.fee_id = fee.id
    payment.settled_amount = fee.outstanding_amount
    await add_record(session, payment)
    await settle_fees(session, [build_settlement(payment, fee, assignment.difference_reason)])
    await notify_payments(session, [fee])


async def record_counter_payment(session: AsyncSession, fields: CounterPayment) -> Payment:
    payment = Payment(
        source=PaymentSource.COUNTER,
        paid_at=fields.paid_at,
        amount=fields.amount,
        interest=ZERO,
        discount=ZERO,
        note=fields.note,
    )
    await apply_payment(session, payment, fields)
    return payment


async def assign_payment(
    session: AsyncSession, payment_id: UUID, assignment: PaymentAssignment
) -> None:
    payment = await lock_payment_in_review(session, payment_id)
    if payment.review_reason == ReviewReason.UNMATCHED_REVERSAL:
        raise PaymentNotInReviewError("The item is a bank reversal, which cannot settle a fee.")
    await publish_fee_changes(session, [payment.fee_id])
    await apply_payment(session, payment, assignment)


async def resolve_payment(
    session: AsyncSession, payment_id: UUID, resolution: PaymentResolution
) -> None:
    payment = await lock_payment_in_review(session, payment_id)
    payment.status = resolution.status
    payment.note = resolution.note
    await publish_fee_changes(session, [payment.fee_id])


async def reverse_payment(session: AsyncSession, payment_id: UUID, reason: str) -> None:
    """Reopen the payment's fee. Reported money still exists, so it returns to the review queue."""
    payment = await lock_payment(session, payment_id)
    if payment.status != PaymentStatus.APPLIED:
        raise PaymentNotAppliedError
    await undo_settlement(session, payment, reason)
    payment.note = reason
    if payment.source in MANUAL_SOURCES:
        payment.status = PaymentStatus.REVERSED
    else:
        payment.status = PaymentStatus.IN_REVIEW
        payment.review_reason = ReviewReason.REVERSED
        payment.fee_id = None
