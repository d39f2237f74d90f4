from dataclasses import replace

import pytest

from balcao.banking.cnab import remittance
from balcao.banking.cnab.remittance import RemittanceMovement, build_remittance
from tests.banking.samples import (
    BANCO_DO_BRASIL,
    CAIXA,
    CAIXA_WITH_LONG_CODE,
    INSTRUCTION,
    PAYER,
    build_header,
)


def build_lines(account=CAIXA, instructions=(INSTRUCTION,), is_test=False):
    content = build_remittance(build_header(account, is_test), instructions)
    return content.decode("ascii").removesuffix("\r\n").split("\r\n")


def read_fields(line, *ranges):
    return [line[start - 1 : end] for start, end in ranges]


@pytest.mark.parametrize("account", [CAIXA, CAIXA_WITH_LONG_CODE, BANCO_DO_BRASIL])
def test_every_record_has_240_characters(account):
    assert [len(line) for line in build_lines(account)] == [240] * 6


def test_file_header_has_the_date_and_sequence_number():
    assert read_fields(build_lines()[0], (1, 8), (18, 32), (143, 163)) == [
        "10400000",
        "211222333000181",
        "120012027093000000012",
    ]


@pytest.mark.parametrize(
    ("account", "expected_fields"),
    [(CAIXA, ["6543210", "101", "060"]), (CAIXA_WITH_LONG_CODE, ["1654321", "107", "067"])],
)
def test_caixa_layout_version_follows_the_beneficiary_code_length(account, expected_fields):
    file_header, batch_header, *_ = build_lines(account)
    fields = read_fields(file_header, (59, 65), (164, 166)) + read_fields(batch_header, (14, 16))
    assert fields == expected_fields


def test_caixa_segment_p_has_the_slip_and_explicit_write_off_days():
    assert read_fields(build_lines()[2], (14, 17), (41, 57), (58, 62), (78, 100), (221, 229)) == [
        "P 01",
        "14000000000004821",
        "11220",
        "15022027000000000003805",
        "300106009",
    ]


def test_banco_do_brasil_segment_p_has_the_account_and_a_left_aligned_nosso_numero():
    instruction = replace(INSTRUCTION, nosso_numero="31415920000004821")
    segment_p = build_lines(BANCO_DO_BRASIL, [instruction])[2]
    assert read_fields(segment_p, (18, 36), (38, 57)) == [
        "02871X0000000408173",
        "31415920000004821   ",
    ]


def test_segment_q_has_the_payer_in_unaccented_uppercase():
    fields = read_fields(build_lines()[3], (18, 33), (34, 73), (114, 128), (129, 136))
    assert [field.rstrip() for field in fields] == [
        "1000001234567890",
        "CONCEICAO D AVILA",
        "JARDIM PRIMAVER",
        "01399020",
    ]


def test_a_payer_name_cannot_break_the_record():
    instruction = replace(INSTRUCTION, payer=replace(PAYER, name="Ana\r\n😀 " + "ß" * 60))
    assert [len(line) for line in build_lines(instructions=[instruction])] == [240] * 6


def test_a_write_off_has_movement_02_in_both_segments():
    lines = build_lines(instructions=[replace(INSTRUCTION, movement=RemittanceMovement.WRITE_OFF)])
    assert [line[13:17] for line in lines[2:4]] == ["P 02", "Q 02"]


def test_splits_instructions_into_batches_with_their_own_totals(monkeypatch):
    monkeypatch.setattr(remittance, "MAX_BATCH_INSTRUCTIONS", 2)
    lines = build_lines(instructions=[INSTRUCTION] * 3)
    assert [line[:46].rstrip() for line in lines if line[7] in "59"] == [
        "10400015         00000600000200000000000007610",
        "10400025         00000400000100000000000003805",
        "10499999         000002000012",
    ]


def test_a_test_file_is_marked_for_each_bank():
    assert build_lines(is_test=True)[0][191:211].rstrip() == "REMESSA-TESTE"
    assert build_lines(BANCO_DO_BRASIL, is_test=True)[1][51:53] == "TS"
