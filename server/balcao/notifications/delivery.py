"""Hands stored notifications to the push gateway: after each commit, and from the job process."""

import structlog
from sqlalchemy import select, update

from balcao.core.clock import get_now
from balcao.core.runtime import Runtime, open_transaction
from balcao.notifications.gateway import PushMessage
from balcao.notifications.models import Notification

BATCH_SIZE = 2000

logger = structlog.get_logger()

# Newest first, so that a billing run's backlog does not delay a notice.
PENDING_BATCH = (
    select(Notification.id)
    .where(Notification.delivered_at.is_(None))
    .order_by(Notification.created_at.desc())
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte("pending_batch")
)


async def deliver_batch(runtime: Runtime) -> int:
    async with open_transaction(runtime) as session:
        rows = await session.execute(
            update(Notification)
            .where(Notification.id == PENDING_BATCH.c.id)
            .values(delivered_at=get_now())
            .returning(Notification.id, Notification.kind, Notification.member_id)
            .execution_options(synchronize_session=False)
        )
        messages = [PushMessage(*row) for row in rows]
        if messages:
            await runtime.push_gateway.send(session, messages)
        return len(messages)


async def deliver_pending_notifications(runtime: Runtime) -> None:
    """Deliver batches until none remains or one fails. A failed batch stays pending."""
    try:
        while await deliver_batch(runtime) == BATCH_SIZE:
            continue
    except OSError as error:
        logger.warning("push_delivery_failed", error_type=type(error).__name__)
