from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    UniqueConstraint,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Base, Record
from balcao.members.models import PaymentMethod


class FeeStatus(StrEnum):
    OPEN = "open"
    OVERDUE = "overdue"
    """Never stored: an open fee whose due date is before the union's day."""
    PAID = "paid"
    CANCELLED = "cancelled"


class EntryKind(StrEnum):
    CHARGE = "charge"
    PAYMENT = "payment"
    INTEREST = "interest"
    DISCOUNT = "discount"
    CANCELLATION = "cancellation"
    WAIVER = "waiver"
    PAYMENT_REVERSAL = "payment_reversal"
    ADJUSTMENT_REVERSAL = "adjustment_reversal"
    REOPENING = "reopening"


class Fee(Record):
    """Only `balcao.fees.ledger` changes the amounts, together with the statement."""

    __tablename__ = "fees"
    __table_args__ = (
        UniqueConstraint("member_id", "reference_month"),
        UniqueConstraint("reference_month", "number"),
        CheckConstraint("extract(day FROM reference_month) = 1", name="reference_month"),
        CheckConstraint("amount > 0 AND outstanding_amount >= 0", name="amounts"),
        CheckConstraint(
            "CASE WHEN paid_at IS NULL THEN paid_amount = 0 ELSE outstanding_amount = 0 END",
            name="paid_in_full",
        ),
        Index(None, "status", "reference_month", "number"),
        Index(None, "employer_id", "reference_month"),
        Index("fees_open_index", "member_id", postgresql_where=text("status = 'open'")),
    )

    number: Mapped[int] = mapped_column(BigInteger, Identity())
    """The slip's document number, and part of the Pix transaction id."""
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    employer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("employers.id", ondelete="SET NULL")
    )
    """The member's employer when the fee was issued."""
    payment_method: Mapped[PaymentMethod]
    reference_month: Mapped[date]
    due_date: Mapped[date]
    amount: Mapped[Decimal]
    outstanding_amount: Mapped[Decimal]
    """The negated sum of the fee's statement entries."""
    paid_amount: Mapped[Decimal] = mapped_column(server_default="0")
    paid_at: Mapped[date | None]
    status: Mapped[FeeStatus] = mapped_column(
        Computed(
            "CASE WHEN outstanding_amount > 0 THEN 'open' "
            "WHEN paid_at IS NULL THEN 'cancelled' ELSE 'paid' END",
            persisted=True,
        )
    )


class StatementEntry(Base):
    """A trigger refuses updates and deletes. A negative `amount` is a charge."""

    __tablename__ = "statement_entries"
    __table_args__ = (
        CheckConstraint("amount <> 0", name="amount"),
        CheckConstraint("kind IN ('charge', 'payment') OR reason IS NOT NULL", name="reason"),
        Index(
            "statement_entries_member_index",
            "member_id",
            "entry_date",
            "number",
            postgresql_include=["amount"],
        ),
    )

    number: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    """Orders the entries of one day."""
    id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    member_id: Mapped[UUID]
    """Copied from the fee, so that one index finds a member's statement."""
    fee_id: Mapped[UUID] = mapped_column(ForeignKey("fees.id"))
    entry_date: Mapped[date]
    kind: Mapped[EntryKind]
    amount: Mapped[Decimal]
    reason: Mapped[str | None]


class FeeTotal(Base):
    """Sums of fees, which triggers keep current so that no report reads millions of rows."""

    __tablename__ = "fee_totals"
    __table_args__ = (
        Index(
            "fee_totals_open_index",
            "employer_id",
            postgresql_include=["due_date", "payment_method", "fee_count", "outstanding_amount"],
            postgresql_where=text("status = 'open' AND fee_count > 0"),
        ),
    )

    reference_month: Mapped[date] = mapped_column(primary_key=True)
    due_date: Mapped[date] = mapped_column(primary_key=True)
    employer_id: Mapped[UUID] = mapped_column(primary_key=True)
    """The nil UUID for fees without an employer."""
    payment_method: Mapped[PaymentMethod] = mapped_column(primary_key=True)
    status: Mapped[FeeStatus] = mapped_column(primary_key=True)
    fee_count: Mapped[int]
    amount: Mapped[Decimal] = mapped_column(Numeric(18, 2))
    outstanding_amount: Mapped[Decimal] = mapped_column(Numeric(18, 2))
    paid_amount: Mapped[Decimal] = mapped_column(Numeric(18, 2))
