"""Reduces editor HTML to the markup that the app can render."""

from typing import Annotated

import nh3
from pydantic import AfterValidator, BeforeValidator, StringConstraints

MAX_HTML_LENGTH = 50_000

_cleaner = nh3.Cleaner(
    tags={"p", "br", "h1", "h2", "h3", "h4", "h5", "h6", "blockquote", "ul", "ol", "li"}
    | {"strong", "b", "em", "i", "a"},
    attributes={"a": {"href"}, "*": set()},
    url_schemes={"https", "http", "mailto", "tel"},
    url_relative="deny",
    link_rel=None,
)


def sanitize_html(html: str) -> str:
    return _cleaner.clean(html)


# An empty editor submits null.
SanitizedHtml = Annotated[
    str,
    StringConstraints(max_length=MAX_HTML_LENGTH),
    AfterValidator(sanitize_html),
    BeforeValidator(lambda html: "" if html is None else html),
]
