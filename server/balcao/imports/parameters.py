from collections.abc import Callable
from typing import Any

from balcao.core.errors import ValidationFailedError
from balcao.imports.kinds import ImportKind
from balcao.spreadsheets.dates import parse_date, parse_month

PARSERS: dict[str, Callable[[str], object]] = {
    "date": parse_date,
    "month": parse_month,
}


def parse_parameters(kind: ImportKind, texts: dict[str, str]) -> dict[str, Any]:
    values = {}
    field_errors = {}
    for parameter in kind.parameters:
        field_path = f"parameters.{parameter.name}"
        if parameter.name in texts:
            try:
                values[parameter.name] = PARSERS[parameter.input_type](texts[parameter.name])
            except ValueError:
                field_errors[field_path] = "invalid"
        elif parameter.is_required:
            field_errors[field_path] = "missing"
    if field_errors:
        raise ValidationFailedError(field_errors=field_errors)
    return values
