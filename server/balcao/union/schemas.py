from pydantic import computed_field

from balcao.core.clock import get_union_offset_minutes
from balcao.core.schemas import ApiModel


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
