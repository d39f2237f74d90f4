import re
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import AliasPath, Field, StringConstraints, model_validator

from balcao.brazil.address import Address, PartialAddressInput
from balcao.brazil.fields import Cpf, Phone, create_validator
from balcao.core.schemas import (
    ApiModel,
    CalendarDate,
    Email,
    LongText,
    PastOrPresentDate,
    PositiveMoney,
    ShortText,
    UnionDateTime,
)
from balcao.core.search import SearchText
from balcao.members.models import MemberStatus, PaymentMethod
from balcao.members.registration_numbers import REGISTRATION_NUMBER_PATTERN


def is_registration_number(text: str) -> bool:
    return re.fullmatch(REGISTRATION_NUMBER_PATTERN, text.upper()) is not None


RegistrationNumber = Annotated[
    str,
    StringConstraints(to_upper=True),
    create_validator(is_registration_number, "invalid_registration_number"),
]


class MemberInput(ApiModel):
    name: ShortText
    cpf: Cpf
    birth_date: PastOrPresentDate | None = None
    email: Email | None = None
    phone: Phone | None = None
    address: PartialAddressInput = Field(default_factory=PartialAddressInput)
    employer_id: UUID | None = None
    job_title: ShortText | None = None
    admission_date: PastOrPresentDate | None = None
    member_since: PastOrPresentDate | None = None
    payment_method: PaymentMethod = PaymentMethod.SLIP
    fee_amount: PositiveMoney | None = None


class MemberCreation(MemberInput):
    registration_number: RegistrationNumber | None = Field(
        default=None, description="Defaults to the next number."
    )
    card_expiry: CalendarDate | None = Field(
        default=None, description="Defaults to one year from the union's current day."
    )


class MemberOption(ApiModel):
    """What a department without access to the registry needs to choose a member."""

    id: UUID
    name: str
    registration_number: str
    status: MemberStatus


class MemberSummary(MemberOption):
    cpf: str
    employer_name: str | None = Field(default=None, validation_alias=AliasPath("employer", "name"))
    card_expiry: date
    photo_path: str | None = Field(exclude=True)
    photo_url: str | None = None


class StaffMember(MemberSummary):
    birth_date: date | None
    email: str | None
    phone: str | None
    address: Address
    employer_id: UUID | None
    job_title: str | None
    admission_date: date | None
    member_since: date | None
    payment_method: PaymentMethod
    fee_amount: Decimal | None
    status_reason: str | None
    erased_at: UnionDateTime | None
    has_password: bool


class CardState(StrEnum):
    EXPIRED = "expired"
    EXPIRING = "expiring"


class MemberFilter(ApiModel):
    q: SearchText | None = Field(default=None, description="A name, CPF or registration number.")
    status: MemberStatus | None = None
    card_state: CardState | None = None
    employer_id: UUID | None = None


class MemberStatusChange(ApiModel):
    status: MemberStatus
    reason: LongText


class CardRenewalRequest(ApiModel):
    """Selects members by `memberIds` or by `filter`. An empty filter selects everyone."""

    card_expiry: date
    member_ids: list[UUID] | None = Field(default=None, max_length=5000)
    filter: MemberFilter | None = None

    @model_validator(mode="after")
    def check_selection(self) -> Self:
        if (self.member_ids is None) == (self.filter is None):
            raise ValueError("Exactly one of memberIds and filter is required.")
        return self


class CardRenewalResult(ApiModel):
    renewed_count: int


class FrontDeskAccessCode(ApiModel):
    code: str
    expires_at: UnionDateTime
