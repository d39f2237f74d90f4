import re
import unicodedata

COMBINING_MARKS = re.compile("[\u0300-\u036f]")
NUMBER_PUNCTUATION = re.compile(r"[\s.\-/()]")


def remove_accents(text: str) -> str:
    return COMBINING_MARKS.sub("", unicodedata.normalize("NFKD", text))


def normalize_search_text(text: str) -> str:
    return remove_accents(text).lower()


def has_letter(text: str) -> bool:
    return any(map(str.isalpha, text))


def remove_punctuation(number: str) -> str:
    """Remove the mask of a CPF, CNPJ, phone number or postal code."""
    return NUMBER_PUNCTUATION.sub("", number)
