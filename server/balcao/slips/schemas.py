from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from balcao.core.schemas import ApiModel, UnionDateTime
from balcao.fees.fields import Money, ReferenceMonth
from balcao.slips.models import SlipStatus

WaitingSlipStatus = Literal["pending", "sent", "rejected", "write_off_pending", "write_off_sent"]


class SlipVerificationInput(ApiModel):
    digital_line: str = Field(max_length=200, description="With or without punctuation.")


class SlipVerdict(StrEnum):
    """`payable`, `paid` and `inactive` slips were issued by the union to this member.

    `inactive` must not be paid: it is written off or not registered. `invalid` is not a digital
    line: its length or a check digit is wrong.
    """

    PAYABLE = "payable"
    PAID = "paid"
    INACTIVE = "inactive"
    NOT_ISSUED = "not_issued"
    INVALID = "invalid"


class SlipVerification(ApiModel):
    verdict: SlipVerdict
    fee_id: UUID | None = None
    reference_month: ReferenceMonth | None = None
    amount: Money | None = Field(None, description="As the line encodes it.")
    due_date: date | None = None


class SlipItem(ApiModel):
    id: UUID
    fee_id: UUID
    member_id: UUID
    member_name: str
    registration_number: str
    reference_month: ReferenceMonth
    status: SlipStatus
    nosso_numero: str | None
    digital_line: str | None = Field(description="Null unless the slip can be paid today.")
    amount: Money
    due_date: date
    rejection_reason: str | None = Field(description="The bank's reason, in Portuguese.")
    created_at: UnionDateTime


class SlipResending(ApiModel):
    slip_ids: list[UUID] | None = Field(
        max_length=1000, description="Null for every rejected slip."
    )


class ResentSlips(ApiModel):
    slip_count: int


class RemittanceItem(ApiModel):
    id: UUID
    sequence_number: int
    file_name: str
    registration_count: int
    write_off_count: int
    registered_amount: Money
    created_at: UnionDateTime
    voided_at: UnionDateTime | None
