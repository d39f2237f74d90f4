"""Field types for a person's name and birth date."""

from datetime import date
from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from balcao.brazil.fields import create_validator
from balcao.brazil.text import has_letter
from balcao.core.clock import get_union_today
from balcao.core.schemas import PastOrPresentDate, ShortText

# The youngest that an apprentice can be.
MINIMUM_WORKING_AGE = 14


def has_reached_age(birth_date: date, age: int, today: date) -> bool:
    birthday = (birth_date.year + age, birth_date.month, birth_date.day)
    return birthday <= (today.year, today.month, today.day)


def require_working_age(birth_date: date) -> date:
    if not has_reached_age(birth_date, MINIMUM_WORKING_AGE, get_union_today()):
        raise PydanticCustomError("below_working_age", "The person is younger than 14.")
    return birth_date


PersonName = Annotated[ShortText, create_validator(has_letter, "invalid_name")]
WorkerBirthDate = Annotated[PastOrPresentDate, AfterValidator(require_working_age)]
