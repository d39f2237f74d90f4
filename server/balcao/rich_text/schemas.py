from typing import Literal

from balcao.core.schemas import ApiModel
from balcao.rich_text.sanitizer import SanitizedHtml


class Span(ApiModel, str_strip_whitespace=False):
    """Text with uniform formatting. `href` is an https, http, mailto or tel address."""

    text: str
    bold: bool
    italic: bool
    href: str | None


class TextBlock(ApiModel):
    type: Literal["paragraph", "heading", "quote"]
    spans: list[Span]


class ListBlock(ApiModel):
    type: Literal["list"]
    ordered: bool
    items: list[list[Span]]


Block = TextBlock | ListBlock


class RichTextPreviewInput(ApiModel):
    html: SanitizedHtml


class RichTextPreview(ApiModel):
    blocks: list[Block]
