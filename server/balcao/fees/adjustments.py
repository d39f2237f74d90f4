"""Changes to what a fee owes. Each is a new statement entry with a reason."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import MAX_AMOUNT
from balcao.core.clock import get_union_today
from balcao.fees.errors import AdjustmentTooLargeError, FeeNotCancelledError
from balcao.fees.ledger import Entry, Posting, post_entries
from balcao.fees.locking import lock_fee, lock_open_fee
from balcao.fees.models import EntryKind, Fee, FeeStatus
from balcao.fees.staff_schemas import FeeAdjustment, FeeCancellation
from balcao.slips.lifecycle import queue_reopened_slip, queue_slips, withdraw_slips


async def adjust_fee(session: AsyncSession, fee_id: UUID, adjustment: FeeAdjustment) -> Fee:
    """Add interest or a discount, and replace any slip, which has the previous amount."""
    fee = await lock_open_fee(session, fee_id)
    credit = adjustment.amount if adjustment.kind == EntryKind.DISCOUNT else -adjustment.amount
    if not 0 < fee.outstanding_amount - credit <= MAX_AMOUNT:
        raise AdjustmentTooLargeError
    await post_entry(session, fee, Entry(adjustment.kind, credit, adjustment.reason))
    await queue_slips(session, await withdraw_slips(session, [fee.id]))
    return fee


async def cancel_fee(session: AsyncSession, fee_id: UUID, cancellation: FeeCancellation) -> Fee:
    fee = await lock_open_fee(session, fee_id)
    entry = Entry(cancellation.kind, fee.outstanding_amount, cancellation.reason)
    await post_entry(session, fee, entry)
    await withdraw_slips(session, [fee.id])
    return fee


async def reopen_fee(session: AsyncSession, fee_id: UUID, reason: str) -> Fee:
    """Charge a cancelled fee's original amount again."""
    fee = await lock_fee(session, fee_id)
    if fee.status != FeeStatus.CANCELLED:
        raise FeeNotCancelledError
    await post_entry(session, fee, Entry(EntryKind.REOPENING, -fee.amount, reason))
    await queue_reopened_slip(session, fee)
    return fee


async def post_entry(session: AsyncSession, fee: Fee, entry: Entry) -> None:
    await post_entries(session, [Posting(fee, get_union_today(), [entry])])
    await session.refresh(fee)
