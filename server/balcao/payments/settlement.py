"""Turns payments into statement entries. Callers hold `lock_ledger`."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal
from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_union_today
from balcao.core.database import get_record
from balcao.fees.ledger import Entry, FeeBalance, Posting, post_entries
from balcao.fees.models import EntryKind, Fee
from balcao.payments.models import Payment
from balcao.slips.lifecycle import queue_reopened_slip, withdraw_slips


class PaidAmounts(Protocol):
    """`interest` and `discount` are those that the payment's file reports."""

    paid_at: date
    amount: Decimal
    interest: Decimal
    discount: Decimal


def compute_difference(payment: PaidAmounts, fee: Fee | FeeBalance) -> Decimal:
    """Return how much more than expected was paid: negative for a short payment."""
    return payment.amount - (fee.outstanding_amount + payment.interest - payment.discount)


def build_settlement(
    payment: PaidAmounts, fee: Fee | FeeBalance, difference_reason: str | None = None
) -> Posting:
    """Build the entries that take `fee` to zero. Any difference needs `difference_reason`."""
    difference = compute_difference(payment, fee)
    difference_kind = EntryKind.INTEREST if difference > 0 else EntryKind.DISCOUNT
    entries = [
        Entry(EntryKind.INTEREST, -payment.interest, "Juros e multa pagos"),
        Entry(EntryKind.DISCOUNT, payment.discount, "Desconto concedido no pagamento"),
        Entry(difference_kind, -difference, difference_reason),
        Entry(EntryKind.PAYMENT, payment.amount),
    ]
    return Posting(fee, payment.paid_at, entries)


async def settle_fees(session: AsyncSession, settlements: Sequence[Posting]) -> None:
    """Post `settlements`, and withdraw the slips that could still be paid."""
    await post_entries(session, settlements)
    await withdraw_slips(session, [settlement.fee.id for settlement in settlements])


async def undo_settlement(session: AsyncSession, payment: Payment, reason: str) -> None:
    """Make the fee of an applied `payment` owe what it owed before, with a new slip."""
    assert payment.fee_id and payment.settled_amount  # noqa: PT018
    fee = await get_record(session, Fee, payment.fee_id, for_update=True)
    entries = [
        Entry(EntryKind.PAYMENT_REVERSAL, -payment.amount, reason),
        Entry(EntryKind.ADJUSTMENT_REVERSAL, payment.amount - payment.settled_amount, reason),
    ]
    await post_entries(session, [Posting(fee, get_union_today(), entries)])
    await queue_reopened_slip(session, fee)
