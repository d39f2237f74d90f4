from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter
from sqlalchemy import ColumnElement, Select, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer, raiseload

from balcao.core.clock import get_now
from balcao.core.errors import ValidationFailedError
from balcao.core.search import match_words
from balcao.news.models import NewsArticle, NewsStatus
from balcao.news.schemas import NewsFeed, NewsSummary

Cursor = tuple[AwareDatetime, UUID]

cursor_adapter: TypeAdapter[Cursor] = TypeAdapter(Cursor)


def encode_cursor(article: NewsArticle) -> str:
    assert article.published_at is not None
    return urlsafe_b64encode(cursor_adapter.dump_json((article.published_at, article.id))).decode()


def decode_cursor(cursor: str) -> Cursor:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(field_errors={"cursor": "invalid_cursor"}) from error


def match_status(status: NewsStatus) -> ColumnElement[bool]:
    return {
        NewsStatus.DRAFT: NewsArticle.published_at.is_(None),
        NewsStatus.SCHEDULED: NewsArticle.published_at > get_now(),
        NewsStatus.PUBLISHED: NewsArticle.published_at <= get_now(),
    }[status]


def select_articles(
    status: NewsStatus | None, category_id: UUID | None, search: str
) -> Select[NewsArticle]:
    """Select drafts first, then the newest articles."""
    statement = (
        select(NewsArticle)
        .where(match_words(NewsArticle.search_text, search))
        .order_by(NewsArticle.published_at.desc(), NewsArticle.id.desc())
    )
    if status:
        statement = statement.where(match_status(status))
    if category_id:
        statement = statement.where(NewsArticle.category_id == category_id)
    return statement


async def fetch_feed(
    session: AsyncSession, statement: Select[NewsArticle], cursor: str | None, limit: int
) -> NewsFeed:
    statement = statement.options(
        defer(NewsArticle.body_html), raiseload(NewsArticle.gallery_entries)
    )
    if cursor:
        sort_key = tuple_(NewsArticle.published_at, NewsArticle.id)
        statement = statement.where(sort_key < decode_cursor(cursor))
    articles = (await session.scalars(statement.limit(limit + 1))).all()
    return NewsFeed(
        items=[NewsSummary.model_validate(article) for article in articles[:limit]],
        next_cursor=encode_cursor(articles[limit - 1]) if len(articles) > limit else None,
    )
