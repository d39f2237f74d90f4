from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.content_files.models import FilePurpose
from balcao.content_files.service import resolve_file
from balcao.core.database import add_record
from balcao.leaders.models import Leader
from balcao.leaders.schemas import LeaderInput


def select_leaders() -> Select[Leader]:
    return select(Leader).order_by(Leader.position, Leader.created_at)


async def save_leader(session: AsyncSession, leader: Leader, values: LeaderInput) -> Leader:
    leader.assign_values(values.model_dump(exclude={"photo"}))
    leader.photo = await resolve_file(session, values.photo, FilePurpose.PORTRAIT)
    return await add_record(session, leader)
