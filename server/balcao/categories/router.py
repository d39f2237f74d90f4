from fastapi import APIRouter
from sqlalchemy import exists, or_

from balcao.benefits.models import Benefit
from balcao.categories.models import Category, CategoryKind
from balcao.categories.schemas import CategoryChip
from balcao.categories.service import select_categories
from balcao.core.dependencies import ReadSession
from balcao.core.schemas import ItemList
from balcao.middleware.public_cache import PUBLIC_READ
from balcao.news.models import NewsArticle, NewsStatus
from balcao.news.queries import match_status

router = APIRouter(tags=["Categories"], dependencies=[PUBLIC_READ])


@router.get("/categories")
async def list_categories(kind: CategoryKind, session: ReadSession) -> ItemList[CategoryChip]:
    """List the categories of `kind` that have published content."""
    has_content = or_(
        exists().where(NewsArticle.category_id == Category.id, match_status(NewsStatus.PUBLISHED)),
        exists().where(Benefit.category_id == Category.id, Benefit.is_published),
    )
    categories = await session.scalars(select_categories(kind).where(has_content))
    return ItemList(items=[CategoryChip.model_validate(category) for category in categories])
