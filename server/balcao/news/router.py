from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from balcao.categories.filters import CategoryFilter
from balcao.core.dependencies import ReadSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.search import SearchText
from balcao.middleware.public_cache import PUBLIC_READ
from balcao.news.models import NewsArticle, NewsStatus
from balcao.news.queries import fetch_feed, select_articles
from balcao.news.schemas import NewsFeed, NewsItem

router = APIRouter(tags=["News"], dependencies=[PUBLIC_READ])


@router.get("/news")
async def list_news(
    session: ReadSession,
    category_id: CategoryFilter = None,
    search: SearchText = "",
    cursor: Annotated[str | None, Query(max_length=200)] = None,
    limit: Annotated[int, Query(ge=1, le=50)] = 10,
) -> NewsFeed:
    statement = select_articles(NewsStatus.PUBLISHED, category_id, search)
    return await fetch_feed(session, statement, cursor, limit)


@router.get("/news/{article_id}", responses=declare_errors(NotFoundError))
async def get_news_item(article_id: UUID, session: ReadSession) -> NewsItem:
    article = await session.get(NewsArticle, article_id)
    if article is None or article.status is not NewsStatus.PUBLISHED:
        raise NotFoundError(f"No published article has id {article_id}.")
    return NewsItem.model_validate(article)
