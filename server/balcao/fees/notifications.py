"""Tells members about their fees: stored notifications, and live events for open screens."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.bulk import match_any
from balcao.fees.ledger import FeeBalance
from balcao.fees.models import Fee, FeeStatus
from balcao.live.events import LiveTopic, publish_event
from balcao.notifications.models import NotificationKind
from balcao.notifications.service import notify_members


async def publish_fee_changes(session: AsyncSession, fee_ids: Sequence[UUID | None]) -> None:
    member_ids = await session.scalars(select(Fee.member_id).where(match_any(Fee.id, fee_ids)))
    await publish_event(session, LiveTopic.FEES, *set(member_ids))


async def notify_new_slips(session: AsyncSession, fee_ids: Sequence[UUID]) -> None:
    """Skips paid fees: one return file can both register and settle a slip."""
    rows = await session.execute(
        select(Fee.member_id, Fee.id).where(
            match_any(Fee.id, fee_ids), Fee.status == FeeStatus.OPEN
        )
    )
    recipients = [(member_id, fee_id) for member_id, fee_id in rows]
    await notify_members(session, NotificationKind.FEE_SLIP_ISSUED, recipients)
    await publish_event(session, LiveTopic.FEES, *{member_id for member_id, _ in recipients})


async def notify_payments(session: AsyncSession, fees: Sequence[Fee | FeeBalance]) -> None:
    recipients = [(fee.member_id, fee.id) for fee in fees]
    await notify_members(session, NotificationKind.FEE_PAID, recipients)
