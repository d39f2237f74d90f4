"""The 44-digit barcode and its typed form: 47 digits for a bank slip, 48 for arrecadação."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from balcao.banking.accounts import CollectionAccount, build_free_field
from balcao.banking.amounts import from_cents, to_cents
from balcao.banking.check_digits import compute_general_digit, compute_modulo_10, compute_modulo_11
from balcao.banking.due_factor import decode_due_factor, encode_due_factor

CURRENCY_CODE = "9"
ARRECADACAO_PREFIX = "8"
# Keyed by the value type, barcode position 3.
ARRECADACAO_CHECK_FUNCTIONS: dict[str, Callable[[str], str]] = {
    "6": compute_modulo_10,
    "7": compute_modulo_10,
    "8": compute_modulo_11,
    "9": compute_modulo_11,
}


class DigitalLineError(ValueError):
    pass


class DigitalLineLengthError(DigitalLineError):
    pass


@dataclass(frozen=True)
class DigitalLine:
    """A validated line. Arrecadação lines carry neither `bank_code` nor `due_date`."""

    digits: str
    barcode: str
    amount: Decimal
    bank_code: str | None = None
    due_date: date | None = None


def build_barcode(
    account: CollectionAccount, nosso_numero: str, amount: Decimal, due_date: date
) -> str:
    prefix = f"{account.bank_code}{CURRENCY_CODE}"
    free_field = build_free_field(account, nosso_numero)
    suffix = f"{encode_due_factor(due_date)}{to_cents(amount):010d}{free_field}"
    return prefix + compute_general_digit(prefix + suffix) + suffix


def build_digital_line(barcode: str) -> str:
    """Return the 47 digits of a bank slip's `barcode`."""
    fields = (barcode[:4] + barcode[19:24], barcode[24:34], barcode[34:])
    return "".join(field + compute_modulo_10(field) for field in fields) + barcode[4:19]


def format_digital_line(digits: str) -> str:
    if len(digits) == 48:
        return re.sub(r"(\d{11})(\d)", r"\1-\2 ", digits).rstrip()
    return re.sub(r"(.{5})(.{5})(.{5})(.{6})(.{5})(.{6})(.)", r"\1.\2 \3.\4 \5.\6 \7 ", digits)


def parse_digital_line(text: str, reference_date: date) -> DigitalLine:
    """Validate `text`, ignoring punctuation. `reference_date` selects the due factor's cycle."""
    digits = re.sub(r"[^0-9]", "", text)
    if len(digits) == 48 and digits.startswith(ARRECADACAO_PREFIX):
        return _parse_arrecadacao_line(digits)
    if len(digits) == 47:
        return _parse_bank_line(digits, reference_date)
    raise DigitalLineLengthError(f"digital line has {len(digits)} digits; expected 47 or 48")


def _parse_bank_line(digits: str, reference_date: date) -> DigitalLine:
    barcode = digits[:4] + digits[32:] + digits[4:9] + digits[10:20] + digits[21:31]
    general_digit = compute_general_digit(barcode[:4] + barcode[5:])
    if barcode[4] != general_digit or build_digital_line(barcode) != digits:
        raise DigitalLineError("digital line has an incorrect check digit")
    return DigitalLine(
        digits=digits,
        barcode=barcode,
        amount=from_cents(int(barcode[9:19])),
        bank_code=barcode[:3],
        due_date=decode_due_factor(int(barcode[5:9]), reference_date),
    )


def _parse_arrecadacao_line(digits: str) -> DigitalLine:
    compute_check_digit = ARRECADACAO_CHECK_FUNCTIONS.get(digits[2])
    if compute_check_digit is None:
        raise DigitalLineError(f"digital line has value type {digits[2]}; expected 6 to 9")
    blocks = [digits[start : start + 11] for start in range(0, 48, 12)]
    barcode = "".join(blocks)
    expected_digits = "".join(block + compute_check_digit(block) for block in blocks)
    if barcode[3] != compute_check_digit(barcode[:3] + barcode[4:]) or expected_digits != digits:
        raise DigitalLineError("digital line has an incorrect check digit")
    return DigitalLine(digits=digits, barcode=barcode, amount=from_cents(int(barcode[4:15])))
