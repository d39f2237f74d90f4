from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.brazil.address import AddressColumns
from balcao.core.models import Record, compute_search_text


class MemberStatus(StrEnum):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    CANCELLED = "cancelled"


class PaymentMethod(StrEnum):
    SLIP = "slip"
    PAYROLL = "payroll"


class Employer(Record):
    __tablename__ = "employers"

    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(compute_search_text("name"), index=True)
    cnpj: Mapped[str | None] = mapped_column(unique=True)


class Member(AddressColumns, Record):
    __tablename__ = "members"
    __table_args__ = (
        CheckConstraint("cpf ~ '^[0-9]{11}$'", name="cpf"),
        # The number is a field of the QR payload and the value of the Code128 barcode.
        CheckConstraint("registration_number ~ '^[0-9A-Z./-]{1,20}$'", name="registration_number"),
        CheckConstraint("fee_amount > 0", name="fee_amount"),
        Index(
            "members_search_name_trigram_index",
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    cpf: Mapped[str] = mapped_column(unique=True)
    registration_number: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(compute_search_text("name"), index=True)
    birth_date: Mapped[date | None]
    email: Mapped[str | None] = mapped_column(index=True)
    phone: Mapped[str | None]
    photo_path: Mapped[str | None]
    employer_id: Mapped[UUID | None] = mapped_column(ForeignKey("employers.id"), index=True)
    job_title: Mapped[str | None]
    admission_date: Mapped[date | None]
    member_since: Mapped[date | None]
    card_expiry: Mapped[date]
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.ACTIVE)
    status_reason: Mapped[str | None]
    payment_method: Mapped[PaymentMethod] = mapped_column(default=PaymentMethod.SLIP)
    fee_amount: Mapped[Decimal | None]
    """Overrides the standard fee amount."""
    password_hash: Mapped[str | None]
    erased_at: Mapped[datetime | None]

    employer: Mapped[Employer | None] = relationship(lazy="raise")

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None
