from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.dependents.errors import DependentNotFoundError
from balcao.dependents.models import Dependent
from balcao.dependents.schemas import DependentDetail
from balcao.media.store import MediaStore

SELECT_DEPENDENTS = select(Dependent).where(Dependent.deleted_at.is_(None))


async def find_member_dependents(session: AsyncSession, member_id: UUID) -> Sequence[Dependent]:
    statement = SELECT_DEPENDENTS.where(Dependent.member_id == member_id).order_by(Dependent.name)
    return (await session.scalars(statement)).all()


async def get_member_dependent(
    session: AsyncSession, member_id: UUID, dependent_id: UUID
) -> Dependent:
    dependent = await session.scalar(
        SELECT_DEPENDENTS.where(Dependent.id == dependent_id, Dependent.member_id == member_id)
    )
    if dependent is None:
        raise DependentNotFoundError
    return dependent


def build_dependent_detail(media: MediaStore, dependent: Dependent) -> DependentDetail:
    return DependentDetail(
        id=dependent.id,
        name=dependent.name,
        birth_date=dependent.birth_date,
        kinship=dependent.kinship,
        cpf=dependent.cpf,
        photo_url=media.get_signed_url(dependent.photo_path) if dependent.photo_path else None,
    )
