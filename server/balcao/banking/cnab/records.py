"""Fixed-width fields of a 240-character record."""

import re
from collections.abc import Mapping
from datetime import date
from decimal import Decimal
from enum import StrEnum

from balcao.banking.amounts import to_cents
from balcao.brazil.text import remove_accents

RECORD_LENGTH = 240
UNSUPPORTED_CHARACTERS = re.compile(r"[^A-Z0-9.,/-]+")


class RecordType(StrEnum):
    FILE_HEADER = "0"
    BATCH_HEADER = "1"
    DETAIL = "3"
    BATCH_TRAILER = "5"
    FILE_TRAILER = "9"


def build_record(fields: Mapping[int, str]) -> str:
    """Write each value of `fields` at its start position; other positions are blank."""
    record = ""
    for position, value in sorted(fields.items()):
        if len(record) >= position:
            raise ValueError(f"the field before position {position} is too long")
        record = record.ljust(position - 1) + value
    return record.ljust(RECORD_LENGTH)


def encode_text(text: str, width: int) -> str:
    return UNSUPPORTED_CHARACTERS.sub(" ", remove_accents(text).upper()).strip()[:width]


def encode_number(number: int | str, width: int) -> str:
    return str(number).zfill(width)


def encode_amount(amount: Decimal, width: int = 15) -> str:
    return encode_number(to_cents(amount), width)


def encode_date(value: date) -> str:
    return f"{value.day:02d}{value.month:02d}{value.year:04d}"


def encode_file(records: list[str]) -> bytes:
    return "".join(f"{record}\r\n" for record in records).encode("ascii")
