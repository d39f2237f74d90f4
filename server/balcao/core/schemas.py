"""The base of every request and response, and the field types that features share."""

from datetime import date
from decimal import Decimal
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from balcao.core.clock import convert_to_union_zone, get_union_today

ItemT = TypeVar("ItemT")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
    )


class ItemList(ApiModel, Generic[ItemT]):
    items: list[ItemT]


def reject_future_date(value: date) -> date:
    if value > get_union_today():
        raise PydanticCustomError("date_in_future", "The date is after the union's current day.")
    return value


# One line of text, without control characters.
ShortText = Annotated[
    str, StringConstraints(min_length=1, max_length=120, pattern=r"^[^\x00-\x1f]*$")
]
LongText = Annotated[str, StringConstraints(min_length=1, max_length=2000, pattern=r"^[^\x00]*$")]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
WebAddress = Annotated[str, StringConstraints(max_length=500, pattern=r"^https?://[^\s\x00]+$")]
PositiveMoney = Annotated[Decimal, Field(gt=0, max_digits=10, decimal_places=2)]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2100, 12, 31))]
PastOrPresentDate = Annotated[CalendarDate, AfterValidator(reject_future_date)]
UnionDateTime = Annotated[AwareDatetime, AfterValidator(convert_to_union_zone)]
