"""Turns a table's text rows into typed values, and rejects those that cannot be parsed."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from functools import lru_cache
from typing import Any

from balcao.imports.columns import Column, ColumnMapping
from balcao.spreadsheets.errors import CellError, MonthFirstDateError, SpreadsheetError
from balcao.spreadsheets.reader import Row

PLACEHOLDERS = {
    *("", "-", "--", "---", "–", "—", "?", "/ /", "00/00/0000", "0000-00-00"),
    *("n/a", "n/d", "nan", "null", "não tem", "nao tem", "não possui", "não informado"),
}
MAX_QUOTED_LENGTH = 60
# Cities, dates and amounts repeat down a column, so each column remembers its parsed texts.
PARSE_CACHE_SIZE = 4096


class RowOutcome(StrEnum):
    CREATED = "created"
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    REVIEW = "review"
    """Stored, but waiting for a decision by staff."""
    REJECTED = "rejected"


class RowRejectedError(Exception):
    """Carries a cause out of a kind's helper functions, to be passed to `ImportRow.reject`."""


@dataclass(slots=True)
class ImportRow:
    number: int
    cells: list[str]
    values: dict[str, Any] = field(default_factory=dict)
    """Parsed values by `Column.name`. Empty cells and unmapped columns have no key."""
    outcome: RowOutcome = RowOutcome.UNCHANGED
    detail: str = ""

    def mark(self, outcome: RowOutcome, detail: str = "") -> None:
        """Record what happens to the row, with an optional sentence for the clerk."""
        self.outcome = outcome
        self.detail = detail

    def reject(self, cause: str) -> None:
        self.mark(RowOutcome.REJECTED, cause)


class RowParser:
    """Parses the rows of one file in order, remembering what spans rows."""

    def __init__(
        self,
        columns: Sequence[Column],
        unique_keys: Sequence[tuple[str, ...]],
        mapping: ColumnMapping,
        column_count: int,
    ) -> None:
        self.mapped_columns = [
            (column, mapping[column.name], lru_cache(PARSE_CACHE_SIZE)(column.parse))
            for column in columns
            if column.name in mapping
        ]
        self.labels = {column.name: column.label for column in columns}
        self.column_count = column_count
        self.first_row_numbers: dict[tuple[str, ...], dict[tuple[Any, ...], int]] = {
            names: {} for names in unique_keys
        }
        self.day_first_counts: Counter[str] = Counter()
        self.month_first_counts: Counter[str] = Counter()
        self.transposable_counts: Counter[str] = Counter()

    def parse_row(self, source: Row) -> ImportRow:
        row = ImportRow(source.number, source.cells)
        if any(row.cells[self.column_count :]):
            row.reject("A linha tem mais colunas que o cabeçalho; procure um separador a mais.")
        elif causes := self.parse_cells(row) or self.find_repeated_keys(row):
            row.reject(" ".join(causes))
        return row

    def parse_cells(self, row: ImportRow) -> list[str]:
        """Fill `row.values` and return a cause for each cell that cannot be parsed."""
        causes = []
        for column, index, parse in self.mapped_columns:
            text = row.cells[index]
            if text.lower() in PLACEHOLDERS:
                if column.is_required:
                    causes.append(f"{column.label}: está em branco.")
                continue
            try:
                value = row.values[column.name] = parse(text)
            except CellError as error:
                causes.append(f"{column.label}: “{text[:MAX_QUOTED_LENGTH]}” {error}.")
                self.month_first_counts[column.name] += isinstance(error, MonthFirstDateError)
            else:
                if isinstance(value, date):
                    counts = self.day_first_counts if value.day > 12 else self.transposable_counts
                    counts[column.name] += 1
        return causes

    def find_repeated_keys(self, row: ImportRow) -> list[str]:
        for names, row_numbers in self.first_row_numbers.items():
            key = tuple(map(row.values.get, names))
            if None not in key and row_numbers.setdefault(key, row.number) != row.number:
                labels = " e ".join(self.labels[name] for name in names)
                return [f"{labels}: repete a linha {row_numbers[key]}."]
        return []

    def check_date_order(self) -> None:
        """Refuse a month-first column, whose dates up to day 12 were silently transposed."""
        for name, month_first_count in self.month_first_counts.items():
            if month_first_count > self.day_first_counts[name] and self.transposable_counts[name]:
                raise SpreadsheetError(
                    f"As datas de “{self.labels[name]}” estão com o mês antes do dia. "
                    "Mude a coluna para dia/mês/ano e envie o arquivo de novo."
                )
