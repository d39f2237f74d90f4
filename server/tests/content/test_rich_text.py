import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from balcao.rich_text.parser import extract_plain_text, parse_blocks
from balcao.rich_text.sanitizer import sanitize_html


def convert_html(html):
    return parse_blocks(sanitize_html(html))


def test_block_tags_become_typed_blocks():
    blocks = convert_html("<h3>A</h3><p>B</p><blockquote><p>C</p></blockquote><ul><li>D</li></ul>")

    assert [block.type for block in blocks] == ["heading", "paragraph", "quote", "list"]


def test_spans_keep_their_formatting_and_spaces():
    (block,) = convert_html('<p>Veja <b><i>o</i></b> <a href="https://example.org">site</a>.</p>')

    assert [(span.text, span.bold, span.italic, span.href) for span in block.spans] == [
        ("Veja ", False, False, None),
        ("o", True, True, None),
        (" ", False, False, None),
        ("site", False, False, "https://example.org"),
        (".", False, False, None),
    ]


def test_nested_list_is_flattened_in_order():
    (block,) = convert_html("<ol><li><p>A</p><ul><li>B</li></ul></li><li>C</li></ol>")

    assert (block.ordered, [spans[0].text for spans in block.items]) == (True, ["A", "B", "C"])


def test_empty_paragraphs_and_lists_are_dropped():
    assert convert_html("<p></p>\n<p>&nbsp;<br></p><ul><li></li></ul>") == []


def test_line_break_becomes_a_newline():
    assert extract_plain_text("<p>Rua A<br>Centro</p>") == "Rua A\nCentro"


def test_escaped_markup_stays_text():
    assert extract_plain_text(sanitize_html("<p>&lt;b&gt; &amp; cia</p>")) == "<b> & cia"


@pytest.mark.parametrize(
    "html",
    [
        "<p>Oi<script>alert(1)</script></p>",
        '<p onclick="alert(1)" style="color:red">Oi</p>',
        '<p>Oi<img src="x" onerror="alert(1)"></p>',
        "<p>Oi</p><style>p{}</style><iframe></iframe>",
    ],
)
def test_active_markup_is_removed(html):
    assert sanitize_html(html) == "<p>Oi</p>"


@pytest.mark.parametrize(
    "href",
    [
        "javascript:alert(1)",
        " JaVa\tScript:alert(1)",
        "&#106;avascript:1",
        "data:text/html,x",
        "intent://x",
        "/staff/news",
        "//example.org",
    ],
)
def test_unsafe_link_loses_its_address(href):
    (block,) = convert_html(f'<p><a href="{href}">Oi</a></p>')

    assert [(span.text, span.href) for span in block.spans] == [("Oi", None)]


TAGS = ["p", "ul", "ol", "li", "b", "a", "h2", "br", "blockquote", "table", "td", "div"]
FRAGMENTS = ["x", *(f"<{tag}>" for tag in TAGS), *(f"</{tag}>" for tag in TAGS)]


@settings(derandomize=True, deadline=None, max_examples=300)
@given(st.lists(st.sampled_from(FRAGMENTS), max_size=30))
def test_malformed_markup_loses_no_text(fragments):
    text = extract_plain_text(sanitize_html("".join(fragments)))

    assert text.count("x") == fragments.count("x")
