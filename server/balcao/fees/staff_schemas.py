from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from balcao.core.clock import get_union_today
from balcao.core.schemas import ApiModel, CalendarDate, PositiveMoney, ShortText
from balcao.fees.fields import Money, ReferenceMonth, add_months
from balcao.fees.models import EntryKind
from balcao.fees.schemas import FeeFields, StatementItem
from balcao.payments.schemas import PaymentItem
from balcao.slips.schemas import SlipItem

MAX_MONTHS_AHEAD = 12


def reject_distant_month(month: date) -> date:
    if month > add_months(get_union_today(), MAX_MONTHS_AHEAD):
        raise PydanticCustomError("month_too_far_ahead", "The month is over a year ahead.")
    return month


class BillingPeriod(ApiModel):
    reference_month: Annotated[ReferenceMonth, AfterValidator(reject_distant_month)]
    due_date: CalendarDate | None = Field(None, description="Defaults to the settings' due day.")


class BillingPreview(ApiModel):
    reference_month: ReferenceMonth
    due_date: date
    fee_count: int = Field(description="Fees that the run would issue.")
    total_amount: Money
    slip_count: int
    payroll_count: int
    no_address_count: int = Field(description="Slips that the bank may reject for the address.")
    already_billed_count: int
    joined_later_count: int = Field(description="Skipped: they joined after the month ended.")


class FeeCreation(BillingPeriod):
    member_id: UUID
    amount: PositiveMoney | None = Field(None, description="Defaults to the member's amount.")


class ReasonInput(ApiModel):
    reason: ShortText = Field(description="The member reads it in the statement.")


class FeeAdjustment(ReasonInput):
    kind: Literal[EntryKind.INTEREST, EntryKind.DISCOUNT]
    amount: PositiveMoney


class FeeCancellation(ReasonInput):
    kind: Literal[EntryKind.CANCELLATION, EntryKind.WAIVER]


class StaffFee(FeeFields):
    member_name: str
    registration_number: str
    employer_name: str | None


class StaffFeeDetail(StaffFee):
    entries: list[StatementItem]
    slips: list[SlipItem]
    payments: list[PaymentItem]
