from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from balcao.brazil.address import AddressColumns
from balcao.core.models import Base, Record


class Agreement(Base):
    """One version of the membership agreement. An edit adds a version; none ever changes."""

    __tablename__ = "agreements"

    version: Mapped[str] = mapped_column(primary_key=True)
    text: Mapped[str]
    published_at: Mapped[datetime]


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class MembershipApplication(AddressColumns, Record):
    __tablename__ = "membership_applications"
    __table_args__ = (
        Index(
            "membership_applications_pending_cpf_index",
            "cpf",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "status", "created_at"),
    )

    cpf: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    birth_date: Mapped[date]
    email: Mapped[str]
    phone: Mapped[str]
    employer: Mapped[str]
    job_title: Mapped[str]
    admission_date: Mapped[date]
    agreement_version: Mapped[str] = mapped_column(ForeignKey("agreements.version"))
    accepted_at: Mapped[datetime]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)
    rejection_reason: Mapped[str | None]
    decided_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
    """When the job process deletes a rejected application."""
