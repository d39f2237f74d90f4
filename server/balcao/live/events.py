"""Publishes live events to every worker, through PostgreSQL's NOTIFY."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANNEL = "live_events"
# A NOTIFY payload holds under 8,000 bytes.
MEMBER_IDS_PER_EVENT = 180


class LiveTopic(StrEnum):
    APPOINTMENTS = "appointments"
    CARD = "card"
    DECLARATIONS = "declarations"
    DEPENDENTS = "dependents"
    FEES = "fees"
    NOTIFICATIONS = "notifications"
    SESSION = "session"
    """One or more of the member's sessions ended."""


class LiveEvent(BaseModel):
    topic: LiveTopic
    member_ids: Sequence[UUID] | None
    """`None` addresses every open app, a visitor's too."""


async def publish_event(session: AsyncSession, topic: LiveTopic, *member_ids: UUID) -> None:
    """Tell the open apps of `member_ids` that `topic` changed, if and when `session` commits."""
    payloads = [
        LiveEvent(
            topic=topic, member_ids=member_ids[start : start + MEMBER_IDS_PER_EVENT]
        ).model_dump_json()
        for start in range(0, len(member_ids), MEMBER_IDS_PER_EVENT)
    ]
    payload = func.unnest(literal(payloads, ARRAY(Text))).column_valued()
    await session.execute(select(func.pg_notify(CHANNEL, payload)))


async def broadcast_event(session: AsyncSession, topic: LiveTopic) -> None:
    """Tell every open app that `topic` changed, if and when `session` commits."""
    payload = LiveEvent(topic=topic, member_ids=None).model_dump_json()
    await session.execute(select(func.pg_notify(CHANNEL, payload)))
