from uuid import UUID

from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.categories.errors import UnknownCategoryError
from balcao.categories.filters import CategoryFilter
from balcao.content_files.errors import UnknownFileError
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.search import SearchText
from balcao.idempotency.dependencies import Idempotency
from balcao.news.models import NewsArticle, NewsStatus
from balcao.news.queries import select_articles
from balcao.news.schemas import NewsArticleInput, StaffNewsArticle
from balcao.news.service import save_article
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(tags=["News"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])


@router.get("/news")
async def list_staff_news(
    page_range: Pagination,
    session: TransactionSession,
    status: NewsStatus | None = None,
    category_id: CategoryFilter = None,
    q: SearchText = "",
) -> Page[StaffNewsArticle]:
    return await fetch_page(
        session, select_articles(status, category_id, q), page_range, StaffNewsArticle
    )


@router.get("/news/{article_id}", responses=declare_errors(NotFoundError))
async def get_staff_news_article(article_id: UUID, session: TransactionSession) -> StaffNewsArticle:
    return StaffNewsArticle.model_validate(await get_record(session, NewsArticle, article_id))


@router.post(
    "/news", status_code=201, responses=declare_errors(UnknownCategoryError, UnknownFileError)
)
async def create_news_article(
    values: NewsArticleInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> StaffNewsArticle:
    async def create() -> NewsArticle:
        article = await save_article(session, NewsArticle(), values)
        record_audit(session, staff, f"Criou a notícia “{article.title}”")
        return article

    return StaffNewsArticle.model_validate(
        await idempotency.create_once(NewsArticle, staff.id, create)
    )


@router.put(
    "/news/{article_id}",
    responses=declare_errors(NotFoundError, UnknownCategoryError, UnknownFileError),
)
async def update_news_article(
    article_id: UUID, values: NewsArticleInput, staff: CurrentStaff, session: TransactionSession
) -> StaffNewsArticle:
    article = await get_record(session, NewsArticle, article_id, for_update=True)
    await save_article(session, article, values)
    record_audit(session, staff, f"Alterou a notícia “{article.title}”")
    return StaffNewsArticle.model_validate(article)


@router.delete("/news/{article_id}", status_code=204, responses=declare_errors(NotFoundError))
async def delete_news_article(
    article_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    article = await get_record(session, NewsArticle, article_id, for_update=True)
    await session.delete(article)
    record_audit(session, staff, f"Excluiu a notícia “{article.title}”")


@router.post(
    "/news/{article_id}/unpublish", status_code=204, responses=declare_errors(NotFoundError)
)
async def unpublish_news_article(
    article_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    article = await get_record(session, NewsArticle, article_id, for_update=True)
    article.published_at = None
    record_audit(session, staff, f"Tirou do ar a notícia “{article.title}”")
