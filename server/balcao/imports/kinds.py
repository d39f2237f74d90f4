"""What a feature declares to get the import wizard; see `balcao.imports.registry`."""

from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import AbstractContextManager
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any, Literal

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.imports.columns import Column, build_header_predicate
from balcao.imports.rows import ImportRow
from balcao.spreadsheets.limits import Limits
from balcao.spreadsheets.reader import HeaderPredicate, Table, open_table
from balcao.staff.models import StaffRole

TableOpener = Callable[[Path, HeaderPredicate, Limits], AbstractContextManager[Table]]


@dataclass(frozen=True)
class Parameter:
    """A value that the clerk gives once for the whole file, beside the column mapping."""

    name: str
    label: str
    input_type: Literal["date", "month"]
    """Yields a `date`; for a month, its first day."""
    is_required: bool = True
    hint: str = ""


@dataclass(frozen=True)
class ImportContext:
    session: AsyncSession
    parameters: dict[str, Any]
    mapped_column_names: frozenset[str]
    is_preview: bool
    read_batches: Callable[[], AsyncIterator[list[ImportRow]]]
    """Yields the rows that parsed. Mark each row's outcome before asking for the next batch."""


@dataclass(frozen=True)
class ImportKind:
    name: str
    title: str
    description: str
    roles: tuple[StaffRole, ...]
    columns: Sequence[Column]
    run: Callable[[ImportContext], Awaitable[None]]
    """Plans each batch and, unless `context.is_preview`, writes it. It never commits.

    It raises `SpreadsheetError` to refuse the whole file.
    """
    summary_columns: tuple[str, ...]
    """The columns whose text identifies a row in the preview."""
    unique_keys: Sequence[tuple[str, ...]] = ()
    """A row that repeats an earlier row's values in one of these column groups is rejected."""
    parameters: Sequence[Parameter] = ()
    notes: Sequence[str] = ()
    """The kind's rules, in sentences that the clerk reads before choosing a file."""
    limits: Limits = field(default_factory=Limits)
    extensions: tuple[str, ...] = (".xlsx", ".csv", ".txt")
    table_opener: TableOpener = open_table

    def open_table(self, path: Path) -> AbstractContextManager[Table]:
        return self.table_opener(path, build_header_predicate(self.columns), self.limits)
