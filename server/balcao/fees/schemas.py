import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field, computed_field

from balcao.core.schemas import ApiModel
from balcao.fees.fields import Money, ReferenceMonth
from balcao.fees.models import EntryKind, FeeStatus
from balcao.members.models import PaymentMethod

ENTRY_DESCRIPTIONS = {
    EntryKind.CHARGE: "Mensalidade",
    EntryKind.PAYMENT: "Pagamento da mensalidade",
    EntryKind.INTEREST: "Acréscimo na mensalidade",
    EntryKind.DISCOUNT: "Desconto na mensalidade",
    EntryKind.CANCELLATION: "Cancelamento da mensalidade",
    EntryKind.WAIVER: "Isenção da mensalidade",
    EntryKind.PAYMENT_REVERSAL: "Estorno do pagamento da mensalidade",
    EntryKind.ADJUSTMENT_REVERSAL: "Estorno de acréscimo ou desconto na mensalidade",
    EntryKind.REOPENING: "Reabertura da mensalidade",
}


class SlipState(StrEnum):
    """What a member can do about a fee's slip.

    `none`: the fee is paid, cancelled or deducted from pay. `preparing`: the bank has not
    registered the slip. `unavailable`: the member can request a slip. `payment_in_review`: a
    payment arrived and the treasury is checking it.
    """

    NONE = "none"
    PREPARING = "preparing"
    PAYABLE = "payable"
    UNAVAILABLE = "unavailable"
    PAYMENT_IN_REVIEW = "payment_in_review"


class FeeFields(ApiModel):
    id: UUID
    member_id: UUID
    reference_month: ReferenceMonth
    amount: Money = Field(description="As issued, before any interest or discount.")
    outstanding_amount: Money
    paid_amount: Money
    due_date: dt.date
    status: FeeStatus
    paid_at: dt.date | None
    payment_method: PaymentMethod


class MemberFee(FeeFields):
    """The slip's line, PDF and dates are null unless `slipState` is `payable`."""

    slip_state: SlipState
    slip_digital_line: str | None = Field(description="47 or 48 bare digits.")
    slip_pdf_url: str | None = Field(description="Expires in 15 minutes.")
    slip_due_date: dt.date | None = Field(description="After `dueDate` for a replacement slip.")
    slip_payable_until: dt.date | None = Field(description="Hide a saved line after this day.")


class MemberFeeDetail(MemberFee):
    slip_formatted_line: str | None
    pix_payload: str | None
    confirmation_business_days: int = Field(description="How long a payment takes to appear.")
    employer_name: str | None
    beneficiary_name: str
    beneficiary_cnpj: str | None


class OutstandingFees(ApiModel):
    """Totals over the open and overdue fees of every year."""

    amount: Money
    fee_count: int
    payroll_amount: Money = Field(description="The part of `amount` that an employer must pass on.")
    payable_count: int = Field(description="Fees that the member must pay: not payroll ones.")
    overdue_count: int = Field(description="The overdue ones among `payableCount`.")


class MemberFeeList(ApiModel):
    items: list[MemberFee] = Field(description="The fees of `year`, the latest first.")
    year: int
    years: list[int] = Field(description="The years that have fees, the latest first.")
    outstanding: OutstandingFees


class StatementItem(ApiModel):
    id: UUID
    member_id: UUID
    fee_id: UUID
    date: dt.date
    kind: EntryKind
    reference_month: ReferenceMonth
    reason: str | None
    amount: Money = Field(description="Negative for a charge.")
    balance: Money = Field(description="The member's balance after this entry; negative is debt.")

    @computed_field  # type: ignore[prop-decorator]
    @property
    def description(self) -> str:
        """In Portuguese. Other languages compose it from `kind` and `referenceMonth`."""
        month = self.reference_month
        return f"{ENTRY_DESCRIPTIONS[self.kind]} de {month.month:02d}/{month.year}"


class StatementPage(ApiModel):
    items: list[StatementItem] = Field(description="The latest first.")
    balance: Money
    next_cursor: str | None
