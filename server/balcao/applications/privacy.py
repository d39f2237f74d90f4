from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.applications.models import ApplicationStatus, MembershipApplication
from balcao.applications.schemas import ApplicationDetail
from balcao.core.schemas import ItemList
from balcao.members.models import Member


def match_member_cpf(member_id: UUID) -> ColumnElement[bool]:
    return MembershipApplication.cpf.in_(select(Member.cpf).where(Member.id == member_id))


async def export_member_data(session: AsyncSession, member_id: UUID) -> ItemList[ApplicationDetail]:
    # Anyone can apply with any CPF; only an approved application is known to be the member's.
    applications = await session.scalars(
        select(MembershipApplication).where(
            match_member_cpf(member_id), MembershipApplication.status == ApplicationStatus.APPROVED
        )
    )
    return ItemList[ApplicationDetail].model_validate({"items": applications.all()})


async def erase_member_data(session: AsyncSession, member_id: UUID) -> None:
    await session.execute(delete(MembershipApplication).where(match_member_cpf(member_id)))
