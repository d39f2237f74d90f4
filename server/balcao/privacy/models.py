from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Record


class DeletionSource(StrEnum):
    APP = "app"
    WEB = "web"
    """The public page, which does not authenticate the requester."""


class DeletionStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    DISMISSED = "dismissed"


class DeletionRequest(Record):
    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(
            "deletion_requests_pending_index",
            "member_id",
            "source",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    source: Mapped[DeletionSource]
    contact: Mapped[str | None]
    """How to reach a web requester. Cleared when the request is closed."""
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.PENDING)
    closed_at: Mapped[datetime | None]
