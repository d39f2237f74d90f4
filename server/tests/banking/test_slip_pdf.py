from dataclasses import replace
from datetime import date
from io import BytesIO

import pytest
from pypdf import PdfReader

from balcao.banking.digital_line import parse_digital_line
from balcao.banking.slip_document import SlipDocument
from balcao.banking.slip_pdf import render_slips
from tests.banking.samples import ARRECADACAO_LINE, CAIXA, CAIXA_LINE, PAYER, UNION

TODAY = date(2027, 1, 20)
DOCUMENT = SlipDocument(
    line=parse_digital_line(CAIXA_LINE, TODAY),
    account=CAIXA,
    nosso_numero="14000000000004821",
    beneficiary=UNION,
    payer=PAYER,
    document_number=77,
    issue_date=TODAY,
    due_date=date(2027, 2, 15),
    payment_place="Em qualquer banco",
    instructions=("Mensalidade de 01/2027.",),
)


def extract_text(document):
    return PdfReader(BytesIO(render_slips([document]))).pages[0].extract_text()


@pytest.mark.parametrize(
    "expected_text",
    [
        "104-0",
        "10496.54328 19000.100040 00000.482141 1 17230000003800",
        "0342 / 654321-9",
        "14000000000004821-1",
        "15/02/2027",
        "38,00",
        "CNPJ 11.222.333/0001-81",
        "Conceição d'Ávila - CPF 012.345.678-90",
        "SAC CAIXA",
    ],
)
def test_prints_the_fields_that_the_bank_requires(expected_text):
    assert expected_text in extract_text(DOCUMENT)


def test_prints_markup_in_a_name_as_text():
    document = replace(DOCUMENT, payer=replace(PAYER, name="<b>Ana</b> (Jr) &"))
    assert "<b>Ana</b> (Jr) &" in extract_text(document)


def test_prints_a_slip_that_another_bank_issued():
    line = parse_digital_line(ARRECADACAO_LINE, TODAY)
    document = replace(DOCUMENT, line=line, account=None, nosso_numero=None)
    assert "86660000000-8 38001122233-4" in extract_text(document)
