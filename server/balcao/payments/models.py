from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Record


class PaymentSource(StrEnum):
    BANK_RETURN = "bank_return"
    COUNTER = "counter"
    PAYROLL = "payroll"
    PIX = "pix"
    HISTORY = "history"


class PaymentStatus(StrEnum):
    APPLIED = "applied"
    IN_REVIEW = "in_review"
    REFUNDED = "refunded"
    DISMISSED = "dismissed"
    """Staff found that the record is not a fee payment."""
    REVERSED = "reversed"


class ReviewReason(StrEnum):
    UNMATCHED = "unmatched"
    REPEATED = "repeated"
    FEE_CANCELLED = "fee_cancelled"
    SHORT = "short"
    EXCESS = "excess"
    REVERSED = "reversed"
    UNMATCHED_REVERSAL = "unmatched_reversal"
    """The bank took back a payment that is neither applied nor in review. It settles no fee."""


class Payment(Record):
    """Money that the union received. It reaches the statement only once applied to a fee."""

    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount >= 0", name="amount"),
        CheckConstraint(
            "status <> 'applied' OR num_nulls(fee_id, settled_amount) = 0", name="applied"
        ),
        CheckConstraint("status <> 'in_review' OR review_reason IS NOT NULL", name="in_review"),
        Index(
            "payments_applied_index",
            "fee_id",
            unique=True,
            postgresql_where=text("status = 'applied'"),
        ),
        Index(None, "status", "paid_at", "id"),
    )

    source: Mapped[PaymentSource]
    import_key: Mapped[str | None] = mapped_column(Text(collation="C"), unique=True)
    """Identifies an imported payment, so that no file can add it twice."""
    reference: Mapped[str | None]
    """How the file names the payment: a nosso número, a CPF and month, or a transaction id."""
    file_name: Mapped[str | None]
    paid_at: Mapped[date]
    amount: Mapped[Decimal]
    interest: Mapped[Decimal]
    discount: Mapped[Decimal]
    status: Mapped[PaymentStatus]
    review_reason: Mapped[ReviewReason | None]
    fee_id: Mapped[UUID | None] = mapped_column(ForeignKey("fees.id"), index=True)
    """In review, the fee that the file pointed at."""
    settled_amount: Mapped[Decimal | None]
    """The fee's outstanding amount before this payment, which a reversal restores."""
    note: Mapped[str | None]


class ReturnImport(Record):
    """An imported return file, and what it changed."""

    __tablename__ = "return_imports"

    digest: Mapped[bytes] = mapped_column(unique=True)
    file_name: Mapped[str]
    sequence_number: Mapped[int]
    generation_date: Mapped[date]
    record_count: Mapped[int]
    registered_count: Mapped[int]
    rejected_count: Mapped[int]
    written_off_count: Mapped[int]
    paid_count: Mapped[int]
    review_count: Mapped[int]
    reversed_count: Mapped[int]
    received_amount: Mapped[Decimal] = mapped_column(Numeric(18, 2))
