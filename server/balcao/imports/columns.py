"""The columns of an import kind, and their mapping to the columns of a file."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from balcao.brazil.text import normalize_search_text
from balcao.spreadsheets.cells import parse_text
from balcao.spreadsheets.errors import SpreadsheetError

CONNECTIVES = {"de", "do", "da"}

ColumnMapping = dict[str, int]
"""`Column.name` to the index of the file's column."""


@dataclass(frozen=True)
class Column:
    name: str
    label: str
    """The header in the template and in the panel."""
    parse: Callable[[str], Any] = parse_text
    """Receives non-empty text and raises `CellError`."""
    synonyms: tuple[str, ...] = ()
    """Other headers, the preferred first. Case, accents, punctuation and "de" are ignored."""
    is_required: bool = False
    hint: str = ""
    companions: tuple[str, ...] = ()
    """For a header that can also be a row counter's: columns of which the file must have one."""

    @property
    def header_keys(self) -> list[str]:
        return [normalize_header(header) for header in (self.label, *self.synonyms)]


def normalize_header(header: str) -> str:
    without_notes = re.sub(r"\([^()]*\)", "", header[:100].replace("º", "").replace("°", ""))
    words = re.findall(r"[a-z0-9]+", normalize_search_text(without_notes))
    return "".join(word for word in words if word not in CONNECTIVES)


def build_header_predicate(columns: Sequence[Column]) -> Callable[[str], bool]:
    known_keys = {key for column in columns for key in column.header_keys}
    return lambda header: normalize_header(header) in known_keys


def suggest_mapping(columns: Sequence[Column], headers: Sequence[str]) -> ColumnMapping:
    """Map each column to its preferred header. A header that repeats is left to the clerk."""
    file_keys = [normalize_header(header) for header in headers]
    mapping: ColumnMapping = {}
    for column in columns:
        key = next((key for key in column.header_keys if key in file_keys), None)
        if key and file_keys.count(key) == 1 and file_keys.index(key) not in mapping.values():
            mapping[column.name] = file_keys.index(key)
    for column in columns:
        if column.name in mapping and is_likely_row_counter(column, mapping):
            del mapping[column.name]
    return mapping


def is_likely_row_counter(column: Column, mapping: ColumnMapping) -> bool:
    has_companion = any(name in mapping for name in column.companions)
    return bool(column.companions) and (mapping[column.name] == 0 or not has_companion)


def check_required_columns(columns: Sequence[Column], mapping: ColumnMapping) -> None:
    labels = [
        column.label for column in columns if column.is_required and column.name not in mapping
    ]
    if labels:
        raise SpreadsheetError(
            f"Coluna obrigatória ausente ou repetida no arquivo: {', '.join(labels)}."
        )
