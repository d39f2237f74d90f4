"""What a member or visitor can read, and which of it is unread."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    Select,
    and_,
    bindparam,
    case,
    exists,
    false,
    func,
    or_,
    select,
    true,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from balcao.core.clock import get_now
from balcao.core.database import Database
from balcao.core.digests import compute_digest
from balcao.core.errors import NotFoundError, UnauthenticatedError
from balcao.members.models import Member, MemberStatus
from balcao.notifications.models import Device, NoticeAudience, NoticeReadMarker, Notification
from balcao.notifications.schemas import InboxItem, InboxPage, NotificationContent

PAGE_SIZE = 20
PUSH_LIFETIME = timedelta(days=7)
PUSH_BODY_LENGTH = 240

IS_IN_MEMBER_AUDIENCE = and_(Member.status != MemberStatus.CANCELLED, Member.erased_at.is_(None))
IS_NOTICE = Notification.member_id.is_(None)
NEWEST_FIRST = (Notification.created_at.desc(), Notification.id.desc())
CONTENT_COLUMNS = (
    Notification.id,
    Notification.created_at,
    Notification.kind,
    Notification.target_id,
    Notification.title,
)

MemberId = ColumnExpressionArgument[Any]


def match_visible(member_id: MemberId) -> ColumnElement[bool]:
    """Match the inbox of `member_id`, which is NULL for a visitor."""
    is_member = (
        exists().where(Member.id == member_id, IS_IN_MEMBER_AUDIENCE).correlate_except(Member)
    )
    is_addressed = or_(Notification.audience == NoticeAudience.EVERYONE, is_member)
    return or_(Notification.member_id == member_id, and_(IS_NOTICE, is_addressed))


def match_read(member_id: MemberId) -> ColumnElement[bool]:
    read_until = (
        select(NoticeReadMarker.read_until)
        .where(NoticeReadMarker.member_id == member_id)
        .correlate_except(NoticeReadMarker)
        .scalar_subquery()
    )
    is_notice_read = func.coalesce(Notification.created_at <= read_until, false())
    return case((IS_NOTICE, is_notice_read), else_=Notification.read_at.is_not(None))


def build_next_page_statement(first_page: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    last_item = aliased(Notification)
    position = select(last_item.created_at, last_item.id).where(last_item.id == bindparam("cursor"))
    return first_page.where(
        tuple_(Notification.created_at, Notification.id) < position.scalar_subquery()
    )


READER_ID = bindparam("member_id", type_=Member.id.type)
SELECT_FIRST_PAGE = (
    select(*CONTENT_COLUMNS, Notification.body, match_read(READER_ID).label("is_read"))
    .where(match_visible(READER_ID))
    .order_by(*NEWEST_FIRST)
    .limit(PAGE_SIZE + 1)
)
SELECT_NEXT_PAGE = build_next_page_statement(SELECT_FIRST_PAGE)

# The poll has no cursor: a long transaction can commit rows older than those already polled.
PENDING_PUSHES = (
    select(*CONTENT_COLUMNS, func.left(Notification.body, PUSH_BODY_LENGTH).label("body"))
    .where(
        Notification.created_at >= Device.enabled_at,
        Notification.created_at > bindparam("oldest_time"),
        match_visible(Device.member_id),
        ~match_read(Device.member_id),
    )
    .correlate(Device)
    .order_by(*NEWEST_FIRST)
    .limit(PAGE_SIZE)
    .lateral()
)
SELECT_DEVICE_PUSHES = (
    select(PENDING_PUSHES)
    .select_from(Device)
    .outerjoin(PENDING_PUSHES, true())
    .where(Device.token_digest == bindparam("token_digest"))
)


async def fetch_inbox_page(
    database: Database, member_id: UUID | None, cursor: UUID | None
) -> InboxPage:
    statement = SELECT_NEXT_PAGE if cursor else SELECT_FIRST_PAGE
    rows = await database.read_rows(statement, {"member_id": member_id, "cursor": cursor})
    items = [InboxItem.model_validate(row) for row in rows[:PAGE_SIZE]]
    return InboxPage(items=items, next_cursor=items[-1].id if len(rows) > PAGE_SIZE else None)


async def fetch_pending_pushes(database: Database, token: str) -> list[NotificationContent]:
    """Return the recent unread notifications of the device with `token`, newest first."""
    parameters = {"token_digest": compute_digest(token), "oldest_time": get_now() - PUSH_LIFETIME}
    rows = await database.read_rows(SELECT_DEVICE_PUSHES, parameters)
    if not rows:
        raise UnauthenticatedError
    return [NotificationContent.model_validate(row) for row in rows if row["id"]]


async def mark_inbox_read(session: AsyncSession, member_id: UUID, newest_id: UUID) -> None:
    """Mark `newest_id` and everything older as read."""
    read_until: datetime | None = await session.scalar(
        select(Notification.created_at).where(
            Notification.id == newest_id, match_visible(READER_ID)
        ),
        {"member_id": member_id},
    )
    if read_until is None:
        raise NotFoundError(f"The member's inbox has no notification {newest_id}.")
    await session.execute(
        update(Notification)
        .where(
            Notification.member_id == member_id,
            Notification.created_at <= read_until,
            Notification.read_at.is_(None),
        )
        .values(read_at=get_now())
    )
    await session.execute(
        insert(NoticeReadMarker)
        .values(member_id=member_id, read_until=read_until)
        .on_conflict_do_update(
            index_elements=[NoticeReadMarker.member_id],
            set_={"read_until": func.greatest(NoticeReadMarker.read_until, read_until)},
        )
    )
