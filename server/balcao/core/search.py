"""Text search for the staff panel's lists."""

from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true

from balcao.brazil.text import normalize_search_text

SearchText = Annotated[str, StringConstraints(max_length=100, strip_whitespace=True)]


def match_words(search_column: SQLColumnExpression[str], text: str) -> ColumnElement[bool]:
    """Match rows whose `compute_search_text` column contains every word of `text`, in any order."""
    words = normalize_search_text(text).split()
    return and_(true(), *(search_column.contains(word, autoescape=True) for word in words))
