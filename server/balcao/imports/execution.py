"""Runs an import kind over a table, for the panel's jobs and the command line alike."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Iterator
from contextlib import ExitStack, asynccontextmanager
from dataclasses import dataclass, field
from itertools import islice
from pathlib import Path
from typing import Any

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.imports.columns import ColumnMapping, check_required_columns
from balcao.imports.kinds import ImportContext, ImportKind
from balcao.imports.report import ImportReport
from balcao.imports.rows import ImportRow, RowOutcome, RowParser
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.reader import Table

# Small enough for an IN list: PostgreSQL takes 32,767 parameters in a statement.
BATCH_SIZE = 5_000
NO_ROWS_MESSAGE = "O arquivo não tem nenhuma linha abaixo dos nomes das colunas."


@dataclass(frozen=True)
class ImportRequest:
    kind: ImportKind
    table: Table
    mapping: ColumnMapping
    is_preview: bool
    parameters: dict[str, Any] = field(default_factory=dict)
    report_progress: Callable[[int, int], Awaitable[None]] | None = None


@asynccontextmanager
async def open_table_in_thread(kind: ImportKind, path: Path) -> AsyncIterator[Table]:
    with ExitStack() as stack:
        yield await asyncio.to_thread(stack.enter_context, kind.open_table(path))


async def execute_import(session: AsyncSession, request: ImportRequest) -> ImportReport:
    """Preview or write the table in `session`. After a `SpreadsheetError`, roll it back."""
    kind, mapping = request.kind, request.mapping
    check_required_columns(kind.columns, mapping)
    if not request.is_preview:
        # Two imports of one kind would each plan against the state before the other.
        await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(kind.name))))
    summary_indexes = [mapping[name] for name in kind.summary_columns if name in mapping]
    report = ImportReport(request.table.header.cells, summary_indexes)
    context = ImportContext(
        session=session,
        parameters=request.parameters,
        mapped_column_names=frozenset(mapping),
        is_preview=request.is_preview,
        read_batches=lambda: read_batches(request, report),
    )
    await kind.run(context)
    return report


async def read_batches(
    request: ImportRequest, report: ImportReport
) -> AsyncIterator[list[ImportRow]]:
    kind, table = request.kind, request.table
    parser = RowParser(kind.columns, kind.unique_keys, request.mapping, len(table.header.cells))
    rows = map(parser.parse_row, table.read_rows())
    async for batch in prefetch_batches(rows):
        kind.limits.check_row_count(report.row_count + len(batch))
        if parsed_rows := [row for row in batch if row.outcome is not RowOutcome.REJECTED]:
            yield parsed_rows
        report.add_rows(batch)
        if request.report_progress:
            total_count = max(report.row_count, table.estimated_row_count)
            await request.report_progress(report.row_count, total_count)
    if report.row_count == 0:
        raise SpreadsheetError(NO_ROWS_MESSAGE)
    parser.check_date_order()


async def prefetch_batches(rows: Iterator[ImportRow]) -> AsyncIterator[list[ImportRow]]:
    """Parse each batch in a thread while PostgreSQL writes the previous one."""

    def start_parsing() -> asyncio.Task[list[ImportRow]]:
        return asyncio.create_task(asyncio.to_thread(lambda: list(islice(rows, BATCH_SIZE))))

    next_batch = start_parsing()
    try:
        while batch := await next_batch:
            next_batch = start_parsing()
            yield batch
    finally:
        next_batch.cancel()
