from datetime import date
from decimal import Decimal

import pytest

from balcao.banking.accounts import build_nosso_numero, format_nosso_numero
from balcao.banking.digital_line import (
    DigitalLineError,
    DigitalLineLengthError,
    build_barcode,
    build_digital_line,
    format_digital_line,
    parse_digital_line,
)
from balcao.banking.due_factor import decode_due_factor, encode_due_factor
from tests.banking.samples import (
    ARRECADACAO_LINE,
    BANCO_DO_BRASIL,
    CAIXA,
    CAIXA_LINE,
    CAIXA_WITH_LONG_CODE,
)

TODAY = date(2027, 1, 20)


@pytest.mark.parametrize(
    ("account", "expected_line"),
    [
        (CAIXA, "10496.54328 19000.100040 00000.482141 1 17230000003800"),
        (CAIXA_WITH_LONG_CODE, "10491.65432 21000.100046 00000.482109 5 17230000003800"),
        (BANCO_DO_BRASIL, "00190.00009 03141.592000 00004.821179 5 17230000003800"),
    ],
)
def test_builds_the_line_of_each_bank(account, expected_line):
    nosso_numero = build_nosso_numero(account, 4821)
    barcode = build_barcode(account, nosso_numero, Decimal("38.00"), date(2027, 2, 15))
    assert format_digital_line(build_digital_line(barcode)) == expected_line


def test_prints_the_check_digit_of_a_caixa_nosso_numero():
    assert format_nosso_numero(CAIXA, "14000000000004821") == "14000000000004821-1"


def test_refuses_an_amount_with_a_fraction_of_a_cent():
    with pytest.raises(ValueError, match="fraction of a cent"):
        build_barcode(CAIXA, "14000000000004821", Decimal("38.005"), TODAY)


def test_due_factor_wraps_in_february_2025():
    assert [encode_due_factor(date(2025, 2, day)) for day in (21, 22)] == [9999, 1000]


@pytest.mark.parametrize(
    ("factor", "expected_date"), [(9999, date(2025, 2, 21)), (1000, date(2025, 2, 22)), (0, None)]
)
def test_decodes_a_due_factor_to_the_nearest_cycle(factor, expected_date):
    assert decode_due_factor(factor, TODAY) == expected_date


def test_parses_a_bank_line_pasted_with_punctuation():
    line = parse_digital_line(" 10496.54328 19000.100040\n00000.482141 1 17230000003800", TODAY)
    assert line.barcode == "10491172300000038006543219000100040000048214"
    assert (line.bank_code, line.amount) == ("104", Decimal("38.00"))
    assert line.due_date == date(2027, 2, 15)


@pytest.mark.parametrize(
    "digits", [ARRECADACAO_LINE, "868000000000380011222333320270215003000000048216"]
)
def test_parses_arrecadacao_lines_of_either_modulus(digits):
    assert parse_digital_line(digits, TODAY).amount == Decimal("38.00")


def test_formats_an_arrecadacao_line_in_four_blocks():
    expected_line = "86660000000-8 38001122233-4 32027021500-9 00000004821-5"
    assert format_digital_line(ARRECADACAO_LINE) == expected_line


@pytest.mark.parametrize(
    ("digits", "index"),
    [(CAIXA_LINE, index) for index in (0, 9, 15, 25, 32, 44)]
    + [(ARRECADACAO_LINE, index) for index in (2, 3, 11, 40)],
)
def test_refuses_a_line_with_a_mistyped_digit(digits, index):
    mistyped_digit = str((int(digits[index]) + 5) % 10)
    with pytest.raises(DigitalLineError):
        parse_digital_line(digits[:index] + mistyped_digit + digits[index + 1 :], TODAY)


@pytest.mark.parametrize("text", ["", CAIXA_LINE[:-1], CAIXA_LINE + "0", "١" * 47])
def test_refuses_a_line_of_the_wrong_length(text):
    with pytest.raises(DigitalLineLengthError):
        parse_digital_line(text, TODAY)
