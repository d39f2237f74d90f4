"""Parsers of text and identifier cells. Each takes non-empty text and raises `CellError`."""

import re
from collections.abc import Callable, Mapping
from functools import lru_cache
from typing import TypeVar

from email_validator import EmailNotValidError, validate_email

from balcao.brazil import identifiers
from balcao.brazil.fields import STATES
from balcao.brazil.text import has_letter, normalize_search_text, remove_punctuation
from balcao.spreadsheets.errors import CellError

ChoiceT = TypeVar("ChoiceT")

MAX_TEXT_LENGTH = 120
SCIENTIFIC_NOTATION = re.compile(r"\d(?:[.,]\d+)?[eE]\+\d+")
NUMBER_WITH_ZERO_DECIMALS = re.compile(r"(\d+)(?:\.0|,00?)")
NUMBER_WITH_THOUSANDS_COMMAS = re.compile(r"\d{1,3}(?:,\d{3})+")
EMAIL_LOCAL_PART = re.compile(r"[\w'+=&-]+(?:\.[\w'+=&-]+)*", re.ASCII)
FORMULA_ERROR = re.compile(r"#(?:[A-ZÚ/0]+[!?]|N/[AD]|#+)")


def parse_text(text: str) -> str:
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError(f"passa de {MAX_TEXT_LENGTH} caracteres")
    if text.startswith("#") and FORMULA_ERROR.fullmatch(text):
        raise CellError("é um erro de fórmula da planilha")
    if "\ufffd" in text:
        raise CellError("tem um acento corrompido")
    return text


def parse_person_name(text: str) -> str:
    if not has_letter(text):
        raise CellError("não é um nome")
    return parse_text(text)


def parse_code(text: str) -> str:
    """Undo what a numeric cell does to an identifier, and keep its mask."""
    if SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError("foi abreviado pelo Excel; formate a coluna como texto e digite de novo")
    if NUMBER_WITH_THOUSANDS_COMMAS.fullmatch(text):
        return text.replace(",", "")
    match = NUMBER_WITH_ZERO_DECIMALS.fullmatch(text)
    return match[1] if match else text.removeprefix("'")


def parse_digits(text: str) -> str:
    """Return an identifier without its mask."""
    return text if text.isdecimal() else remove_punctuation(parse_code(text))


def parse_cpf(text: str) -> str:
    cpf = parse_digits(text).zfill(11)
    if not identifiers.is_valid_cpf(cpf):
        raise CellError("não é um CPF válido")
    return cpf


def parse_cnpj(text: str) -> str:
    cnpj = parse_digits(text).upper().zfill(14)
    if not identifiers.is_valid_cnpj(cnpj):
        raise CellError("não é um CNPJ válido")
    return cnpj


def parse_phone(text: str) -> str:
    phone = identifiers.normalize_phone(parse_digits(text))
    if not identifiers.is_valid_phone(phone):
        raise CellError("não é um telefone com DDD, como (19) 99876-5432")
    return phone


def parse_postal_code(text: str) -> str:
    digits = parse_digits(text)
    # A numeric cell loses at most one zero, since the lowest postal code is 01000-000.
    postal_code = f"0{digits}" if len(digits) == 7 and "-" not in text[-3:] else digits
    if not identifiers.is_valid_postal_code(postal_code) or postal_code.startswith("00"):
        raise CellError("não é um CEP de oito dígitos")
    return postal_code


def parse_state(text: str) -> str:
    if text.upper() not in STATES:
        raise CellError("não é a sigla de um estado, como SP")
    return text.upper()


def parse_email(text: str) -> str:
    email = parse_text(text).lower()
    local_part, _, domain = email.rpartition("@")
    if not (EMAIL_LOCAL_PART.fullmatch(local_part) and is_valid_email_domain(domain)):
        raise CellError("não é um e-mail válido")
    return email


# Validating a domain takes longer than parsing the rest of a row, and a file has few domains.
@lru_cache(maxsize=4096)
def is_valid_email_domain(domain: str) -> bool:
    try:
        validate_email(f"postmaster@{domain}", check_deliverability=False)
    except EmailNotValidError:
        return False
    return True


def create_choice_parser(
    spellings: Mapping[ChoiceT, tuple[str, ...]],
) -> Callable[[str], ChoiceT]:
    """Create a parser of the listed words, ignoring case, accents and a trailing `(a)`.

    The error message offers the first spelling of each choice.
    """
    choices = {
        normalize_search_text(word): choice for choice, words in spellings.items() for word in words
    }
    options = ", ".join(words[0] for words in spellings.values())

    def parse_choice(text: str) -> ChoiceT:
        word = normalize_search_text(text).removesuffix("(a)").strip()
        if word not in choices:
            raise CellError(f"não é uma das opções: {options}")
        return choices[word]

    return parse_choice
