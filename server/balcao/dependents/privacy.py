from datetime import date
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.schemas import ApiModel, ItemList, UnionDateTime
from balcao.dependents.models import Dependent, Kinship
from balcao.media.cleanup import delete_file_after_commit


class ExportedDependent(ApiModel):
    name: str
    birth_date: date
    kinship: Kinship
    cpf: str | None
    created_at: UnionDateTime
    deleted_at: UnionDateTime | None


async def export_member_data(session: AsyncSession, member_id: UUID) -> ItemList[ExportedDependent]:
    dependents = await session.scalars(
        select(Dependent).where(Dependent.member_id == member_id).order_by(Dependent.created_at)
    )
    return ItemList[ExportedDependent].model_validate({"items": dependents.all()})


async def erase_member_data(session: AsyncSession, member_id: UUID) -> None:
    photo_paths = await session.scalars(
        delete(Dependent).where(Dependent.member_id == member_id).returning(Dependent.photo_path)
    )
    for photo_path in photo_paths:
        delete_file_after_commit(session, photo_path)
