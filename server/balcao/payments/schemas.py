from datetime import date
from typing import Literal
from uuid import UUID

from pydantic import Field

from balcao.core.schemas import (
    ApiModel,
    PastOrPresentDate,
    PositiveMoney,
    ShortText,
    UnionDateTime,
)
from balcao.fees.fields import Money, ReferenceMonth
from balcao.payments.models import PaymentSource, PaymentStatus, ReviewReason


class PaymentItem(ApiModel):
    """The fee and member fields are null for a payment that matches no fee."""

    id: UUID
    source: PaymentSource
    status: PaymentStatus
    review_reason: ReviewReason | None
    reference: str | None = Field(description="How the file names the payment, in Portuguese.")
    file_name: str | None
    paid_at: date
    amount: Money
    interest: Money
    discount: Money
    note: str | None
    created_at: UnionDateTime
    fee_id: UUID | None
    reference_month: ReferenceMonth | None
    fee_outstanding_amount: Money | None
    member_id: UUID | None
    member_name: str | None
    registration_number: str | None


class PaymentAssignment(ApiModel):
    fee_id: UUID
    difference_reason: ShortText | None = Field(
        None, description="Accepts a different amount, as a discount or interest with this reason."
    )


class CounterPayment(PaymentAssignment):
    amount: PositiveMoney
    paid_at: PastOrPresentDate
    note: ShortText | None = Field(None, description="Such as the means of payment. Staff only.")


class PaymentResolution(ApiModel):
    status: Literal[PaymentStatus.REFUNDED, PaymentStatus.DISMISSED]
    note: ShortText


class ReturnImportItem(ApiModel):
    id: UUID
    file_name: str
    sequence_number: int
    generation_date: date
    record_count: int
    registered_count: int
    rejected_count: int
    written_off_count: int
    paid_count: int
    review_count: int
    reversed_count: int
    received_amount: Money
    created_at: UnionDateTime
