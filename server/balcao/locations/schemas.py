from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from balcao.brazil.address import Address, AddressInput
from balcao.brazil.fields import Phone
from balcao.core.schemas import ApiModel, ShortText
from balcao.locations.models import LocationKind


def require_range(minimum: float, maximum: float) -> AfterValidator:
    def check_range(degrees: float) -> float:
        if not minimum <= degrees <= maximum:
            raise PydanticCustomError("outside_brazil", "The coordinate is outside Brazil.")
        return degrees

    return AfterValidator(check_range)


class LocationFields(ApiModel):
    id: UUID
    name: str
    kind: LocationKind
    address: Address
    lat: float
    lng: float
    phone: str
    hours: str


class UnionLocation(LocationFields):
    tour_url: str | None


class StaffLocation(LocationFields):
    is_published: bool


class LocationInput(ApiModel):
    name: ShortText
    kind: LocationKind
    address: AddressInput
    # Brazil's bounding box catches a swapped pair and a longitude without its minus sign.
    lat: Annotated[float, require_range(-34, 6)]
    lng: Annotated[float, require_range(-74, -32)]
    phone: Phone
    hours: ShortText
    is_published: bool
