"""Lays out a declaration on the union's letterhead. Rendering blocks."""

import unicodedata
from dataclasses import dataclass
from datetime import date
from functools import partial
from io import BytesIO
from xml.sax.saxutils import escape

from reportlab.graphics.barcode import createBarcodeDrawing
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_CENTER, TA_JUSTIFY, TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, KeepTogether, Paragraph, SimpleDocTemplate, Spacer

from balcao.brazil.identifiers import format_cnpj, format_phone, format_postal_code
from balcao.brazil.text import remove_accents
from balcao.union.models import UnionSettings

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 25 * mm
QR_SIZE = 32 * mm
BRAND, ACCENT, MUTED = HexColor("#0F3D24"), HexColor("#5CC871"), HexColor("#59635B")
MONTH_NAMES = (
    *("janeiro", "fevereiro", "março", "abril", "maio", "junho"),
    *("julho", "agosto", "setembro", "outubro", "novembro", "dezembro"),
)

BODY = ParagraphStyle("body", fontName="Helvetica", fontSize=12, leading=20, spaceAfter=10)
PROSE = ParagraphStyle("prose", BODY, alignment=TA_JUSTIFY)
DATELINE = ParagraphStyle("dateline", BODY, alignment=TA_RIGHT, spaceBefore=18)
SIGNATURE = ParagraphStyle("signature", BODY, alignment=TA_CENTER, leading=16, spaceAfter=0)
TITLE = ParagraphStyle("title", SIGNATURE, fontName="Helvetica-Bold", fontSize=16, leading=22)
UNION_NAME = ParagraphStyle("union", TITLE, fontSize=15, leading=19, textColor=BRAND)
CONTACTS = ParagraphStyle("contacts", SIGNATURE, fontSize=9, leading=13, textColor=MUTED)
FOOTNOTE = ParagraphStyle("footnote", BODY, fontSize=9, leading=14, textColor=MUTED)


@dataclass(frozen=True)
class DeclarationDocument:
    union: UnionSettings
    title: str
    text: str
    issue_date: date
    clerk_name: str
    verification_code: str
    public_url: str


def convert_to_font_characters(text: str) -> str:
    """Helvetica covers Windows-1252; any other letter loses its accent."""
    return "".join(
        character if character.encode("cp1252", "ignore") else remove_accents(character)
        for character in unicodedata.normalize("NFC", text)
    )


def create_paragraph(style: ParagraphStyle, *lines: str) -> Paragraph:
    markup = "<br/>".join(escape(convert_to_font_characters(line)) for line in lines if line)
    return Paragraph(markup, style)


def join_present(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)


def list_contact_lines(union: UnionSettings) -> list[str]:
    address = join_present(
        " · ",
        join_present(", ", union.street, union.number, union.complement),
        union.district,
        join_present("/", union.city, union.state),
        union.postal_code and f"CEP {format_postal_code(union.postal_code)}",
    )
    cnpj = union.cnpj and f"CNPJ {format_cnpj(union.cnpj)}"
    phone = union.phone and format_phone(union.phone)
    return [address, join_present(" · ", cnpj, phone, union.email)]


def draw_paragraph(canvas: Canvas, paragraph: Paragraph, left: float, top: float) -> float:
    """Draw `paragraph` from `left` to the right margin, and return its bottom."""
    height: float = paragraph.wrapOn(canvas, PAGE_WIDTH - MARGIN - left, PAGE_HEIGHT)[1]
    paragraph.drawOn(canvas, left, top - height)
    return top - height


def draw_letterhead(canvas: Canvas, union: UnionSettings) -> None:
    canvas.setFillColor(BRAND)
    canvas.rect(0, PAGE_HEIGHT - 6 * mm, PAGE_WIDTH, 6 * mm, stroke=0, fill=1)
    name = create_paragraph(UNION_NAME, union.name)
    bottom = draw_paragraph(canvas, name, MARGIN, PAGE_HEIGHT - 18 * mm)
    contacts = create_paragraph(CONTACTS, *list_contact_lines(union))
    bottom = draw_paragraph(canvas, contacts, MARGIN, bottom - 2 * mm)
    canvas.setStrokeColor(ACCENT)
    canvas.line(MARGIN, bottom - 4 * mm, PAGE_WIDTH - MARGIN, bottom - 4 * mm)


def draw_verification(canvas: Canvas, document: DeclarationDocument) -> None:
    page_url = f"{document.public_url}/portal/declaracao/"
    # A fragment keeps the code out of proxy logs.
    qr_value = f"{page_url}#{document.verification_code}"
    qr_code = createBarcodeDrawing("QR", value=qr_value, width=QR_SIZE, height=QR_SIZE)
    qr_code.drawOn(canvas, MARGIN - 3 * mm, 14 * mm)
    canvas.line(MARGIN, 48 * mm, PAGE_WIDTH - MARGIN, 48 * mm)
    instructions = create_paragraph(
        FOOTNOTE,
        "Documento emitido eletronicamente. Para conferir a autenticidade,",
        "aponte a câmera para o QR code ou informe o código em",
        page_url,
        f"Código de verificação: {document.verification_code}",
    )
    draw_paragraph(canvas, instructions, MARGIN + QR_SIZE, 40 * mm)


def decorate_page(document: DeclarationDocument, canvas: Canvas, _template: object) -> None:
    canvas.saveState()
    draw_letterhead(canvas, document.union)
    draw_verification(canvas, document)
    canvas.restoreState()


def build_flowables(document: DeclarationDocument) -> list[Flowable]:
    day = document.issue_date
    long_date = f"{day.day} de {MONTH_NAMES[day.month - 1]} de {day.year}."
    closing = [
        create_paragraph(DATELINE, join_present(", ", document.union.city, long_date)),
        Spacer(0, 16 * mm),
        create_paragraph(SIGNATURE, document.clerk_name, document.union.name),
    ]
    return [
        create_paragraph(TITLE, document.title.upper()),
        Spacer(0, 12 * mm),
        *(create_paragraph(PROSE, line) for line in document.text.splitlines() if line.strip()),
        KeepTogether(closing),
    ]


def render_declaration(document: DeclarationDocument) -> bytes:
    output = BytesIO()
    template = SimpleDocTemplate(
        output,
        pagesize=A4,
        leftMargin=MARGIN,
        rightMargin=MARGIN,
        topMargin=62 * mm,
        bottomMargin=52 * mm,
        title=document.title,
        author=document.union.name,
        lang="pt-BR",
    )
    decorate = partial(decorate_page, document)
    template.build(build_flowables(document), onFirstPage=decorate, onLaterPages=decorate)
    return output.getvalue()
