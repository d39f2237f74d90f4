from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    Boolean,
    CheckConstraint,
    ForeignKey,
    Index,
    Numeric,
    UniqueConstraint,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Record


class SlipStatus(StrEnum):
    PENDING = "pending"
    """Waits for a remittance or a line import, which gives it a line, amount and due date."""
    SENT = "sent"
    REGISTERED = "registered"
    REJECTED = "rejected"
    PAID = "paid"
    WRITE_OFF_PENDING = "write_off_pending"
    WRITE_OFF_SENT = "write_off_sent"
    WRITTEN_OFF = "written_off"
    DISCARDED = "discarded"
    """Withdrawn without the bank having registered it."""


# A fee has at most one slip in these statuses. Literal SQL lets queries use the partial index.
CURRENT_CONDITION = "status IN ('pending', 'sent', 'registered', 'rejected')"
IS_CURRENT_SLIP = literal_column(f"slips.{CURRENT_CONDITION}", Boolean)


class Remittance(Record):
    __tablename__ = "remittances"
    __table_args__ = (UniqueConstraint("bank_account_id", "sequence_number"),)

    bank_account_id: Mapped[UUID] = mapped_column(ForeignKey("bank_accounts.id"))
    sequence_number: Mapped[int]
    file_name: Mapped[str]
    media_path: Mapped[str]
    registration_count: Mapped[int]
    write_off_count: Mapped[int]
    registered_amount: Mapped[Decimal] = mapped_column(Numeric(18, 2))
    voided_at: Mapped[datetime | None]


class Slip(Record):
    __tablename__ = "slips"
    __table_args__ = (
        CheckConstraint(
            "status IN ('pending', 'discarded') "
            "OR num_nulls(digital_line, amount, issue_date, due_date, payable_until) = 0",
            name="issued",
        ),
        Index(
            "slips_current_index", "fee_id", unique=True, postgresql_where=text(CURRENT_CONDITION)
        ),
        Index(
            "slips_nosso_numero_index",
            "nosso_numero",
            "bank_account_id",
            unique=True,
            postgresql_where=text("nosso_numero IS NOT NULL"),
        ),
        Index(
            "slips_imported_line_index",
            "digital_line",
            unique=True,
            postgresql_where=text("nosso_numero IS NULL AND digital_line IS NOT NULL"),
        ),
        Index(None, "status", "created_at", "id"),
    )

    fee_id: Mapped[UUID] = mapped_column(ForeignKey("fees.id"), index=True)
    status: Mapped[SlipStatus]
    bank_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("bank_accounts.id"))
    nosso_numero: Mapped[str | None]
    """None, like `bank_account_id`, for a slip that another bank issued."""
    remittance_id: Mapped[UUID | None] = mapped_column(ForeignKey("remittances.id"))
    """The last remittance that carried the slip."""
    digital_line: Mapped[str | None]
    amount: Mapped[Decimal | None]
    issue_date: Mapped[date | None]
    due_date: Mapped[date | None]
    payable_until: Mapped[date | None]
    """After this day the bank writes the slip off, whether or not a return file says so yet."""
    rejection_reason: Mapped[str | None]
