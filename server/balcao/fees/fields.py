"""Field types that the fee, slip, payment and treasury schemas share."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, PlainSerializer, WithJsonSchema
from pydantic_core import PydanticCustomError

from balcao.banking.amounts import ZERO

MONTH_PATTERN = r"^(19|20)[0-9]{2}-(0[1-9]|1[0-2])$"


def parse_reference_month(value: object) -> date:
    if isinstance(value, date):
        return value
    if isinstance(value, str) and re.fullmatch(MONTH_PATTERN, value):
        return date.fromisoformat(f"{value}-01")
    raise PydanticCustomError("invalid_month", "Expected a month as YYYY-MM.")


def add_months(month: date, count: int) -> date:
    """Return the first day of the month that is `count` months after `month`."""
    year, month_index = divmod(month.year * 12 + month.month - 1 + count, 12)
    return date(year, month_index + 1, 1)


# "YYYY-MM" in JSON; the month's first day in Python and PostgreSQL.
ReferenceMonth = Annotated[
    date,
    BeforeValidator(parse_reference_month),
    PlainSerializer(lambda month: month.isoformat()[:7], when_used="json"),
    WithJsonSchema({"type": "string", "pattern": MONTH_PATTERN, "examples": ["2026-12"]}),
]
Money = Annotated[
    Decimal,
    AfterValidator(lambda amount: amount.quantize(ZERO)),
    WithJsonSchema({"type": "string", "examples": ["38.00"]}),
]
