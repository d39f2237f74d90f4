"""Stores notifications in the caller's transaction. They are delivered after it commits."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.bulk import generate_clustered_id
from balcao.core.clock import get_now
from balcao.core.runtime import run_after_commit
from balcao.notifications.delivery import deliver_pending_notifications
from balcao.notifications.models import Notification, NotificationKind


async def notify_member(
    session: AsyncSession, kind: NotificationKind, member_id: UUID, target_id: UUID
) -> None:
    await notify_members(session, kind, [(member_id, target_id)])


async def notify_members(
    session: AsyncSession, kind: NotificationKind, recipients: Sequence[tuple[UUID, UUID]]
) -> None:
    """Store one notification for each `(member_id, target_id)` in `recipients`, in one INSERT."""
    if not recipients:
        return
    member_ids, target_ids = zip(*recipients, strict=True)
    rows = select(
        generate_clustered_id(),
        literal(get_now(), Notification.created_at.type),
        literal(kind.value),
        func.unnest(literal(member_ids, ARRAY(Uuid))),
        func.unnest(literal(target_ids, ARRAY(Uuid))),
    )
    columns = ["id", "created_at", "kind", "member_id", "target_id"]
    await session.execute(insert(Notification).from_select(columns, rows))
    run_after_commit(session, deliver_pending_notifications)
