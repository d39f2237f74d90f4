"""Draws slips on A4: the payer's receipt above the ficha de compensação.

Coordinates and sizes are in millimetres from the page's bottom left corner.
"""

from collections.abc import Iterable, Sequence
from io import BytesIO

from reportlab.graphics.barcode.common import I2of5
from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas

from balcao.banking.digital_line import format_digital_line
from balcao.banking.slip_document import (
    Cell,
    SlipDocument,
    build_cells,
    get_bank_heading,
    get_support_lines,
)

LEFT, RIGHT, AMOUNT_COLUMN = 10, 200, 150
RECEIPT_TOP, FORM_TOP = 277, 190
ROW_HEIGHT, TALL_ROW_HEIGHT, LINE_HEIGHT = 7.5, 11, 3.5
INSTRUCTIONS_HEIGHT = 3 * ROW_HEIGHT
REGULAR, BOLD = "Helvetica", "Helvetica-Bold"
LABEL_SIZE, VALUE_SIZE = 2.1, 3.0

Row = tuple[float, Sequence[str]]
DOCUMENT_CELLS = ("issue_date", "document_number", "kind", "acceptance", "processing_date")
RECEIPT_ROWS: list[Row] = [
    (TALL_ROW_HEIGHT, ("beneficiary", "agency")),
    (TALL_ROW_HEIGHT, ("payer", "due_date")),
    (ROW_HEIGHT, (*DOCUMENT_CELLS, "nosso_numero")),
    (INSTRUCTIONS_HEIGHT, ("instructions", "amount")),
]
FORM_ROWS: list[Row] = [
    (ROW_HEIGHT, ("payment_place", "due_date")),
    (TALL_ROW_HEIGHT, ("beneficiary", "agency")),
    (ROW_HEIGHT, (*DOCUMENT_CELLS, "nosso_numero")),
    (ROW_HEIGHT, ("bank_use", "wallet", "currency", "quantity", "unit_value", "amount")),
]
FORM_AMOUNT_ROWS: list[Row] = [
    (ROW_HEIGHT, (name,)) for name in ("discount", "interest", "charged_amount")
]


def render_slips(documents: Iterable[SlipDocument]) -> bytes:
    """Return a PDF with one page for each of `documents`."""
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, lang="pt-BR")
    canvas.setTitle("Boleto de mensalidade")
    for document in documents:
        canvas.scale(mm, mm)
        canvas.setLineWidth(0.15)
        _draw_receipt(canvas, document)
        _draw_form(canvas, document)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def _draw_receipt(canvas: Canvas, document: SlipDocument) -> None:
    _draw_heading(canvas, document, RECEIPT_TOP)
    bottom = _draw_rows(canvas, build_cells(document), RECEIPT_ROWS, LEFT, RECEIPT_TOP)
    canvas.setFont(REGULAR, LABEL_SIZE)
    canvas.drawRightString(RIGHT, bottom - 3, "Autenticação mecânica - Recibo do Pagador")
    for index, line in enumerate(get_support_lines(document), start=1):
        canvas.drawString(LEFT, bottom - 3 * index, line)


def _draw_form(canvas: Canvas, document: SlipDocument) -> None:
    cells = build_cells(document)
    _draw_cut_line(canvas, FORM_TOP + 11)
    _draw_heading(canvas, document, FORM_TOP)
    top = _draw_rows(canvas, cells, FORM_ROWS, LEFT, FORM_TOP)
    _draw_cell(canvas, cells["instructions"], LEFT, top, INSTRUCTIONS_HEIGHT)
    top = _draw_rows(canvas, cells, FORM_AMOUNT_ROWS, AMOUNT_COLUMN, top)
    bottom = _draw_rows(canvas, cells, [(TALL_ROW_HEIGHT, ("payer", "guarantor"))], LEFT, top)
    canvas.setFont(REGULAR, LABEL_SIZE)
    canvas.drawRightString(RIGHT, bottom - 3, "Autenticação mecânica - Ficha de Compensação")
    # FEBRABAN: 103 by 13 mm, centred 12 mm above the form's bottom edge.
    barcode = I2of5(
        document.line.barcode, barWidth=0.254, ratio=3, barHeight=13, checksum=0, bearers=0, quiet=0
    )
    barcode.drawOn(canvas, LEFT, bottom - 16)
    _draw_cut_line(canvas, bottom - 21.5)


def _draw_heading(canvas: Canvas, document: SlipDocument, bottom: float) -> None:
    bank_name, bank_code = get_bank_heading(document)
    canvas.setFont(BOLD, 4.6)
    canvas.drawString(LEFT, bottom + 2, bank_name)
    canvas.setFont(BOLD, 6)
    canvas.drawCentredString(LEFT + 50, bottom + 2, bank_code)
    for x in (LEFT + 40, LEFT + 60):
        canvas.line(x, bottom, x, bottom + 8)
    canvas.setFont(BOLD, 4.2)
    canvas.drawRightString(RIGHT, bottom + 2, format_digital_line(document.line.digits))


def _draw_rows(
    canvas: Canvas, cells: dict[str, Cell], rows: list[Row], left: float, top: float
) -> float:
    """Draw `rows` downwards from `top` and return the last one's bottom."""
    for height, names in rows:
        x = left
        for name in names:
            _draw_cell(canvas, cells[name], x, top, height)
            x += cells[name].width
        top -= height
    return top


def _draw_cell(canvas: Canvas, cell: Cell, left: float, top: float, height: float) -> None:
    canvas.rect(left, top - height, cell.width, height)
    canvas.setFont(REGULAR, LABEL_SIZE)
    canvas.drawString(left + 1, top - 2.5, cell.label)
    font = BOLD if cell.is_emphasized else REGULAR
    for index, line in enumerate(cell.lines):
        text_width = canvas.stringWidth(line, font, VALUE_SIZE)
        canvas.setFont(font, VALUE_SIZE / max(1, text_width / (cell.width - 2)))
        baseline = top - 6.1 - index * LINE_HEIGHT
        if left >= AMOUNT_COLUMN:
            canvas.drawRightString(left + cell.width - 1, baseline, line)
        else:
            canvas.drawString(left + 1, baseline, line)


def _draw_cut_line(canvas: Canvas, y: float) -> None:
    canvas.setDash(1, 1)
    canvas.line(LEFT, y, RIGHT, y)
    canvas.setDash()
