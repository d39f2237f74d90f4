from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from balcao.banking.cnab.reason_codes import describe_rejection
from balcao.banking.cnab.records import build_record
from balcao.banking.cnab.remittance import build_remittance
from balcao.banking.cnab.return_file import ReturnEvent, parse_return_file
from balcao.banking.cnab.return_records import ReturnFileError
from tests.banking.samples import INSTRUCTION, build_header

HEADER = {1: "10400000", 59: "6543210", 73: "SINDICATO DOS COMERCIÁRIOS", 143: "216022027"}
SEGMENT_T = {
    1: "1040001300001T 06",
    40: "140000000000048211",
    74: "15022027000000000003800",
    199: "000000000000125020101",
}
SEGMENT_U = {
    1: "1040001300002U 06",
    18: "000000000000076000000000000200000000000000100",
    78: "000000000003576000000000003576",
    138: "1602202700000000",
}
LINES = [
    build_record({**HEADER, 158: "000031"}),
    build_record({1: "10400011T01"}),
    build_record(SEGMENT_T),
    build_record(SEGMENT_U),
    build_record({1: "10400015", 18: "000004"}),
    build_record({1: "10499999", 18: "000001000006"}),
]
TEXT = "\r\n".join(LINES) + "\r\n"


def get_refusal(content):
    with pytest.raises(ReturnFileError) as error:
        parse_return_file(content if isinstance(content, bytes) else "\n".join(content).encode())
    return error.value.problem, error.value.line_number


def overwrite(line_number, position, value):
    lines = list(LINES)
    line = lines[line_number - 1]
    lines[line_number - 1] = line[: position - 1] + value + line[position - 1 + len(value) :]
    return lines


def test_reads_a_caixa_payment_with_interest_discount_and_rebate():
    assert parse_return_file(TEXT.encode()).events == [
        ReturnEvent(
            movement="06",
            nosso_numero="14000000000004821",
            reason_codes="020101",
            due_date=date(2027, 2, 15),
            face_amount=Decimal("38.00"),
            interest=Decimal("0.76"),
            discount=Decimal("3.00"),
            paid_amount=Decimal("35.76"),
            net_amount=Decimal("35.76"),
            bank_fee=Decimal("1.25"),
            occurrence_date=date(2027, 2, 16),
            credit_date=None,
        )
    ]


def test_reads_the_banco_do_brasil_nosso_numero_from_its_own_position():
    lines = ["001" + line[3:] for line in overwrite(3, 38, "31415920000004821   ")]
    (event,) = parse_return_file("\n".join(lines).encode()).events
    assert event.nosso_numero == "31415920000004821"


@pytest.mark.parametrize(
    "content",
    [
        TEXT.encode("cp1252"),
        TEXT.encode("utf-8-sig"),
        TEXT.encode("utf-16"),
        TEXT.replace("\r\n", "\r").encode(),
        "\n".join(line.rstrip() for line in LINES).encode(),
        f"\r\n{TEXT}\r\n\x1a".encode(),
    ],
    ids=["windows-1252", "bom", "utf-16", "cr", "trimmed-lines", "blank-lines-and-eof"],
)
def test_reads_a_file_however_it_was_saved(content):
    assert parse_return_file(content) == parse_return_file(TEXT.encode())


@pytest.mark.parametrize(
    ("content", "expected_refusal"),
    [
        (b"", ("not_cnab_240", 1)),
        (b"%PDF-1.7\n\xff\xfe\x00", ("not_cnab_240", 1)),
        (b"02RETORNO01COBRANCA".ljust(400, b"0"), ("not_cnab_240", 1)),
        (build_remittance(build_header(), [INSTRUCTION]), ("remittance_file", 1)),
        (overwrite(1, 143, "5"), ("pre_check_file", 1)),
        (overwrite(1, 172, "RETORNO-TESTE"), ("test_file", 1)),
        (overwrite(1, 1, "237"), ("unsupported_bank", 1)),
        (LINES[:4], ("truncated", 4)),
        (LINES[:2] + LINES[4:], ("truncated", 3)),
        (LINES + LINES, ("unexpected_record", 7)),
        (overwrite(4, 14, "T"), ("unexpected_record", 4)),
        (overwrite(3, 14, "J"), ("unexpected_record", 3)),
        (overwrite(4, 90, ","), ("invalid_field", 4)),
        (overwrite(4, 138, "3002"), ("invalid_field", 4)),
        ([*LINES[:3], LINES[3][:90], *LINES[4:]], ("invalid_field", 4)),
    ],
    ids=lambda value: value[0] if isinstance(value, tuple) else "",
)
def test_refuses_a_bad_file_naming_the_line(content, expected_refusal):
    assert get_refusal(content) == expected_refusal


@settings(derandomize=True, deadline=None, database=None, max_examples=100)
@given(start=st.integers(0, len(TEXT)), length=st.integers(0, 300), noise=st.binary(max_size=12))
def test_a_corrupted_file_is_read_whole_or_refused(start, length, noise):
    content = TEXT.encode()
    try:
        event_count = len(
            parse_return_file(content[:start] + noise + content[start + length :]).events
        )
    except ReturnFileError:
        event_count = None
    assert event_count in {1, None}


def test_describes_each_rejection_reason():
    assert describe_rejection("4800ZZ") == "CEP inválido (código 48); Consulte o banco (código ZZ)"
