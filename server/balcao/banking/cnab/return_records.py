"""Splits a return file into records and checks its structure."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

import charset_normalizer

from balcao.banking.amounts import from_cents
from balcao.banking.cnab.records import RECORD_LENGTH, RecordType

MAX_CENTS = 999_999_999
ENCODINGS = ["ascii", "utf_8", "utf_16", "cp1252"]
# Some bank software ends the file with a DOS end-of-file character.
PADDING_CHARACTERS = " \t\x00\x1a"
ALLOWED_SUCCESSORS: dict[str, set[str]] = {
    RecordType.FILE_HEADER: {RecordType.BATCH_HEADER, RecordType.FILE_TRAILER},
    RecordType.BATCH_HEADER: {RecordType.DETAIL, RecordType.BATCH_TRAILER},
    RecordType.DETAIL: {RecordType.DETAIL, RecordType.BATCH_TRAILER},
    RecordType.BATCH_TRAILER: {RecordType.BATCH_HEADER, RecordType.FILE_TRAILER},
    RecordType.FILE_TRAILER: set(),
}


class ReturnFileProblem(StrEnum):
    NOT_CNAB_240 = "not_cnab_240"
    UNSUPPORTED_BANK = "unsupported_bank"
    REMITTANCE_FILE = "remittance_file"
    PRE_CHECK_FILE = "pre_check_file"
    TEST_FILE = "test_file"
    OTHER_ACCOUNT = "other_account"
    TRUNCATED = "truncated"
    UNEXPECTED_RECORD = "unexpected_record"
    INVALID_FIELD = "invalid_field"


class ReturnFileError(ValueError):
    def __init__(self, problem: ReturnFileProblem, line_number: int, detail: str) -> None:
        super().__init__(f"line {line_number}: {detail}")
        self.problem = problem
        self.line_number = line_number


@dataclass(frozen=True, slots=True)
class Record:
    line_number: int
    content: str

    @property
    def record_type(self) -> str:
        return self.content[7:8]

    def read_text(self, start: int, end: int) -> str:
        return self.content[start - 1 : end].strip()

    def read_number(self, start: int, end: int) -> int:
        text = self.read_text(start, end)
        if len(text) != end - start + 1 or not (text.isascii() and text.isdigit()):
            detail = f"positions {start}-{end} are not numeric"
            raise self.build_error(ReturnFileProblem.INVALID_FIELD, detail)
        return int(text)

    def read_amount(self, start: int, end: int) -> Decimal:
        cents = self.read_number(start, end)
        if cents > MAX_CENTS:
            detail = f"positions {start}-{end} exceed {MAX_CENTS} cents"
            raise self.build_error(ReturnFileProblem.INVALID_FIELD, detail)
        return from_cents(cents)

    def read_date(self, start: int) -> date | None:
        """Read DDMMYYYY. Zeros and blanks mean no date."""
        if not self.read_text(start, start + 7).strip("0"):
            return None
        day, month_and_year = divmod(self.read_number(start, start + 7), 1_000_000)
        month, year = divmod(month_and_year, 10_000)
        try:
            return date(year, month, day)
        except ValueError:
            detail = f"positions {start}-{start + 7} are not a date"
            raise self.build_error(ReturnFileProblem.INVALID_FIELD, detail) from None

    def build_error(self, problem: ReturnFileProblem, detail: str) -> ReturnFileError:
        return ReturnFileError(problem, self.line_number, detail)


def split_records(content: bytes) -> list[Record]:
    """Return the non-blank lines of `content`, the first of which is a CNAB 240 file header."""
    text = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    lines = (line.rstrip(PADDING_CHARACTERS) for line in re.split(r"\r*\n|\r", str(text or "")))
    records = [Record(number, line) for number, line in enumerate(lines, start=1) if line]
    if not records or not re.match(r"[0-9]{3}00000", records[0].content):
        raise ReturnFileError(ReturnFileProblem.NOT_CNAB_240, 1, "expected a CNAB 240 file header")
    for record in records:
        if len(record.content) > RECORD_LENGTH:
            detail = f"record has {len(record.content)} characters; expected {RECORD_LENGTH}"
            raise record.build_error(ReturnFileProblem.NOT_CNAB_240, detail)
    return records


def check_structure(records: list[Record]) -> None:
    """Check the order of record types and the record counts in the trailers."""
    batch_start_index = 0
    for index, record in enumerate(records[1:], start=1):
        if record.record_type not in ALLOWED_SUCCESSORS[records[index - 1].record_type]:
            detail = f"unexpected record type {record.record_type!r}"
            raise record.build_error(ReturnFileProblem.UNEXPECTED_RECORD, detail)
        if record.record_type == RecordType.BATCH_HEADER:
            batch_start_index = index
        elif record.record_type == RecordType.BATCH_TRAILER:
            _check_record_count(record, record.read_number(18, 23), index - batch_start_index + 1)
        elif record.record_type == RecordType.FILE_TRAILER:
            _check_record_count(record, record.read_number(24, 29), index + 1)
    if records[-1].record_type != RecordType.FILE_TRAILER:
        raise records[-1].build_error(ReturnFileProblem.TRUNCATED, "file ends without a trailer")


def _check_record_count(trailer: Record, expected_count: int, actual_count: int) -> None:
    if actual_count != expected_count:
        detail = f"trailer declares {expected_count} records; found {actual_count}"
        raise trailer.build_error(ReturnFileProblem.TRUNCATED, detail)
