from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
import time_machine

from balcao.spreadsheets import cells
from balcao.spreadsheets.dates import parse_birth_date, parse_date, parse_month
from balcao.spreadsheets.errors import CellError
from balcao.spreadsheets.money import parse_money


@pytest.fixture(autouse=True)
def freeze_today():
    with time_machine.travel(datetime(2027, 6, 15, 15, tzinfo=UTC)):
        yield


@pytest.mark.parametrize(
    "text",
    [
        "05/03/1990",
        "5.3.90",
        "1990-03-05 00:00:00",
        "05-mar-90",
        "5 Mar 1990",
        "5 de março de 1990",
        "05031990",
    ],
)
def test_dates_are_day_first(text):
    assert parse_birth_date(text) == date(1990, 3, 5)


@pytest.mark.parametrize(
    "text", ["03/2026", "2026-03", "mar/26", "Março de 2026", "202603", "01/03/2026"]
)
def test_month_is_its_first_day(text):
    assert parse_month(text) == date(2026, 3, 1)


@pytest.mark.parametrize("text", ["R$ 1.234,50", "1234,5", "1234.50", "1,234.50", "1 234,50"])
def test_money_is_exact_in_either_notation(text):
    assert parse_money(text) == Decimal("1234.50")


@pytest.mark.parametrize(
    ("parse", "text", "expected"),
    [
        (cells.parse_cpf, "012.345.678-90", "01234567890"),
        (cells.parse_cpf, "1234567890", "01234567890"),
        (cells.parse_cpf, "1234567890.0", "01234567890"),
        (cells.parse_cpf, "1,234,567,890", "01234567890"),
        (cells.parse_cnpj, "12.abc.345/01de-35", "12ABC34501DE35"),
        (cells.parse_phone, "+55 (19) 99876-5432", "19998765432"),
        (cells.parse_postal_code, "1310100", "01310100"),
    ],
)
def test_identifier_loses_its_mask_and_regains_its_zeros(parse, text, expected):
    assert parse(text) == expected


@pytest.mark.parametrize(
    ("parse", "text", "cause"),
    [
        (parse_money, "1.234", "milhar ou centavos"),
        (parse_money, "38,505", "milhar ou centavos"),
        (parse_money, "-38,50", "negativo"),
        (parse_money, "9" * 40, "alto demais"),
        (parse_date, "03/25/1990", "mês antes do dia"),
        (parse_date, "31/02/1990", "não existe"),
        (parse_date, "32937", "formate a coluna como data"),
        (parse_birth_date, "05/03/20", "quatro dígitos"),
        (parse_birth_date, "16/06/2027", "futura"),
        (parse_month, "13/2026", "não é um mês"),
        (cells.parse_cpf, "5,29982E+10", "abreviado pelo Excel"),
        (cells.parse_phone, "99876-5432", "com DDD"),
        (cells.parse_postal_code, "13990-01", "oito dígitos"),
        (cells.parse_email, "ana@gmail", "não é um e-mail"),
        (cells.parse_email, "ana@a.com; bia@b.com", "não é um e-mail"),
        (cells.parse_text, "#N/D", "erro de fórmula"),
    ],
)
def test_ambiguous_or_invalid_value_gets_a_cause(parse, text, cause):
    with pytest.raises(CellError, match=cause):
        parse(text)


@pytest.mark.parametrize(
    ("text", "expected_day"),
    [
        ("2026-03-11T01:30:00Z", date(2026, 3, 10)),
        ("2026-03-11T01:30:00-03:00", date(2026, 3, 11)),
        ("2026-03-11T00:00:00Z", date(2026, 3, 11)),
    ],
)
def test_timestamp_with_an_offset_gives_the_unions_day(text, expected_day):
    assert parse_date(text) == expected_day
