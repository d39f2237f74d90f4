"""Request field types. Each accepts a masked or bare value and yields the bare one."""

from collections.abc import Callable
from typing import Annotated, LiteralString

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from balcao.brazil import identifiers
from balcao.brazil.text import remove_punctuation

STATES = frozenset(
    "AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO".split()  # noqa: SIM905
)


def create_validator(is_valid: Callable[[str], bool], error_type: LiteralString) -> AfterValidator:
    def validate(value: str) -> str:
        if not is_valid(value):
            raise PydanticCustomError(error_type, "The value has an invalid format or check digit.")
        return value

    return AfterValidator(validate)


MaskedValue = Annotated[
    str, StringConstraints(max_length=24, to_upper=True), AfterValidator(remove_punctuation)
]
Cpf = Annotated[MaskedValue, create_validator(identifiers.is_valid_cpf, "invalid_cpf")]
Cnpj = Annotated[MaskedValue, create_validator(identifiers.is_valid_cnpj, "invalid_cnpj")]
Phone = Annotated[
    MaskedValue,
    AfterValidator(identifiers.normalize_phone),
    create_validator(identifiers.is_valid_phone, "invalid_phone"),
]
PostalCode = Annotated[
    MaskedValue, create_validator(identifiers.is_valid_postal_code, "invalid_postal_code")
]
StateCode = Annotated[MaskedValue, create_validator(STATES.__contains__, "invalid_state")]
