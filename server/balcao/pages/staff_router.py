from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.content_files.errors import UnknownFileError
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import declare_errors
from balcao.core.schemas import ItemList
from balcao.pages.models import PageSlug
from balcao.pages.schemas import PageInput, StaffPage
from balcao.pages.service import build_staff_page, save_page
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(tags=["Pages"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])

PAGE_TITLES = {
    PageSlug.LEADERSHIP: "Diretoria",
    PageSlug.HISTORY: "História",
    PageSlug.HEADQUARTERS: "Sede",
    PageSlug.BYLAWS: "Estatuto",
    PageSlug.PRIVACY: "Política de privacidade",
}


@router.get("/pages")
async def list_staff_pages(session: TransactionSession) -> ItemList[StaffPage]:
    return ItemList(items=[await build_staff_page(session, slug) for slug in PageSlug])


@router.get("/pages/{slug}")
async def get_staff_page(slug: PageSlug, session: TransactionSession) -> StaffPage:
    return await build_staff_page(session, slug)


@router.put("/pages/{slug}", responses=declare_errors(UnknownFileError))
async def update_page(
    slug: PageSlug, values: PageInput, staff: CurrentStaff, session: TransactionSession
) -> StaffPage:
    await save_page(session, slug, values)
    record_audit(session, staff, f"Alterou a página “{PAGE_TITLES[slug]}”")
    return await build_staff_page(session, slug)
