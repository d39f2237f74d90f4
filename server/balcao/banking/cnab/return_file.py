"""Parses the return file, in which the bank reports what happened to each slip."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from itertools import pairwise

from balcao.banking.accounts import BankCode
from balcao.banking.cnab.records import RecordType
from balcao.banking.cnab.return_records import (
    Record,
    ReturnFileProblem,
    check_structure,
    split_records,
)

NOSSO_NUMERO_POSITIONS = {BankCode.CAIXA: (40, 56), BankCode.BANCO_DO_BRASIL: (38, 57)}
RETURN_FILE_TYPE = "2"
PROBLEMS_BY_FILE_TYPE = {
    "1": ReturnFileProblem.REMITTANCE_FILE,
    "3": ReturnFileProblem.PRE_CHECK_FILE,
    "4": ReturnFileProblem.PRE_CHECK_FILE,
    "5": ReturnFileProblem.PRE_CHECK_FILE,
}
# Caixa's informational segments, which follow a T and U pair.
OPTIONAL_SEGMENTS = {"W", "Y"}


class ReturnMovement(StrEnum):
    """The movement codes that change a slip. Files carry others, such as bank fees."""

    REGISTERED = "02"
    REJECTED = "03"
    PAID = "06"
    WRITTEN_OFF = "09"
    PAID_AFTER_WRITE_OFF = "17"
    INSTRUCTION_REJECTED = "26"
    REVERSED = "44"
    PAID_ONLINE = "46"
    REVERSED_ONLINE = "47"


@dataclass(frozen=True, slots=True)
class ReturnEvent:
    """One pair of T and U segments. `discount` includes any rebate.

    Banco do Brasil deducts `bank_fee` from `net_amount` and Caixa does not, so only `paid_amount`
    tells what the member paid.
    """

    movement: str
    nosso_numero: str
    reason_codes: str
    due_date: date | None
    face_amount: Decimal
    interest: Decimal
    discount: Decimal
    paid_amount: Decimal
    net_amount: Decimal
    bank_fee: Decimal
    occurrence_date: date | None
    credit_date: date | None


@dataclass(frozen=True)
class ReturnFile:
    bank_code: BankCode
    beneficiary_code: str
    sequence_number: int
    generation_date: date
    events: list[ReturnEvent]


def parse_return_file(content: bytes) -> ReturnFile:
    """Parse the whole of `content`, or raise ReturnFileError naming the first bad line."""
    records = split_records(content)
    header = records[0]
    _check_file_kind(header)
    check_structure(records)
    bank_code = BankCode(header.read_text(1, 3))
    generation_date = header.read_date(144)
    if generation_date is None:
        raise header.build_error(ReturnFileProblem.INVALID_FIELD, "generation date is missing")
    return ReturnFile(
        bank_code=bank_code,
        beneficiary_code=read_beneficiary_code(header, bank_code),
        sequence_number=header.read_number(158, 163),
        generation_date=generation_date,
        events=[_read_event(bank_code, *segments) for segments in _pair_segments(records)],
    )


def _check_file_kind(header: Record) -> None:
    bank_code, file_type = header.read_text(1, 3), header.read_text(143, 143)
    if bank_code not in NOSSO_NUMERO_POSITIONS:
        raise header.build_error(ReturnFileProblem.UNSUPPORTED_BANK, f"bank code is {bank_code}")
    if file_type != RETURN_FILE_TYPE:
        problem = PROBLEMS_BY_FILE_TYPE.get(file_type, ReturnFileProblem.NOT_CNAB_240)
        raise header.build_error(problem, f"file type is {file_type!r}; expected '2'")
    if "RETORNO-TESTE" in header.read_text(172, 211):
        raise header.build_error(ReturnFileProblem.TEST_FILE, "file is from the test environment")


def read_beneficiary_code(header: Record, bank_code: BankCode) -> str:
    if bank_code == BankCode.BANCO_DO_BRASIL:
        return header.read_text(35, 41)
    # Caixa writes six digits and a filler zero, or seven digits.
    return header.read_text(59, 65)


def _pair_segments(records: list[Record]) -> Iterator[tuple[Record, Record]]:
    for previous, current in pairwise(records):
        previous_segment, segment = _get_segment(previous), _get_segment(current)
        if previous_segment == "T" and segment == "U":
            yield previous, current
        elif previous_segment == "T" or segment not in {None, "T", *OPTIONAL_SEGMENTS}:
            detail = f"expected a T segment followed by a U segment; found {segment!r}"
            raise current.build_error(ReturnFileProblem.UNEXPECTED_RECORD, detail)


def _get_segment(record: Record) -> str | None:
    return record.read_text(14, 14) if record.record_type == RecordType.DETAIL else None


def _read_event(bank_code: BankCode, segment_t: Record, segment_u: Record) -> ReturnEvent:
    return ReturnEvent(
        movement=f"{segment_t.read_number(16, 17):02d}",
        nosso_numero=segment_t.read_text(*NOSSO_NUMERO_POSITIONS[bank_code]),
        reason_codes=segment_t.read_text(214, 223),
        due_date=segment_t.read_date(74),
        face_amount=segment_t.read_amount(82, 96),
        interest=segment_u.read_amount(18, 32),
        discount=segment_u.read_amount(33, 47) + segment_u.read_amount(48, 62),
        paid_amount=segment_u.read_amount(78, 92),
        net_amount=segment_u.read_amount(93, 107),
        bank_fee=segment_t.read_amount(199, 213),
        occurrence_date=segment_u.read_date(138),
        credit_date=segment_u.read_date(146),
    )
