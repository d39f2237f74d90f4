"""Imports from the command line, with the column mapping that the headers suggest."""

import asyncio
import sys
from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from balcao.audit.service import record_audit
from balcao.commands.support import load_settings
from balcao.core.clock import union_zone
from balcao.core.database import Database
from balcao.core.settings import DatabaseSettings
from balcao.dependents.importing import DEPENDENT_IMPORT
from balcao.imports.columns import suggest_mapping
from balcao.imports.execution import ImportRequest, execute_import
from balcao.imports.kinds import ImportKind
from balcao.imports.report import ImportReport
from balcao.jobs.garbage_collection import reduce_garbage_collections
from balcao.member_spreadsheets.importing import MEMBER_IMPORT
from balcao.postal_codes.importing import POSTAL_CODE_IMPORT
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.union.service import get_union_settings

FileArgument = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Print the result; store nothing.")]

commands = typer.Typer()


@commands.command()
def import_members(file: FileArgument, dry_run: DryRunOption = False) -> None:
    """Create and update members from a CSV or XLSX file."""
    import_file(MEMBER_IMPORT, file, dry_run)


@commands.command()
def import_dependents(file: FileArgument, dry_run: DryRunOption = False) -> None:
    """Create and update dependents from a CSV or XLSX file."""
    import_file(DEPENDENT_IMPORT, file, dry_run)


@commands.command()
def import_postal_codes(file: FileArgument, dry_run: DryRunOption = False) -> None:
    """Load postal codes from the Correios e-DNE archive, or from a CSV or XLSX file."""
    import_file(POSTAL_CODE_IMPORT, file, dry_run)


def import_file(kind: ImportKind, path: Path, dry_run: bool) -> None:
    reduce_garbage_collections()
    database = Database(load_settings(DatabaseSettings))
    try:
        with kind.open_table(path) as table:
            mapping = suggest_mapping(kind.columns, table.header.cells)
            request = ImportRequest(kind, table, mapping, is_preview=dry_run)
            report = asyncio.run(execute_and_commit(database, request))
    except SpreadsheetError as error:
        sys.exit(f"Nothing was imported. {error}")
    print_result(request, report)


async def execute_and_commit(database: Database, request: ImportRequest) -> ImportReport:
    try:
        async with database.create_session.begin() as session:
            union_zone.set(ZoneInfo((await get_union_settings(session)).time_zone))
            report = await execute_import(session, request)
            if not request.is_preview:
                record_audit(session, None, report.describe_commit(request.kind.title))
        return report
    finally:
        await database.close()


def print_result(request: ImportRequest, report: ImportReport) -> None:
    for row in report.rejected_rows:
        typer.echo(f"Row {row.number} rejected. {row.detail}")
    for index, header in enumerate(request.table.header.cells):
        if header and index not in request.mapping.values():
            typer.echo(f"Column ignored: {header}")
    for sheet_name in request.table.skipped_sheet_names:
        typer.echo(f"Sheet ignored: {sheet_name}")
    counts = ", ".join(
        f"{outcome}: {count}" for outcome, count in report.counts.items() if outcome != "review"
    )
    typer.echo(f"{'Dry run' if request.is_preview else 'Imported'}. {counts}")
