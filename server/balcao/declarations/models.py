from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.core.clock import get_now
from balcao.core.models import Record
from balcao.dependents.models import Dependent
from balcao.members.models import Member


class DeclarationStatus(StrEnum):
    SUBMITTED = "submitted"
    IN_PROGRESS = "in_progress"
    READY = "ready"
    REJECTED = "rejected"


OPEN_STATUSES = (DeclarationStatus.SUBMITTED, DeclarationStatus.IN_PROGRESS)


class DeclarationType(Record):
    __tablename__ = "declaration_types"

    name: Mapped[str] = mapped_column(unique=True)
    description: Mapped[str]
    template: Mapped[str]
    """The document's text, with the placeholders of `balcao.declarations.templates`."""
    is_active: Mapped[bool]


class DeclarationRequest(Record):
    __tablename__ = "declaration_requests"
    __table_args__ = (
        CheckConstraint("(status = 'ready') = (file_path IS NOT NULL)", name="file"),
        CheckConstraint("(status = 'rejected') = (rejection_reason IS NOT NULL)", name="reason"),
        CheckConstraint("(verification_code IS NULL) = (issued_text IS NULL)", name="issue"),
        Index(None, "member_id", "created_at"),
        Index(None, "status", "created_at"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    dependent_id: Mapped[UUID | None] = mapped_column(ForeignKey("dependents.id"), index=True)
    type_id: Mapped[UUID] = mapped_column(ForeignKey("declaration_types.id"))
    type: Mapped[str]
    """The type's name when the request was made, since issued documents carry it."""
    notes: Mapped[str | None]
    status: Mapped[DeclarationStatus] = mapped_column(default=DeclarationStatus.SUBMITTED)
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    started_at: Mapped[datetime | None]
    clerk_name: Mapped[str | None]
    """Who last changed the status."""
    rejection_reason: Mapped[str | None]
    file_path: Mapped[str | None]
    verification_code: Mapped[str | None] = mapped_column(unique=True)
    issued_text: Mapped[str | None]
    """The text of a generated document, which the public check repeats."""

    member: Mapped[Member] = relationship(lazy="raise")
    dependent: Mapped[Dependent | None] = relationship(lazy="raise")
