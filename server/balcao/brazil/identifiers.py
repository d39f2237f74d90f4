"""CPF, CNPJ, phone numbers and postal codes. The `is_valid_*` functions take unmasked values."""

import re
from itertools import cycle

from balcao.brazil.text import remove_punctuation

COUNTRY_CODE_PREFIX = re.compile(r"^(\+?55|0)(?=[0-9]{10,11}$)")


def compute_check_digit(characters: str, max_weight: int) -> str:
    """Compute the modulo 11 digit, with weights 2 to `max_weight` repeating from the right."""
    weights = cycle(range(2, max_weight + 1))
    total = sum((ord(character) - ord("0")) * next(weights) for character in reversed(characters))
    remainder = total % 11
    return "0" if remainder < 2 else str(11 - remainder)


def append_check_digits(base: str, max_weight: int) -> str:
    with_first_digit = base + compute_check_digit(base, max_weight)
    return with_first_digit + compute_check_digit(with_first_digit, max_weight)


def complete_cpf(base: str) -> str:
    return append_check_digits(base, max_weight=11)


def complete_cnpj(base: str) -> str:
    return append_check_digits(base, max_weight=9)


def is_valid_cpf(cpf: str) -> bool:
    has_format = re.fullmatch(r"[0-9]{11}", cpf) is not None and len(set(cpf)) > 1
    return has_format and complete_cpf(cpf[:9]) == cpf


def is_valid_cnpj(cnpj: str) -> bool:
    has_format = re.fullmatch(r"[0-9A-Z]{12}[0-9]{2}", cnpj) is not None and len(set(cnpj)) > 1
    return has_format and complete_cnpj(cnpj[:12]) == cnpj


def normalize_phone(phone: str) -> str:
    return COUNTRY_CODE_PREFIX.sub("", remove_punctuation(phone))


def is_valid_phone(phone: str) -> bool:
    return re.fullmatch(r"[1-9]{2}(9[0-9]{8}|[2-6][0-9]{7})", phone) is not None


def is_valid_postal_code(postal_code: str) -> bool:
    return re.fullmatch(r"[0-9]{8}", postal_code) is not None


def format_cpf(cpf: str) -> str:
    return f"{cpf[:3]}.{cpf[3:6]}.{cpf[6:9]}-{cpf[9:]}"


def format_cnpj(cnpj: str) -> str:
    return f"{cnpj[:2]}.{cnpj[2:5]}.{cnpj[5:8]}/{cnpj[8:12]}-{cnpj[12:]}"


def format_phone(phone: str) -> str:
    return f"({phone[:2]}) {phone[2:-4]}-{phone[-4:]}"


def format_postal_code(postal_code: str) -> str:
    return f"{postal_code[:5]}-{postal_code[5:]}"
