"""The job behind each step. Files are parsed only in the job process, never in an API worker."""

import asyncio
from itertools import islice
from uuid import UUID

from balcao.audit.service import record_audit
from balcao.core.database import get_record
from balcao.imports.columns import suggest_mapping
from balcao.imports.errors import ImportExpiredError
from balcao.imports.execution import (
    NO_ROWS_MESSAGE,
    ImportRequest,
    execute_import,
    open_table_in_thread,
)
from balcao.imports.models import FileImport, ImportStep
from balcao.imports.parameters import parse_parameters
from balcao.imports.registry import get_import_kind
from balcao.imports.report import ImportReport
from balcao.imports.schemas import FileColumn, FileLayout
from balcao.jobs.kinds import JobContext, JobKind, JobRefusedError
from balcao.media.cleanup import delete_file_after_commit
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.reader import Table

EXAMPLE_SEARCH_ROW_COUNT = 200
EXAMPLE_COUNT = 2
MAX_EXAMPLE_LENGTH = 60


async def run_import_step(context: JobContext) -> None:
    file_import = await get_record(context.session, FileImport, UUID(context.parameters["id"]))
    if file_import.file_path is None:
        raise ImportExpiredError
    kind = get_import_kind(file_import.kind)
    path = context.runtime.media.get_file_path(file_import.file_path)
    try:
        async with open_table_in_thread(kind, path) as table:
            if file_import.step is ImportStep.MAPPING:
                layout = await asyncio.to_thread(describe_layout, table)
                file_import.layout = layout.model_dump()
                file_import.mapping = suggest_mapping(kind.columns, table.header.cells)
            else:
                await preview_or_commit(context, file_import, table)
    except SpreadsheetError as error:
        raise JobRefusedError(str(error)) from error


def describe_layout(table: Table) -> FileLayout:
    rows = list(islice(table.read_rows(), EXAMPLE_SEARCH_ROW_COUNT))
    if not rows:
        raise SpreadsheetError(NO_ROWS_MESSAGE)
    columns = []
    for index, header in enumerate(table.header.cells):
        texts = dict.fromkeys(row.cells[index][:MAX_EXAMPLE_LENGTH] for row in rows)
        examples = list(filter(None, texts))[:EXAMPLE_COUNT]
        columns.append(FileColumn(header=header[:MAX_EXAMPLE_LENGTH], examples=examples))
    return FileLayout(
        header_row_number=table.header.number,
        columns=columns,
        sheet_name=table.grid.sheet_name,
        skipped_sheet_names=table.skipped_sheet_names,
    )


async def preview_or_commit(context: JobContext, file_import: FileImport, table: Table) -> None:
    kind = get_import_kind(file_import.kind)
    request = ImportRequest(
        kind=kind,
        table=table,
        mapping=file_import.mapping,
        is_preview=file_import.step is ImportStep.PREVIEW,
        parameters=parse_parameters(kind, file_import.parameters),
        report_progress=context.report_progress,
    )
    report = await execute_import(context.session, request)
    await store_report(context, file_import, report)
    if not request.is_preview:
        record_audit(context.session, context.staff, report.describe_commit(kind.title))


async def store_report(context: JobContext, file_import: FileImport, report: ImportReport) -> None:
    file_import.counts = {outcome.value: count for outcome, count in report.counts.items()}
    file_import.sample_rows = [row.model_dump() for row in report.sample_rows]
    delete_file_after_commit(context.session, file_import.rejected_rows_path)
    file_import.rejected_rows_path = None
    if report.rejected_rows:
        workbook = await asyncio.to_thread(report.write_rejected_rows)
        file_import.rejected_rows_path = await context.runtime.media.save(workbook, ".xlsx")


IMPORT_STEP_JOB = JobKind("import_step", run_import_step)
