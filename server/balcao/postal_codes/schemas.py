from balcao.core.schemas import ApiModel


class PostalCodeAddress(ApiModel):
    street: str | None
    district: str | None
    city: str
    state: str
