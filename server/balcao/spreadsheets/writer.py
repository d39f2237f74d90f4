from collections.abc import Iterable, Sequence
from datetime import date
from decimal import Decimal
from io import BytesIO

import xlsxwriter

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
MIN_COLUMN_WIDTH = 16
COLUMN_WIDTHS = {"Nome": 36, "E-mail": 32, "Empresa": 32, "Logradouro": 32, "Motivo": 70}

CellValue = str | int | Decimal | date | None


def write_xlsx(
    sheet_name: str, headers: Sequence[str], rows: Iterable[Sequence[CellValue]]
) -> bytes:
    """Return a workbook in which every `str` is a text cell: never a formula, link or number.

    A `Decimal` is formatted as money. This blocks, so call it in a thread.
    """
    output = BytesIO()
    with xlsxwriter.Workbook(output, {"constant_memory": True}) as workbook:
        worksheet = workbook.add_worksheet(sheet_name)
        header_format = workbook.add_format({"bold": True, "bg_color": "#E3F5E7", "bottom": 1})
        text_format = workbook.add_format({"num_format": "@"})
        date_format = workbook.add_format({"num_format": "dd/mm/yyyy"})
        money_format = workbook.add_format({"num_format": "#,##0.00"})
        worksheet.freeze_panes(1, 0)
        for column_index, header in enumerate(headers):
            width = COLUMN_WIDTHS.get(header, max(MIN_COLUMN_WIDTH, len(header) + 2))
            # Text format also for the cells that staff fill in later, to keep leading zeros.
            worksheet.set_column(column_index, column_index, width, text_format)
            worksheet.write_string(0, column_index, header, header_format)
        integer_format = workbook.add_format({"num_format": "0"})
        for row_index, row in enumerate(rows, start=1):
            for column_index, value in enumerate(row):
                match value:
                    case str():
                        worksheet.write_string(
                            row_index, column_index, escape_rich_text_markup(value)
                        )
                    case date():
                        worksheet.write_datetime(row_index, column_index, value, date_format)
                    case Decimal():
                        worksheet.write_number(row_index, column_index, value, money_format)
                    case int():
                        worksheet.write_number(row_index, column_index, value, integer_format)
    return output.getvalue()


def escape_rich_text_markup(text: str) -> str:
    """XlsxWriter copies a string of the form `<r>...</r>` into the sheet as raw XML."""
    return f"{text} " if text.startswith("<r>") and text.endswith("</r>") else text
