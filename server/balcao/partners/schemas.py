from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from balcao.core.schemas import ApiModel, ShortText, UnionDateTime


class PartnerKeyInput(ApiModel):
    partner_name: ShortText


class PartnerProfile(ApiModel):
    partner_name: str


class IssuedPartnerKey(PartnerProfile):
    id: UUID
    key: str


class StaffPartnerKey(PartnerProfile):
    id: UUID
    key_suffix: str
    created_at: UnionDateTime
    last_used_at: UnionDateTime | None
    revoked_at: UnionDateTime | None


class CardCheckRequest(ApiModel):
    code: str = Field(
        min_length=1, max_length=3000, description="A QR payload or a registration number."
    )


class CardCheckResult(StrEnum):
    VALID = "valid"
    EXPIRED = "expired"
    SUSPENDED = "suspended"
    CANCELLED = "cancelled"
    NOT_FOUND = "not_found"
    NOT_AUTHENTIC = "not_authentic"


class CardHolder(ApiModel):
    name: str
    registration_number: str
    card_expiry: date
    photo_url: str | None


class CardCheck(ApiModel):
    result: CardCheckResult
    holder: CardHolder | None = None
    checked_at: UnionDateTime


class CardPublicKey(ApiModel):
    """The Ed25519 key that verifies QR payloads, in two encodings."""

    hex: str
    pem: str
