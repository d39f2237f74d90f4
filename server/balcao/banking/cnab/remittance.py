"""Writes the remittance file, which asks the bank to register and write off slips."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from balcao.banking.accounts import CollectionAccount, Party
from balcao.banking.amounts import ZERO
from balcao.banking.cnab.bank_layouts import BankLayout, build_bank_layout
from balcao.banking.cnab.records import (
    RecordType,
    build_record,
    encode_amount,
    encode_date,
    encode_file,
    encode_number,
    encode_text,
)

# An instruction takes two records. A batch numbers its records with five digits, a file with six.
MAX_BATCH_INSTRUCTIONS = 49_999
MAX_FILE_INSTRUCTIONS = 450_000
CPF_TYPE, CNPJ_TYPE = "1", "2"


class RemittanceMovement(StrEnum):
    REGISTER = "01"
    WRITE_OFF = "02"


@dataclass(frozen=True)
class SlipInstruction:
    movement: RemittanceMovement
    nosso_numero: str
    document_number: int
    amount: Decimal
    issue_date: date
    due_date: date
    write_off_days: int
    payer: Party


@dataclass(frozen=True)
class RemittanceHeader:
    account: CollectionAccount
    beneficiary: Party
    sequence_number: int
    generated_at: datetime
    is_test: bool = False


def build_remittance(header: RemittanceHeader, instructions: Sequence[SlipInstruction]) -> bytes:
    layout = build_bank_layout(header.account, is_test=header.is_test)
    bank_code = header.account.bank_code
    records = [build_record({1: f"{bank_code}0000", **_get_file_header_fields(header, layout)})]
    batch_starts = range(0, len(instructions), MAX_BATCH_INSTRUCTIONS)
    for batch_number, start in enumerate(batch_starts, start=1):
        batch = instructions[start : start + MAX_BATCH_INSTRUCTIONS]
        records += _build_batch(f"{bank_code}{batch_number:04d}", header, layout, batch)
    trailer_fields = {
        1: f"{bank_code}9999",
        8: RecordType.FILE_TRAILER,
        18: encode_number(len(batch_starts), 6),
        24: encode_number(len(records) + 1, 6),
    }
    return encode_file([*records, build_record(trailer_fields | layout.file_trailer)])


def _build_batch(
    prefix: str, header: RemittanceHeader, layout: BankLayout, batch: Sequence[SlipInstruction]
) -> list[str]:
    records = [build_record({1: prefix, **_get_batch_header_fields(header, layout)})]
    for instruction in batch:
        segments = (_get_slip_fields(instruction, layout), _get_payer_fields(instruction.payer))
        for segment_fields in segments:
            control_fields = {
                1: prefix,
                8: RecordType.DETAIL,
                9: encode_number(len(records), 5),
                16: instruction.movement,
            }
            records.append(build_record(control_fields | segment_fields))
    trailer_fields = {1: prefix, 8: RecordType.BATCH_TRAILER, 18: f"{len(records) + 1:06d}"}
    if layout.has_batch_totals:
        total = sum((instruction.amount for instruction in batch), ZERO)
        trailer_fields |= {24: f"{len(batch):06d}", 30: encode_amount(total, 17), 47: "0" * 46}
    return [*records, build_record(trailer_fields)]


def _get_file_header_fields(header: RemittanceHeader, layout: BankLayout) -> dict[int, str]:
    return layout.file_header | {
        8: RecordType.FILE_HEADER,
        18: CNPJ_TYPE,
        19: header.beneficiary.tax_id,
        73: encode_text(header.beneficiary.name, 30),
        143: "1",  # remittance
        144: encode_date(header.generated_at),
        152: f"{header.generated_at:%H%M%S}",
        158: encode_number(header.sequence_number, 6),
        167: "0" * 5,
    }


def _get_batch_header_fields(header: RemittanceHeader, layout: BankLayout) -> dict[int, str]:
    return layout.batch_header | {
        8: RecordType.BATCH_HEADER,
        9: "R01",  # remittance of the collection service
        18: CNPJ_TYPE,
        19: encode_number(header.beneficiary.tax_id, 15),
        74: encode_text(header.beneficiary.name, 30),
        184: encode_number(header.sequence_number, 8),
        192: encode_date(header.generated_at),
        200: "0" * 8,
    }


def _get_slip_fields(instruction: SlipInstruction, layout: BankLayout) -> dict[int, str]:
    document_number = encode_number(instruction.document_number, 11)
    return layout.segment_p | {
        14: "P",
        layout.nosso_numero_position: instruction.nosso_numero,
        63: document_number,
        78: encode_date(instruction.due_date),
        86: encode_amount(instruction.amount),
        101: "0" * 5,  # the bank chooses the collecting agency
        107: "17N",  # kind "recibo", without acceptance
        110: encode_date(instruction.issue_date),
        118: "3".ljust(24, "0"),  # exempt from interest
        142: "0" * 54,  # no discount, tax or rebate
        196: document_number,
        221: "300",  # no protest
        224: "1",  # write off when unpaid
        225: encode_number(instruction.write_off_days, 3),
        228: "09",  # currency: real
        230: "0" * 10,
    }


def _get_payer_fields(payer: Party) -> dict[int, str]:
    return {
        14: "Q",
        18: CPF_TYPE,
        19: encode_number(payer.tax_id, 15),
        34: encode_text(payer.name, 40),
        74: encode_text(payer.street_address, 40),
        114: encode_text(payer.district, 15),
        129: encode_number(payer.postal_code, 8),
        137: encode_text(payer.city, 15),
        152: encode_text(payer.state, 2),
        154: "0" * 16,  # no guarantor
        210: "000",
    }
