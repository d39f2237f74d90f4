from fastapi import APIRouter

from balcao.core.dependencies import ReadSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.schemas import ItemList
from balcao.middleware.public_cache import PUBLIC_READ
from balcao.pages.models import PageSlug
from balcao.pages.schemas import PageDetail, PageSummary
from balcao.pages.service import find_public_page

router = APIRouter(tags=["Pages"], dependencies=[PUBLIC_READ])


@router.get("/pages")
async def list_pages(session: ReadSession) -> ItemList[PageSummary]:
    pages = [await find_public_page(session, slug) for slug in PageSlug]
    return ItemList[PageSummary](items=[page for page in pages if page])


@router.get("/pages/{slug}", responses=declare_errors(NotFoundError))
async def get_page(slug: PageSlug, session: ReadSession) -> PageDetail:
    page = await find_public_page(session, slug)
    if page is None:
        raise NotFoundError(f"The {slug} page is unpublished or empty.")
    return page
