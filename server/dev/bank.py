"""Plays the bank: answers a CNAB 240 remittance with a return file.

server/run -m dev.bank REMITTANCE_FILE {register,reject,pay} > RETURN_FILE
"""

import sys
from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime
from enum import StrEnum
from pathlib import Path

import typer

from balcao.banking.accounts import BankCode
from balcao.banking.amounts import ZERO
from balcao.banking.cnab.records import (
    RecordType,
    build_record,
    encode_amount,
    encode_date,
    encode_file,
)
from balcao.banking.cnab.remittance import MAX_BATCH_INSTRUCTIONS, RemittanceMovement
from balcao.banking.cnab.return_file import (
    NOSSO_NUMERO_POSITIONS,
    ReturnEvent,
    ReturnFile,
    ReturnMovement,
    read_beneficiary_code,
)
from balcao.banking.cnab.return_records import Record, split_records

INVALID_POSTAL_CODE_REASON = "48"


class BankAction(StrEnum):
    REGISTER = "register"
    REJECT = "reject"
    PAY = "pay"


def answer_remittance(remittance: bytes, action: BankAction, today: date) -> ReturnFile:
    """Apply `action` to each slip that `remittance` registers, and confirm its write-offs."""
    header, *records = split_records(remittance)
    bank_code = BankCode(header.read_text(1, 3))
    segments = [record for record in records if record.read_text(14, 14) == "P"]
    return ReturnFile(
        bank_code=bank_code,
        beneficiary_code=read_beneficiary_code(header, bank_code),
        sequence_number=header.read_number(158, 163),
        generation_date=today,
        events=[_answer_instruction(segment, action, today) for segment in segments],
    )


def _answer_instruction(segment: Record, action: BankAction, today: date) -> ReturnEvent:
    is_caixa = segment.read_text(1, 3) == BankCode.CAIXA
    event = ReturnEvent(
        movement=ReturnMovement.REGISTERED,
        nosso_numero=segment.read_text(41 if is_caixa else 38, 57),
        reason_codes="",
        due_date=segment.read_date(78),
        face_amount=segment.read_amount(86, 100),
        interest=ZERO,
        discount=ZERO,
        paid_amount=ZERO,
        net_amount=ZERO,
        bank_fee=ZERO,
        occurrence_date=today,
        credit_date=None,
    )
    if segment.read_text(16, 17) == RemittanceMovement.WRITE_OFF:
        return replace(event, movement=ReturnMovement.WRITTEN_OFF)
    if action == BankAction.REJECT:
        movement = ReturnMovement.REJECTED
        return replace(event, movement=movement, reason_codes=INVALID_POSTAL_CODE_REASON)
    if action == BankAction.PAY:
        amount = event.face_amount
        return replace(event, movement=ReturnMovement.PAID, paid_amount=amount, net_amount=amount)
    return event


def write_return_file(file: ReturnFile) -> bytes:
    header = {
        1: f"{file.bank_code}0000{RecordType.FILE_HEADER}",
        59 if file.bank_code == BankCode.CAIXA else 35: file.beneficiary_code.ljust(7, "0"),
        143: f"2{encode_date(file.generation_date)}000000{file.sequence_number:06d}",
    }
    records = [build_record(header)]
    batch_starts = range(0, len(file.events), MAX_BATCH_INSTRUCTIONS)
    for batch_number, start in enumerate(batch_starts, start=1):
        events = file.events[start : start + MAX_BATCH_INSTRUCTIONS]
        records += _write_batch(file.bank_code, batch_number, events)
    counts = f"{len(batch_starts):06d}{len(records) + 1:06d}"
    trailer = {1: f"{file.bank_code}9999{RecordType.FILE_TRAILER}", 18: counts}
    return encode_file([*records, build_record(trailer)])


def _write_batch(bank_code: BankCode, number: int, events: Sequence[ReturnEvent]) -> list[str]:
    prefix = f"{bank_code}{number:04d}"
    records = [build_record({1: f"{prefix}{RecordType.BATCH_HEADER}T01"})]
    for event in events:
        segment_t = {
            14: f"T {event.movement}",
            NOSSO_NUMERO_POSITIONS[bank_code][0]: event.nosso_numero,
            74: _encode_optional_date(event.due_date) + encode_amount(event.face_amount),
            199: encode_amount(event.bank_fee),
            214: event.reason_codes,
        }
        amounts = (event.interest, event.discount, ZERO, ZERO, event.paid_amount, event.net_amount)
        segment_u = {
            14: f"U {event.movement}",
            18: "".join(map(encode_amount, amounts)),
            138: _encode_optional_date(event.occurrence_date),
            146: _encode_optional_date(event.credit_date),
        }
        for segment in (segment_t, segment_u):
            control = f"{prefix}{RecordType.DETAIL}{len(records):05d}"
            records.append(build_record({1: control, **segment}))
    trailer = {1: f"{prefix}{RecordType.BATCH_TRAILER}", 18: f"{len(records) + 1:06d}"}
    return [*records, build_record(trailer)]


def _encode_optional_date(value: date | None) -> str:
    return encode_date(value) if value else "0" * 8


def print_return_file(remittance_file: Path, action: BankAction) -> None:
    """Print the return file that answers REMITTANCE_FILE, dated today."""
    today = datetime.now().astimezone().date()
    file = answer_remittance(remittance_file.read_bytes(), action, today)
    sys.stdout.buffer.write(write_return_file(file))


if __name__ == "__main__":
    typer.run(print_return_file)
