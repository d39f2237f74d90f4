import subprocess
from dataclasses import replace
from datetime import date
from io import BytesIO
from pathlib import Path

import pypdfium2
import pytest
from pypdf import PdfReader

from balcao.banking.digital_line import parse_digital_line
from balcao.banking.slip_document import SlipDocument
from balcao.banking.slip_pdf import render_slips
from tests.banking.samples import ARRECADACAO_LINE, BANCO_DO_BRASIL, CAIXA, CAIXA_LINE, PAYER, UNION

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
BANCO_DO_BRASIL_DOCUMENT = replace(
    DOCUMENT,
    line=parse_digital_line("00190.00009 03141.592000 00004.821179 5 17230000003800", TODAY),
    account=BANCO_DO_BRASIL,
    nosso_numero="31415920000004821",
)
OTHER_BANK_DOCUMENT = replace(
    DOCUMENT, line=parse_digital_line(ARRECADACAO_LINE, TODAY), account=None, nosso_numero=None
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
    assert "86660000000-8 38001122233-4" in extract_text(OTHER_BANK_DOCUMENT)


@pytest.mark.parametrize("expected_text", ["001-9", "2871-X / 40817-3", "31415920000004821"])
def test_prints_the_fields_of_banco_do_brasil(expected_text):
    assert expected_text in extract_text(BANCO_DO_BRASIL_DOCUMENT)


def scan_barcodes(document):
    """Rasterize the page at 300 dpi, as a printer does, and decode it with ZXing."""
    image = BytesIO()
    page = pypdfium2.PdfDocument(render_slips([document]))[0]
    page.render(scale=300 / 72, grayscale=True).to_pil().save(image, "PNG")
    command = ["node", Path(__file__).with_name("read-barcodes.js")]
    result = subprocess.run(command, input=image.getvalue(), capture_output=True, check=True)
    return result.stdout.decode().split()


@pytest.mark.parametrize(
    ("document", "expected_barcode"),
    [
        (DOCUMENT, "10491172300000038006543219000100040000048214"),
        (BANCO_DO_BRASIL_DOCUMENT, "00195172300000038000000003141592000000482117"),
        (OTHER_BANK_DOCUMENT, "86660000000380011222333202702150000000004821"),
    ],
    ids=["caixa", "banco_do_brasil", "other_bank"],
)
def test_printed_barcode_scans_as_the_slips_44_digits(document, expected_barcode):
    assert scan_barcodes(document) == [expected_barcode]
