from datetime import date
from uuid import UUID

from pydantic import Field

from balcao.core.schemas import ApiModel
from balcao.members.models import MemberStatus


class MemberSnapshot(ApiModel):
    id: UUID
    name: str
    registration_number: str
    company: str | None
    job_title: str | None
    card_expiry: date
    status: MemberStatus
    member_since: date | None
    photo_url: str | None = Field(description="A data URI, so that a saved card keeps its photo.")


class MembershipCard(ApiModel):
    member: MemberSnapshot
    qr_payload: str
    union_name: str
    utc_offset_minutes: int
