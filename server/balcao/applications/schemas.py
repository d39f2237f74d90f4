from datetime import date
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator
from pydantic_core import PydanticCustomError

from balcao.applications.models import ApplicationStatus
from balcao.brazil.address import Address, AddressInput
from balcao.brazil.fields import Cpf, Phone
from balcao.brazil.persons import PersonName, WorkerBirthDate
from balcao.core.schemas import (
    ApiModel,
    Email,
    LongText,
    PastOrPresentDate,
    ShortText,
    UnionDateTime,
)
from balcao.members.schemas import MemberOption


class AgreementInput(ApiModel):
    text: str = Field(min_length=1, max_length=20_000)


class AgreementDetail(ApiModel):
    version: str
    text: str
    published_at: UnionDateTime


class ApplicationInput(ApiModel):
    cpf: Cpf
    name: PersonName
    birth_date: WorkerBirthDate
    email: Email
    phone: Phone
    address: AddressInput
    employer: ShortText
    job_title: ShortText
    admission_date: PastOrPresentDate
    agreement_version: ShortText = Field(description="The version that the applicant accepted.")

    @field_validator("admission_date")
    @classmethod
    def require_admission_after_birth(cls, admission_date: date, info: ValidationInfo) -> date:
        if admission_date <= info.data.get("birth_date", date.min):
            raise PydanticCustomError("admission_before_birth", "The date is not after birthDate.")
        return admission_date


class ApplicationReceipt(ApiModel):
    id: UUID
    status: ApplicationStatus


class ApplicationDetail(ApiModel):
    id: UUID
    status: ApplicationStatus
    cpf: str
    name: str
    birth_date: date
    email: str
    phone: str
    address: Address
    employer: str
    job_title: str
    admission_date: date
    agreement_version: str
    accepted_at: UnionDateTime
    rejection_reason: str | None
    decided_at: UnionDateTime | None


class ApplicationReview(ApplicationDetail):
    member: MemberOption | None = Field(description="The member with the applicant's CPF.")


class ApplicationApproval(ApiModel):
    employer_id: UUID | None = Field(
        default=None, description="Defaults to the employer with the typed name, created if new."
    )
    identity_confirmed: bool = Field(
        default=False, description="Required to reactivate a cancelled member."
    )


class ApplicationRejection(ApiModel):
    reason: LongText = Field(description="E-mailed to the applicant.")
