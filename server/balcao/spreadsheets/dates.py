"""Parsers of date and month cells."""

import re
from contextlib import suppress
from datetime import date, datetime, time

from balcao.core.clock import convert_to_union_zone, get_union_today
from balcao.spreadsheets.errors import CellError, MonthFirstDateError

MONTH_NUMBERS = {
    abbreviation: number
    for abbreviations in (
        "jan fev mar abr mai jun jul ago set out nov dez",
        "jan feb mar apr may jun jul aug sep oct nov dec",
    )
    for number, abbreviation in enumerate(abbreviations.split(), start=1)
}
MIN_YEAR = 1900
MAX_YEAR = 2100
MAX_AGE = 110

SEPARATOR = r"(?: de | ?[-/.] ?| )"
MONTH = r"(?P<month>\d{1,2}|[^\W\d]{3,9})\.?"
TIME = r"(?:[ T]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[AP]M|[-+]\d{2}:?\d{2}|Z)?)?"
DATE_PATTERNS = (
    re.compile(rf"(?P<day>\d\d?)º?{SEPARATOR}{MONTH}{SEPARATOR}(?P<year>\d{{4}}|\d\d){TIME}"),
    re.compile(rf"(?P<year>\d{{4}})[-/.](?P<month>\d\d?)[-/.](?P<day>\d\d?){TIME}"),
    # A year starts with 19 or 20 and a month never does, so these two cannot both match.
    re.compile(r"(?P<day>\d\d)(?P<month>[01]\d)(?P<year>(?:19|20)\d\d)"),
    re.compile(r"(?P<year>(?:19|20)\d\d)(?P<month>[01]\d)(?P<day>\d\d)"),
)
MONTH_PATTERNS = (
    re.compile(rf"{MONTH}{SEPARATOR}(?P<year>\d{{4}})"),
    re.compile(rf"(?P<month>[^\W\d]{{3,9}})\.?{SEPARATOR}(?P<year>\d\d)"),
    re.compile(r"(?P<year>(?:19|20)\d\d)[-/.]?(?P<month>\d\d)"),
    re.compile(r"(?P<month>[01]\d)(?P<year>(?:19|20)\d\d)"),
)


def parse_date(text: str) -> date:
    """Parse a day-first or ISO date. A two-digit year is within 80 years back or 10 ahead."""
    return parse_date_near_today(text, years_back=80, years_ahead=10)


def parse_past_date(text: str) -> date:
    return reject_future_date(parse_date_near_today(text, years_back=80, years_ahead=0))


def parse_birth_date(text: str) -> date:
    """Parse a date whose two-digit year is accepted only if it fits one century of a lifetime."""
    return reject_future_date(parse_date_near_today(text, years_back=MAX_AGE, years_ahead=0))


def parse_month(text: str) -> date:
    """Return the first day of a month such as `03/2026`, `2026-03` or `mar/26`."""
    if match := find_first_match(MONTH_PATTERNS, text):
        year = parse_year(match["year"], years_back=80, years_ahead=10)
        with suppress(ValueError):
            return date(year, parse_month_number(match["month"]), 1)
    # Excel turns a typed month into its first day.
    with suppress(CellError):
        return parse_date(text).replace(day=1)
    raise CellError("não é um mês válido; use mês/ano, como 03/2026")


def parse_date_near_today(text: str, years_back: int, years_ahead: int) -> date:
    match = find_first_match(DATE_PATTERNS, text)
    if match is None:
        # Either Excel's day count or a date without separators, such as 50390 for 5/03/90.
        if text.isdecimal():
            raise CellError("é um número; formate a coluna como data, em dia/mês/ano")
        raise CellError("não é uma data; use dia/mês/ano, como 25/03/1990")
    if instant := parse_instant(text):
        return convert_to_union_zone(instant).date()
    year = parse_year(match["year"], years_back, years_ahead)
    day, month = int(match["day"]), parse_month_number(match["month"])
    try:
        return date(year, month, day)
    except ValueError as error:
        if 1 <= day <= 12 < month <= 31:
            raise MonthFirstDateError("está com o mês antes do dia; use dia/mês/ano") from error
        raise CellError("é uma data que não existe") from error


def parse_instant(text: str) -> datetime | None:
    """Parse an ISO timestamp with an offset. At midnight it is how systems export a plain date."""
    if text[:4].isdecimal() and ":" in text:
        with suppress(ValueError):
            instant = datetime.fromisoformat(text)
            if instant.tzinfo and instant.time() != time.min and MIN_YEAR < instant.year < MAX_YEAR:
                return instant
    return None


def reject_future_date(value: date) -> date:
    if value > get_union_today():
        raise CellError("é uma data futura")
    return value


def find_first_match(patterns: tuple[re.Pattern[str], ...], text: str) -> re.Match[str] | None:
    return next((match for pattern in patterns if (match := pattern.fullmatch(text))), None)


def parse_month_number(text: str) -> int:
    """Return 0, which no date accepts, for an unknown month name."""
    return int(text) if text.isdecimal() else MONTH_NUMBERS.get(text[:3].lower(), 0)


def parse_year(digits: str, years_back: int, years_ahead: int) -> int:
    if len(digits) == 4:
        if not MIN_YEAR <= int(digits) <= MAX_YEAR:
            raise CellError(f"tem o ano fora do intervalo de {MIN_YEAR} a {MAX_YEAR}")
        return int(digits)
    current_year = get_union_today().year
    years = [
        year
        for year in (1900 + int(digits), 2000 + int(digits))
        if current_year - years_back <= year <= current_year + years_ahead
    ]
    if len(years) != 1:
        raise CellError("não deixa claro o século; escreva o ano com quatro dígitos")
    return years[0]
