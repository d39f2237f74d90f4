from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Base, Record


class NotificationKind(StrEnum):
    """What happened. The app translates the kind; the prefix names the type of `target_id`."""

    APPOINTMENT_CANCELLED = "appointment_cancelled"
    DECLARATION_READY = "declaration_ready"
    DECLARATION_REJECTED = "declaration_rejected"
    FEE_SLIP_ISSUED = "fee_slip_issued"
    FEE_PAID = "fee_paid"
    NOTICE = "notice"
    """Staff text for an audience. Its `target_id`, if any, is a news item."""


class NoticeAudience(StrEnum):
    EVERYONE = "everyone"
    MEMBERS = "members"


class Notification(Record):
    """A message to one member, or a notice, which is stored once for its whole audience."""

    __tablename__ = "notifications"
    __table_args__ = (
        CheckConstraint(
            "CASE kind WHEN 'notice'"
            " THEN member_id IS NULL AND num_nulls(audience, title, body, audience_size) = 0"
            " ELSE audience IS NULL AND num_nulls(member_id, target_id) = 0 END",
            name="kind",
        ),
        Index("notifications_inbox_index", "member_id", "created_at"),
        Index(
            "notifications_undelivered_index",
            "created_at",
            postgresql_where=text("delivered_at IS NULL"),
        ),
    )

    kind: Mapped[NotificationKind]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    target_id: Mapped[UUID | None]
    """The record that a tap opens."""
    read_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    """When the push gateway accepted it."""

    audience: Mapped[NoticeAudience | None]
    audience_size: Mapped[int | None]
    title: Mapped[str | None]
    body: Mapped[str | None]
    sender_name: Mapped[str | None]


class NoticeReadMarker(Base):
    """The creation time of the newest notice that a member has seen."""

    __tablename__ = "notice_read_markers"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    read_until: Mapped[datetime]


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class Device(Record):
    """One installation of the app, as a visitor or within one member session."""

    __tablename__ = "devices"
    __table_args__ = (CheckConstraint("(member_id IS NULL) = (session_id IS NULL)", name="owner"),)

    token_digest: Mapped[bytes] = mapped_column(unique=True)
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("member_sessions.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[DevicePlatform]
    enabled_at: Mapped[datetime | None]
    """Only later notifications are pushed to the device; `None` while they are turned off."""
    last_seen_at: Mapped[datetime]

    @property
    def enabled(self) -> bool:
        return self.enabled_at is not None
