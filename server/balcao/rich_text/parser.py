"""Converts sanitized HTML into the flat blocks that clients render without an HTML engine."""

import re
from html.parser import HTMLParser

from balcao.rich_text.schemas import Block, ListBlock, Span, TextBlock

HEADING_TAGS = {"h1", "h2", "h3", "h4", "h5", "h6"}
LIST_TAGS = {"ul", "ol"}
BLOCK_TAGS = HEADING_TAGS | LIST_TAGS | {"p", "blockquote", "li"}


class BlockParser(HTMLParser):
    """Expects balanced tags, as `sanitize_html` writes them. Nested lists are flattened."""

    def __init__(self) -> None:
        super().__init__()
        self.blocks: list[Block] = []
        self.open_tags: list[str] = []
        self.spans: list[Span] = []
        self.href: str | None = None
        self.open_list: ListBlock | None = None

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        if tag == "br":
            self.append_span("\n")
            return
        if tag in BLOCK_TAGS:
            self.flush_spans()
        if tag in LIST_TAGS and self.open_list is None:
            self.open_list = ListBlock(type="list", ordered=tag == "ol", items=[])
        if tag == "a":
            self.href = dict(attrs).get("href")
        self.open_tags.append(tag)

    def handle_endtag(self, tag: str) -> None:
        if tag in BLOCK_TAGS:
            self.flush_spans()
        if tag == "a":
            self.href = None
        self.open_tags.pop()
        if self.open_list and not self.is_inside(LIST_TAGS):
            if self.open_list.items:
                self.blocks.append(self.open_list)
            self.open_list = None

    def handle_data(self, data: str) -> None:
        self.append_span(re.sub(r"[ \t\r\n]+", " ", data))

    def is_inside(self, tags: set[str]) -> bool:
        return not tags.isdisjoint(self.open_tags)

    def append_span(self, text: str) -> None:
        bold, italic = self.is_inside({"strong", "b"}), self.is_inside({"em", "i"})
        self.spans.append(Span(text=text, bold=bold, italic=italic, href=self.href))

    def flush_spans(self) -> None:
        spans, self.spans = self.spans, []
        if not any(span.text.strip() for span in spans):
            return
        if self.open_list:
            self.open_list.items.append(spans)
        elif self.is_inside(HEADING_TAGS):
            self.blocks.append(TextBlock(type="heading", spans=spans))
        elif self.is_inside({"blockquote"}):
            self.blocks.append(TextBlock(type="quote", spans=spans))
        else:
            self.blocks.append(TextBlock(type="paragraph", spans=spans))


def parse_blocks(sanitized_html: str) -> list[Block]:
    parser = BlockParser()
    parser.feed(sanitized_html)
    parser.close()
    parser.flush_spans()
    return parser.blocks


def extract_plain_text(sanitized_html: str) -> str:
    lines = [
        line
        for block in parse_blocks(sanitized_html)
        for line in (block.items if isinstance(block, ListBlock) else [block.spans])
    ]
    return "\n".join("".join(span.text for span in line) for line in lines)
