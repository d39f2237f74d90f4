"""The transport that tells devices about new notifications."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.live.events import LiveTopic, broadcast_event, publish_event
from balcao.notifications.models import NotificationKind


@dataclass(frozen=True)
class PushMessage:
    notification_id: UUID
    kind: NotificationKind
    member_id: UUID | None
    """`None` for a notice."""


class PushGateway(Protocol):
    async def send(self, session: AsyncSession, messages: Sequence[PushMessage]) -> None:
        """Send `messages`, which count as delivered once `session` commits.

        Raise `OSError` to have them sent again later.
        """


class LivePushGateway:
    """Signals the open apps, which then poll. A closed app polls on its own schedule."""

    async def send(self, session: AsyncSession, messages: Sequence[PushMessage]) -> None:
        member_ids = {message.member_id for message in messages if message.member_id}
        await publish_event(session, LiveTopic.NOTIFICATIONS, *member_ids)
        if any(message.kind is NotificationKind.NOTICE for message in messages):
            await broadcast_event(session, LiveTopic.NOTIFICATIONS)
