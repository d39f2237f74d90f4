"""Moves slips between statuses. Callers hold `lock_ledger`, unless a function takes it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, case, func, insert, literal, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.bulk import bind_array, generate_clustered_id, match_any
from balcao.fees.locking import lock_ledger, lock_open_fee
from balcao.fees.models import Fee
from balcao.live.events import LiveTopic, publish_event
from balcao.members.models import Member, PaymentMethod
from balcao.slips.models import IS_CURRENT_SLIP, Slip, SlipStatus

STATUS_AFTER_WITHDRAWAL = case(
    (Slip.status.in_([SlipStatus.PENDING, SlipStatus.REJECTED]), SlipStatus.DISCARDED.value),
    # No remittance reaches another bank; staff write its slips off there.
    (Slip.bank_account_id.is_(None), SlipStatus.WRITTEN_OFF.value),
    else_=SlipStatus.WRITE_OFF_PENDING.value,
)


async def set_slip_status(
    session: AsyncSession, status: SlipStatus | ColumnElement[str], *conditions: ColumnElement[bool]
) -> list[UUID]:
    """Set `status` on the slips that meet `conditions`, and return their fees' ids."""
    statement = update(Slip).where(*conditions).values(status=status).returning(Slip.fee_id)
    return list(await session.scalars(statement, execution_options={"synchronize_session": False}))


async def queue_slips(session: AsyncSession, fee_ids: Sequence[UUID]) -> None:
    """Add a pending slip to each fee, none of which has a current one."""
    fee_id = func.unnest(bind_array(Slip.fee_id, fee_ids))
    source = select(generate_clustered_id(), fee_id, literal(SlipStatus.PENDING.value))
    await session.execute(insert(Slip).from_select(["id", "fee_id", "status"], source))


async def withdraw_slips(session: AsyncSession, fee_ids: Sequence[UUID]) -> list[UUID]:
    """Withdraw each fee's current slip, and return the ids of the fees that had one."""
    return await set_slip_status(
        session, STATUS_AFTER_WITHDRAWAL, match_any(Slip.fee_id, fee_ids), IS_CURRENT_SLIP
    )


async def replace_slips(session: AsyncSession, fee_ids: Sequence[UUID]) -> None:
    await withdraw_slips(session, fee_ids)
    await queue_slips(session, fee_ids)


async def queue_reopened_slip(session: AsyncSession, fee: Fee) -> None:
    """Give a fee that is owed again a slip, unless it is deducted from pay or has no payer."""
    erased_at = await session.scalar(select(Member.erased_at).where(Member.id == fee.member_id))
    if fee.payment_method == PaymentMethod.SLIP and erased_at is None:
        await replace_slips(session, [fee.id])


async def reissue_slip(session: AsyncSession, fee_id: UUID) -> Fee:
    fee = await lock_open_fee(session, fee_id)
    fee.payment_method = PaymentMethod.SLIP
    await replace_slips(session, [fee.id])
    await publish_event(session, LiveTopic.FEES, fee.member_id)
    return fee


async def resend_rejected_slips(session: AsyncSession, slip_ids: Sequence[UUID] | None) -> int:
    """Queue a new slip for each rejected one of `slip_ids`, or for every rejected slip."""
    await lock_ledger(session)
    conditions = [Slip.status == SlipStatus.REJECTED]
    if slip_ids is not None:
        conditions.append(match_any(Slip.id, slip_ids))
    fee_ids = await set_slip_status(session, SlipStatus.DISCARDED, *conditions)
    await queue_slips(session, fee_ids)
    return len(fee_ids)
