from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Record, compute_search_text


class AuditAction(StrEnum):
    WRITE = "write"
    VIEW = "view"
    EXPORT = "export"
    DISCLOSURE = "disclosure"
    """The API told someone without an account that a CPF belongs to a member."""


class AuditEntry(Record):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at"),)

    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_accounts.id"), index=True)
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    action: Mapped[AuditAction]
    description: Mapped[str]
    search_description: Mapped[str] = mapped_column(compute_search_text("description"))
