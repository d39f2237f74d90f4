from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.benefits.models import Benefit
from balcao.benefits.schemas import BenefitInput
from balcao.categories.models import CategoryKind
from balcao.categories.service import resolve_category
from balcao.content_files.models import FilePurpose
from balcao.content_files.service import resolve_file
from balcao.core.database import add_record
from balcao.core.search import match_words


def select_benefits(category_id: UUID | None, search: str) -> Select[Benefit]:
    statement = (
        select(Benefit)
        .where(match_words(Benefit.search_text, search))
        # search_text starts with the partner's name, without accents.
        .order_by(Benefit.search_text, Benefit.id)
    )
    return statement.where(Benefit.category_id == category_id) if category_id else statement


async def save_benefit(session: AsyncSession, benefit: Benefit, values: BenefitInput) -> Benefit:
    benefit.assign_values(values.model_dump(exclude={"category_id", "logo"}))
    benefit.category_record = await resolve_category(
        session, values.category_id, CategoryKind.BENEFIT
    )
    benefit.logo = await resolve_file(session, values.logo, FilePurpose.LOGO)
    return await add_record(session, benefit)
