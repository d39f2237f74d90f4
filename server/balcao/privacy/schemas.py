from uuid import UUID

from pydantic import Field

from balcao.brazil.fields import Cpf
from balcao.core.schemas import ApiModel, ShortText, UnionDateTime
from balcao.privacy.models import DeletionSource, DeletionStatus


class OwnDeletionRequest(ApiModel):
    requested_at: UnionDateTime | None = Field(description="Null without a pending request.")


class WebDeletionInput(ApiModel):
    cpf: Cpf
    contact: ShortText = Field(description="A phone number or an e-mail address.")


class StaffDeletionRequest(ApiModel):
    id: UUID
    created_at: UnionDateTime
    source: DeletionSource
    status: DeletionStatus
    contact: str | None
    closed_at: UnionDateTime | None
    member_id: UUID
    member_name: str
    registration_number: str


class DeletionCompletion(ApiModel):
    identity_confirmed: bool = Field(default=False, description="Required for a web request.")
