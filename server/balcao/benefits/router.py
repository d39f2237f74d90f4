from uuid import UUID

from fastapi import APIRouter

from balcao.benefits.models import Benefit
from balcao.benefits.schemas import BenefitDetail, BenefitSummary
from balcao.benefits.service import select_benefits
from balcao.categories.filters import CategoryFilter
from balcao.core.dependencies import ReadSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.schemas import ItemList
from balcao.core.search import SearchText
from balcao.middleware.public_cache import PUBLIC_READ

router = APIRouter(tags=["Benefits"], dependencies=[PUBLIC_READ])


@router.get("/benefits")
async def list_benefits(
    session: ReadSession, category_id: CategoryFilter = None, search: SearchText = ""
) -> ItemList[BenefitSummary]:
    benefits = await session.scalars(
        select_benefits(category_id, search).where(Benefit.is_published)
    )
    return ItemList(items=[BenefitSummary.model_validate(benefit) for benefit in benefits])


@router.get("/benefits/{benefit_id}", responses=declare_errors(NotFoundError))
async def get_benefit(benefit_id: UUID, session: ReadSession) -> BenefitDetail:
    benefit = await session.get(Benefit, benefit_id)
    if benefit is None or not benefit.is_published:
        raise NotFoundError(f"No published benefit has id {benefit_id}.")
    return BenefitDetail.model_validate(benefit)
