from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.errors import ApiError
from balcao.dependents.models import Dependent


class DependentNotFoundError(ApiError):
    """The member has no such dependent."""

    code = "dependent_not_found"
    status_code = 404


async def get_member_dependent(
    session: AsyncSession, member_id: UUID, dependent_id: UUID
) -> Dependent:
    dependent = await session.scalar(
        select(Dependent).where(
            Dependent.id == dependent_id,
            Dependent.member_id == member_id,
            Dependent.deleted_at.is_(None),
        )
    )
    if dependent is None:
        raise DependentNotFoundError
    return dependent
