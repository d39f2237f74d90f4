from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from balcao.banking.accounts import BankCode, CollectionAccount
from balcao.core.models import Base, Record


class BankAccount(Record):
    """Kept after the union changes banks, because its slips are still paid and written off."""

    __tablename__ = "bank_accounts"
    __table_args__ = (UniqueConstraint("bank_code", "beneficiary_code"),)

    bank_code: Mapped[BankCode]
    agency: Mapped[str]
    agency_digit: Mapped[str]
    beneficiary_code: Mapped[str]
    account_number: Mapped[str]
    account_digit: Mapped[str]
    wallet: Mapped[str]
    wallet_variation: Mapped[str]
    next_slip_number: Mapped[int]
    next_remittance_number: Mapped[int]

    def to_collection_account(self) -> CollectionAccount:
        return CollectionAccount(
            bank_code=self.bank_code,
            agency=self.agency,
            agency_digit=self.agency_digit,
            beneficiary_code=self.beneficiary_code,
            account_number=self.account_number,
            account_digit=self.account_digit,
            wallet=self.wallet,
            wallet_variation=self.wallet_variation,
        )


class TreasurySettings(Base):
    """A single row, which the migration inserts."""

    __tablename__ = "treasury_settings"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    standard_fee_amount: Mapped[Decimal | None]
    due_day: Mapped[int]
    is_due_next_month: Mapped[bool]
    write_off_days: Mapped[int]
    confirmation_business_days: Mapped[int]
    payment_place: Mapped[str]
    pix_key: Mapped[str | None]
    bank_account_id: Mapped[UUID | None] = mapped_column(ForeignKey("bank_accounts.id"))
    """None when another bank issues the slips and their lines come from a spreadsheet."""

    bank_account: Mapped[BankAccount | None] = relationship(lazy="joined")
