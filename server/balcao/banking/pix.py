"""The static Pix "copia e cola" payload (BR Code)."""

import binascii
import re
from decimal import Decimal

from balcao.brazil.identifiers import is_valid_cnpj, is_valid_cpf, is_valid_phone
from balcao.brazil.text import remove_accents, remove_punctuation

MAX_NAME_LENGTH = 25
MAX_CITY_LENGTH = 15
MAX_KEY_LENGTH = 77
CRC_FIELD_PREFIX = "6304"
EMAIL_OR_RANDOM_KEY = re.compile(
    r"[a-z0-9._+-]+@[a-z0-9-]+(\.[a-z0-9-]+)+|[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
)


def normalize_pix_key(text: str) -> str | None:
    """Return the key as the Pix directory spells it, or None if `text` is not a key.

    A phone key needs its +55, without which it could also be a CPF.
    """
    if EMAIL_OR_RANDOM_KEY.fullmatch(text.lower()) and len(text) <= MAX_KEY_LENGTH:
        return text.lower()
    key = remove_punctuation(text).upper()
    is_phone = key.startswith("+55") and is_valid_phone(key.removeprefix("+55"))
    return key if is_phone or is_valid_cnpj(key) or is_valid_cpf(key) else None


def build_pix_payload(
    *, key: str, merchant_name: str, merchant_city: str, amount: Decimal | None, txid: str
) -> str:
    fields = [
        _encode_field("00", "01"),
        _encode_field("26", _encode_field("00", "br.gov.bcb.pix") + _encode_field("01", key)),
        _encode_field("52", "0000"),
        _encode_field("53", "986"),
        "" if amount is None else _encode_field("54", f"{amount:.2f}"),
        _encode_field("58", "BR"),
        _encode_field("59", _encode_text(merchant_name, MAX_NAME_LENGTH)),
        _encode_field("60", _encode_text(merchant_city, MAX_CITY_LENGTH)),
        _encode_field("62", _encode_field("05", txid)),
        CRC_FIELD_PREFIX,
    ]
    payload = "".join(fields)
    return f"{payload}{binascii.crc_hqx(payload.encode('ascii'), 0xFFFF):04X}"


def _encode_field(field_id: str, value: str) -> str:
    return f"{field_id}{len(value):02d}{value}"


def _encode_text(text: str, max_length: int) -> str:
    return re.sub(r"[^!-~]+", " ", remove_accents(text)).strip()[:max_length].rstrip()
