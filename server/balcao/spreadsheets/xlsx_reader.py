import re
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date
from functools import partial
from typing import IO, Any
from zipfile import ZipFile, ZipInfo

import openpyxl
from openpyxl.utils.escape import unescape

from balcao.spreadsheets.archives import EXPANSION_MESSAGE, check_archive_size
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.spreadsheets.grid import Grid
from balcao.spreadsheets.limits import MAX_COLUMN_COUNT, MEGABYTE, Limits

MAX_EXPANDED_SIZE = 600 * MEGABYTE
# openpyxl streams worksheets, but holds the string table and the other XML parts in memory.
MAX_STRING_TABLE_SIZE = 100 * MEGABYTE
MAX_OTHER_PART_SIZE = 10 * MEGABYTE
EXCEL_MAX_ROW_COUNT = 1_048_576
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
        row_count = check_workbook_size(ZipFile(file), limits)
        workbook = openpyxl.load_workbook(file, read_only=True, data_only=True, keep_links=False)
    return [
        Grid(partial(read_worksheet_rows, worksheet), row_count, worksheet.title)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


@contextmanager
def translate_parser_errors() -> Iterator[None]:
    # openpyxl has no error type of its own: a damaged file raises any built-in exception.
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


def read_worksheet_rows(worksheet: Any) -> Iterator[list[str]]:
    # Some programs declare wrong dimensions, which would cut off rows and columns.
    worksheet.reset_dimensions()
    with translate_parser_errors():
        for row_number, values in enumerate(worksheet.iter_rows(values_only=True), start=1):
            if row_number > EXCEL_MAX_ROW_COUNT:
                raise SpreadsheetError(UNREADABLE_MESSAGE)
            yield [format_cell(value) for value in values[:MAX_COLUMN_COUNT]]


def format_cell(value: object) -> str:
    """Spell a typed cell as Brazilian Excel does, so that CSV and XLSX share their parsers."""
    match value:
        case str():
            # Excel stores a carriage return as `_x000D_`.
            return str(unescape(value))
        case None:
            return ""
        case int() | float():
            # Excel keeps 15 significant digits; longer numbers become scientific notation.
            return f"{value:.15G}".replace(".", ",")
        case date():
            return f"{value.day:02}/{value.month:02}/{value.year:04}"
        case _:
            return str(value)
