"""Applies a return file's payments and reversals. Callers hold `lock_ledger`."""

from collections.abc import Sequence
from enum import Enum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert

from balcao.banking.amounts import ZERO
from balcao.banking.cnab.return_file import ReturnEvent, ReturnFile, ReturnMovement
from balcao.fees.ledger import BALANCE_COLUMNS, FeeBalance
from balcao.fees.models import Fee
from balcao.fees.notifications import publish_fee_changes
from balcao.payments.intake import IncomingPayment, PaymentIntake
from balcao.payments.models import Payment, PaymentStatus, ReviewReason
from balcao.payments.settlement import undo_settlement
from balcao.slips.bank_events import match_slips
from balcao.slips.lifecycle import set_slip_status
from balcao.slips.models import Slip, SlipStatus

BANK_REVERSAL_REASON = "Pagamento estornado pelo banco"


class ReversalOutcome(Enum):
    REVERSED = auto()
    IN_REVIEW = auto()
    KNOWN = auto()


def get_slip_identity(file: ReturnFile, event: ReturnEvent) -> str:
    """Without a nosso número, only the file distinguishes two payments of one amount and day."""
    slip = event.nosso_numero or f"file{file.sequence_number}"
    return f"{file.bank_code}:{file.beneficiary_code}:{slip}"


def describe_slip(event: ReturnEvent) -> str:
    return f"Nosso número {event.nosso_numero or 'em branco'}"


def build_payment(file: ReturnFile, event: ReturnEvent, fee: FeeBalance | None) -> IncomingPayment:
    paid_at = event.occurrence_date or file.generation_date
    # Caixa reports an online payment (46) again in the daily file (06): they share an identity.
    suffix = ":17" if event.movement == ReturnMovement.PAID_AFTER_WRITE_OFF else ""
    return IncomingPayment(
        identity=f"{get_slip_identity(file, event)}:{paid_at}:{event.paid_amount}{suffix}",
        reference=describe_slip(event),
        fee=fee,
        paid_at=paid_at,
        amount=event.paid_amount,
        interest=event.interest,
        discount=event.discount,
    )


async def receive_bank_payments(
    intake: PaymentIntake, account_id: UUID, file: ReturnFile, events: Sequence[ReturnEvent]
) -> list[IncomingPayment]:
    """Return the payments that were new."""
    is_listed = match_slips(account_id, events)
    rows = await intake.session.execute(
        select(Slip.nosso_numero, *BALANCE_COLUMNS)
        .join(Fee, Fee.id == Slip.fee_id)
        .where(is_listed)
    )
    fees = {nosso_numero: FeeBalance(*balance) for nosso_numero, *balance in rows}
    payments = [build_payment(file, event, fees.get(event.nosso_numero)) for event in events]
    await intake.classify(payments, settled_fee_ids=set())
    await set_slip_status(
        intake.session, SlipStatus.PAID, is_listed, Slip.status != SlipStatus.PAID
    )
    await intake.store(payments)
    return [payment for payment in payments if not payment.is_known]


def match_key_prefix(prefix: str) -> ColumnElement[bool]:
    # A range, unlike LIKE with a parameter, always uses the index.
    return (Payment.import_key >= prefix) & (Payment.import_key < f"{prefix}~")


async def reverse_bank_payment(
    intake: PaymentIntake, account_id: UUID, file: ReturnFile, event: ReturnEvent
) -> ReversalOutcome:
    """Reverse one payment of the event's slip or, if it has none, queue the event for review."""
    session = intake.session
    slip_identity = get_slip_identity(file, event)
    reversed_at = event.occurrence_date or file.generation_date
    reversal_prefix = f"{intake.source}:reversed:{slip_identity}:{reversed_at}:{event.paid_amount}:"
    movement_prefix = f"{reversal_prefix}{event.movement}:"
    # Caixa reports an online reversal (47) again in the daily file (44).
    is_repeat = exists().where(
        match_key_prefix(reversal_prefix), ~match_key_prefix(movement_prefix)
    )
    if await session.scalar(select(is_repeat)):
        return ReversalOutcome.KNOWN
    payment = await session.scalar(
        select(Payment)
        .where(
            match_key_prefix(f"{intake.source}:{slip_identity}:"),
            Payment.status.in_([PaymentStatus.APPLIED, PaymentStatus.IN_REVIEW]),
            Payment.paid_at <= reversed_at,
        )
        # Of a slip paid twice, the payment that settled the fee stays.
        .order_by(Payment.amount != event.paid_amount, Payment.status == PaymentStatus.APPLIED)
        .limit(1)
    )
    if payment is None:
        if await session.scalar(select(exists().where(match_key_prefix(movement_prefix)))):
            return ReversalOutcome.KNOWN
        return await store_unmatched_reversal(intake, file, event)
    if payment.status == PaymentStatus.APPLIED:
        await undo_settlement(session, payment, BANK_REVERSAL_REASON)
        await set_slip_status(
            session, SlipStatus.WRITE_OFF_PENDING, match_slips(account_id, [event])
        )
    payment.status = PaymentStatus.REVERSED
    payment.note = BANK_REVERSAL_REASON
    # Frees the payment's key, since the slip can be paid again on the same day.
    payment.import_key = f"{movement_prefix}{payment.id}"
    await publish_fee_changes(session, [payment.fee_id])
    return ReversalOutcome.REVERSED


async def store_unmatched_reversal(
    intake: PaymentIntake, file: ReturnFile, event: ReturnEvent
) -> ReversalOutcome:
    reversed_at = event.occurrence_date or file.generation_date
    identity = f"{get_slip_identity(file, event)}:{reversed_at}:{event.paid_amount}"
    new_id = await intake.session.scalar(
        insert(Payment)
        .values(
            source=intake.source,
            import_key=f"{intake.source}:unmatched_reversal:{identity}",
            reference=describe_slip(event),
            file_name=intake.file_name,
            paid_at=reversed_at,
            amount=event.paid_amount,
            interest=ZERO,
            discount=ZERO,
            status=PaymentStatus.IN_REVIEW,
            review_reason=ReviewReason.UNMATCHED_REVERSAL,
        )
        .on_conflict_do_nothing(index_elements=[Payment.import_key])
        .returning(Payment.id)
    )
    return ReversalOutcome.IN_REVIEW if new_id else ReversalOutcome.KNOWN
