from sqlalchemy.orm import Mapped

from balcao.brazil.fields import PostalCode, StateCode
from balcao.core.schemas import ApiModel, ShortText


class Address(ApiModel):
    """A stored address. Imported records can lack any part."""

    postal_code: str | None
    street: str | None
    number: str | None
    complement: str | None
    district: str | None
    city: str | None
    state: str | None


class PartialAddressInput(ApiModel):
    postal_code: PostalCode | None = None
    street: ShortText | None = None
    number: ShortText | None = None
    complement: ShortText | None = None
    district: ShortText | None = None
    city: ShortText | None = None
    state: StateCode | None = None


class AddressInput(PartialAddressInput):
    postal_code: PostalCode
    street: ShortText
    number: ShortText
    district: ShortText
    city: ShortText
    state: StateCode


class AddressColumns:
    """Adds an address to a model."""

    postal_code: Mapped[str | None]
    street: Mapped[str | None]
    number: Mapped[str | None]
    complement: Mapped[str | None]
    district: Mapped[str | None]
    city: Mapped[str | None]
    state: Mapped[str | None]

    @property
    def address(self) -> Address:
        return Address.model_validate(self)

    def set_address(self, address: Address | PartialAddressInput) -> None:
        for name, value in address:
            setattr(self, name, value)
