from typing import Literal

from pydantic import Field, computed_field

from balcao.brazil.address import PartialAddressInput
from balcao.brazil.fields import Cnpj, Phone
from balcao.core.clock import get_union_offset_minutes
from balcao.core.schemas import ApiModel, Email, ShortText, WebAddress

# One zone for each of Brazil's four offsets.
UnionTimeZone = Literal[
    "America/Noronha", "America/Sao_Paulo", "America/Manaus", "America/Rio_Branco"
]


class UnionProfile(ApiModel):
    name: str
    cnpj: str | None
    phone: str | None
    email: str | None
    whatsapp: str | None
    website_url: str | None
    instagram_url: str | None
    facebook_url: str | None
    termination_approval_url: str | None
    complaint_url: str | None
    time_zone: str

    @computed_field  # type: ignore[prop-decorator]
    @property
    def utc_offset_minutes(self) -> int:
        return get_union_offset_minutes()


class EditableUnionSettings(ApiModel):
    name: ShortText
    cnpj: Cnpj | None = None
    address: PartialAddressInput = Field(default_factory=PartialAddressInput)
    phone: Phone | None = None
    email: Email | None = None
    whatsapp: Phone | None = None
    website_url: WebAddress | None = None
    instagram_url: WebAddress | None = None
    facebook_url: WebAddress | None = None
    termination_approval_url: WebAddress | None = None
    complaint_url: WebAddress | None = None
    time_zone: UnionTimeZone
