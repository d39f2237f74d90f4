from decimal import Decimal

import pytest

from balcao.banking.pix import build_pix_payload, normalize_pix_key


def test_builds_a_payload_with_unaccented_and_shortened_names():
    payload = build_pix_payload(
        key="tesouraria@example.org",
        merchant_name="Sindicato dos Comerciários de Vale Sereno",
        merchant_city="São José do Rio Pardo",
        amount=Decimal("38"),
        txid="MENS00000004821",
    )
    assert payload == (
        "00020126440014br.gov.bcb.pix0122tesouraria@example.org520400005303986540538.005802BR"
        "5925Sindicato dos Comerciario6015Sao Jose do Rio62190515MENS0000000482163045AB8"
    )


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("11.222.333/0001-81", "11222333000181"),
        ("12.abc.345/01de-35", "12ABC34501DE35"),
        ("Tesouraria@Example.org", "tesouraria@example.org"),
        ("+55 (19) 99555-0100", "+5519995550100"),
        ("0F8FAD5B-D9CB-469F-A165-70867728950E", "0f8fad5b-d9cb-469f-a165-70867728950e"),
        ("(19) 99555-0100", None),
        ("11.222.333/0001-82", None),
        ("tesouraria@comerciários.org", None),
    ],
)
def test_normalizes_a_pix_key(text, expected_key):
    assert normalize_pix_key(text) == expected_key
