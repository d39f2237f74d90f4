from uuid import UUID

from fastapi import APIRouter

from balcao.audit.service import record_audit
from balcao.benefits.models import Benefit
from balcao.benefits.schemas import BenefitInput, StaffBenefit
from balcao.benefits.service import save_benefit, select_benefits
from balcao.categories.errors import UnknownCategoryError
from balcao.categories.filters import CategoryFilter
from balcao.content_files.errors import UnknownFileError
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.search import SearchText
from balcao.idempotency.dependencies import Idempotency
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

router = APIRouter(tags=["Benefits"], dependencies=[require_roles(StaffRole.COMMUNICATIONS)])


@router.get("/benefits")
async def list_staff_benefits(
    page_range: Pagination,
    session: TransactionSession,
    category_id: CategoryFilter = None,
    q: SearchText = "",
) -> Page[StaffBenefit]:
    return await fetch_page(session, select_benefits(category_id, q), page_range, StaffBenefit)


@router.get("/benefits/{benefit_id}", responses=declare_errors(NotFoundError))
async def get_staff_benefit(benefit_id: UUID, session: TransactionSession) -> StaffBenefit:
    return StaffBenefit.model_validate(await get_record(session, Benefit, benefit_id))


@router.post(
    "/benefits", status_code=201, responses=declare_errors(UnknownCategoryError, UnknownFileError)
)
async def create_benefit(
    values: BenefitInput, staff: CurrentStaff, session: TransactionSession, idempotency: Idempotency
) -> StaffBenefit:
    async def create() -> Benefit:
        benefit = await save_benefit(session, Benefit(), values)
        record_audit(session, staff, f"Criou o benefício “{benefit.partner_name}”")
        return benefit

    return StaffBenefit.model_validate(await idempotency.create_once(Benefit, staff.id, create))


@router.put(
    "/benefits/{benefit_id}",
    responses=declare_errors(NotFoundError, UnknownCategoryError, UnknownFileError),
)
async def update_benefit(
    benefit_id: UUID, values: BenefitInput, staff: CurrentStaff, session: TransactionSession
) -> StaffBenefit:
    benefit = await get_record(session, Benefit, benefit_id, for_update=True)
    await save_benefit(session, benefit, values)
    record_audit(session, staff, f"Alterou o benefício “{benefit.partner_name}”")
    return StaffBenefit.model_validate(benefit)


@router.delete("/benefits/{benefit_id}", status_code=204, responses=declare_errors(NotFoundError))
async def delete_benefit(
    benefit_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    benefit = await get_record(session, Benefit, benefit_id, for_update=True)
    await session.delete(benefit)
    record_audit(session, staff, f"Excluiu o benefício “{benefit.partner_name}”")
