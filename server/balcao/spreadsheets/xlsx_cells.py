"""Spells a worksheet's cells as Brazilian Excel does, so that CSV and XLSX share their parsers."""

from collections.abc import Iterator
from datetime import date
from string import digits
from xml.etree.ElementTree import Element

from openpyxl.utils.cell import get_column_letter
from openpyxl.utils.datetime import from_excel, from_ISO8601

from balcao.spreadsheets.limits import MAX_COLUMN_COUNT
from balcao.spreadsheets.xlsx_parts import NAMESPACE, Workbook, get_string_text, stream_children

EXCEL_MAX_ROW_COUNT = 1_048_576
COLUMN_INDEXES = {get_column_letter(index + 1): index for index in range(MAX_COLUMN_COUNT)}
CELL_TAG = f"{NAMESPACE}c"
VALUE_TAG = f"{NAMESPACE}v"
INLINE_STRING_TAG = f"{NAMESPACE}is"


def read_rows(workbook: Workbook, part_name: str) -> Iterator[list[str]]:
    """Yield every row from the first, including the empty ones that the file omits."""
    row_count = 0
    for row in stream_children(workbook.archive, part_name, f"*/{NAMESPACE}sheetData"):
        row_number = int(float(row.get("r", row_count + 1)))
        if not row_count < row_number <= EXCEL_MAX_ROW_COUNT:
            raise ValueError(f"Row number {row_number} is out of order or out of range.")
        for _ in range(row_count + 1, row_number):
            yield []
        yield read_cells(workbook, row)
        row_count = row_number


def read_cells(workbook: Workbook, row: Element) -> list[str]:
    texts: list[str] = []
    for cell in row.findall(CELL_TAG):
        column_letters = cell.get("r", "").rstrip(digits).upper()
        index = COLUMN_INDEXES.get(column_letters) if column_letters else len(texts)
        if index is None or index >= MAX_COLUMN_COUNT:
            break
        if index == len(texts):
            texts.append(format_cell(workbook, cell))
        else:
            texts += [""] * (index + 1 - len(texts))
            texts[index] = format_cell(workbook, cell)
    return texts


def format_cell(workbook: Workbook, cell: Element) -> str:
    """Return the cell's text. For a formula, that is the result stored with it."""
    cell_type = cell.get("t", "n")
    if cell_type == "inlineStr":
        string = cell.find(INLINE_STRING_TAG)
        return "" if string is None else get_string_text(string)
    value = cell.findtext(VALUE_TAG)
    if not value:
        return ""
    match cell_type:
        case "s":
            return workbook.shared_strings[int(value)]
        case "n" if cell.get("s", "0") in workbook.date_style_ids:
            return format_serial_date(workbook, float(value))
        case "n":
            # Excel keeps 15 significant digits; longer numbers become scientific notation.
            return f"{float(value):.15G}".replace(".", ",")
        case "d":
            return format_temporal_value(from_ISO8601(value))
        case _:
            return value


def format_serial_date(workbook: Workbook, serial: float) -> str:
    try:
        return format_temporal_value(from_excel(serial, workbook.epoch))
    except (OverflowError, ValueError):
        return "#VALUE!"


def format_temporal_value(value: object) -> str:
    if isinstance(value, date):
        return f"{value.day:02}/{value.month:02}/{value.year:04}"
    return str(value)
