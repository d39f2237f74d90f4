from uuid import UUID

from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.categories.errors import CategoryInUseError, DuplicateCategoryError
from balcao.categories.models import Category, CategoryKind
from balcao.categories.schemas import CategoryInput, StaffCategory
from balcao.categories.service import delete_unused_category, save_category, select_categories
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.idempotency.dependencies import Idempotency
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(tags=["Categories"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])


@router.get("/categories")
async def list_staff_categories(
    page_range: Pagination, session: TransactionSession, kind: CategoryKind | None = None
) -> Page[StaffCategory]:
    return await fetch_page(session, select_categories(kind), page_range, StaffCategory)


@router.get("/categories/{category_id}", responses=declare_errors(NotFoundError))
async def get_staff_category(category_id: UUID, session: TransactionSession) -> StaffCategory:
    return StaffCategory.model_validate(await get_record(session, Category, category_id))


@router.post("/categories", status_code=201, responses=declare_errors(DuplicateCategoryError))
async def create_category(
    values: CategoryInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> StaffCategory:
    async def create() -> Category:
        category = await save_category(session, Category(kind=values.kind), values)
        record_audit(session, staff, f"Criou a categoria “{category.name}”")
        return category

    return StaffCategory.model_validate(await idempotency.create_once(Category, staff.id, create))


@router.put(
    "/categories/{category_id}", responses=declare_errors(NotFoundError, DuplicateCategoryError)
)
async def update_category(
    category_id: UUID, values: CategoryInput, staff: CurrentStaff, session: TransactionSession
) -> StaffCategory:
    category = await get_record(session, Category, category_id, for_update=True)
    await save_category(session, category, values)
    record_audit(session, staff, f"Alterou a categoria “{category.name}”")
    return StaffCategory.model_validate(category)


@router.delete(
    "/categories/{category_id}",
    status_code=204,
    responses=declare_errors(NotFoundError, CategoryInUseError),
)
async def delete_category(
    category_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    category = await get_record(session, Category, category_id, for_update=True)
    await delete_unused_category(session, category)
    record_audit(session, staff, f"Excluiu a categoria “{category.name}”")
