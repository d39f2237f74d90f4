import re
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from typing import IO
from zipfile import ZipFile, ZipInfo

from balcao.spreadsheets.archives import EXPANSION_MESSAGE, check_archive_size
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.grid import Grid
from balcao.spreadsheets.limits import MEGABYTE, Limits
from balcao.spreadsheets.xlsx_cells import read_rows
from balcao.spreadsheets.xlsx_parts import Workbook, read_workbook

MAX_EXPANDED_SIZE = 600 * MEGABYTE
# Worksheets are streamed, but the string table and the other XML parts are held in memory.
MAX_STRING_TABLE_SIZE = 100 * MEGABYTE
MAX_OTHER_PART_SIZE = 10 * MEGABYTE
EXCEL_MAX_COLUMN_COUNT = 16_384
ROW_END_TAG = re.compile(rb"</(?:\w+:)?row>")
CELL_START_TAG = re.compile(rb"<(?:\w+:)?c[ />]")
UNREADABLE_MESSAGE = (
    "O arquivo está danificado ou não é uma planilha XLSX. "
    "Abra-o no Excel ou no LibreOffice e salve como XLSX ou CSV."
)


def list_xlsx_grids(file: IO[bytes], limits: Limits) -> list[Grid]:
    """Return the visible worksheets, which read from `file` for as long as it is open."""
    with translate_parser_errors():
        archive = ZipFile(file)
        row_count = check_workbook_size(archive, limits)
        workbook = read_workbook(archive)
    if not workbook.worksheet_parts:
        raise SpreadsheetError(UNREADABLE_MESSAGE)
    return [
        Grid(partial(read_worksheet_rows, workbook, part_name), row_count, title)
        for title, part_name in workbook.worksheet_parts.items()
    ]


@contextmanager
def translate_parser_errors() -> Iterator[None]:
    # A damaged file raises errors of zipfile, zlib and the XML parser, and any built-in one.
    try:
        yield
    except SpreadsheetError:
        raise
    except Exception as error:
        raise SpreadsheetError(UNREADABLE_MESSAGE) from error


def check_workbook_size(archive: ZipFile, limits: Limits) -> int:
    """Refuse a workbook past the limits without parsing it; return its longest sheet's rows."""
    check_archive_size(archive, MAX_EXPANDED_SIZE)
    row_counts = [0]
    for entry in archive.infolist():
        if entry.filename.startswith("xl/worksheets/"):
            row_counts.append(count_worksheet_rows(archive, entry, limits))
        elif entry.file_size > get_part_size_limit(entry.filename):
            raise SpreadsheetError(EXPANSION_MESSAGE)
    return max(row_counts)


def get_part_size_limit(part_name: str) -> int:
    is_unparsed = part_name.startswith(("xl/media/", "xl/calcChain", "xl/pivotCache/"))
    if is_unparsed or part_name == "xl/sharedStrings.xml":
        return MAX_STRING_TABLE_SIZE
    return MAX_OTHER_PART_SIZE


def count_worksheet_rows(archive: ZipFile, entry: ZipInfo, limits: Limits) -> int:
    row_count = 0
    with archive.open(entry) as worksheet_xml:
        while chunk := worksheet_xml.read(MEGABYTE):
            chunk_row_count = len(ROW_END_TAG.findall(chunk))
            if not chunk_row_count and len(CELL_START_TAG.findall(chunk)) > EXCEL_MAX_COLUMN_COUNT:
                raise SpreadsheetError(UNREADABLE_MESSAGE)
            row_count += chunk_row_count
            limits.check_row_count(row_count - 1)
    return row_count


def read_worksheet_rows(workbook: Workbook, part_name: str) -> Iterator[list[str]]:
    with translate_parser_errors():
        yield from read_rows(workbook, part_name)
