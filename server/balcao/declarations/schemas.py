from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from balcao.core.schemas import ApiModel, LongText, ShortText, UnionDateTime
from balcao.declarations.models import DeclarationStatus
from balcao.declarations.templates import find_placeholders
from balcao.dependents.models import Kinship
from balcao.members.models import MemberStatus

Remark = Annotated[str, StringConstraints(min_length=1, max_length=500, pattern=r"^[^\x00]*$")]
DocumentText = Annotated[
    str, StringConstraints(min_length=1, max_length=5000, pattern=r"^[^\x00]*$")
]


def reject_placeholders(text: str) -> str:
    if find_placeholders(text):
        raise PydanticCustomError("unfilled_placeholder", "The text still has a {placeholder}.")
    return text


class DeclarationTypeOption(ApiModel):
    id: UUID
    name: str
    description: str


class DeclarationInput(ApiModel):
    type_id: UUID
    dependent_id: UUID | None = None
    notes: Remark | None = None


class DeclarationProgress(ApiModel):
    id: UUID
    type: str
    notes: str | None
    status: DeclarationStatus
    rejection_reason: str | None
    created_at: UnionDateTime
    started_at: UnionDateTime | None
    updated_at: UnionDateTime = Field(description="When the status last changed.")


class Declaration(DeclarationProgress):
    dependent_id: UUID | None
    dependent_name: str | None
    file_url: str | None = Field(description="Signed; valid for 15 minutes.")


class RequestingMember(ApiModel):
    id: UUID
    name: str
    registration_number: str
    status: MemberStatus
    card_expiry: date


class BeneficiaryDependent(ApiModel):
    name: str
    kinship: Kinship


class StaffDeclaration(DeclarationProgress):
    member: RequestingMember
    dependent: BeneficiaryDependent | None
    clerk_name: str | None
    verification_code: str | None


class DeclarationDraft(ApiModel):
    text: str


class GenerationInput(ApiModel):
    text: Annotated[DocumentText, AfterValidator(reject_placeholders)]


class DeclarationRejection(ApiModel):
    reason: Remark


class DeclarationTypeInput(ApiModel):
    name: ShortText
    description: Remark
    template: LongText
    is_active: bool = True


class StaffDeclarationType(DeclarationTypeInput):
    id: UUID


class VerifiedDeclaration(ApiModel):
    union_name: str
    type: str
    text: str
    issued_at: UnionDateTime
