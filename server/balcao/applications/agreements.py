from sqlalchemy import Integer, cast, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.applications.models import Agreement
from balcao.core.clock import get_now


async def get_current_agreement(session: AsyncSession) -> Agreement:
    statement = select(Agreement).order_by(cast(Agreement.version, Integer).desc()).limit(1)
    return (await session.scalars(statement)).one()


async def publish_agreement(session: AsyncSession, text: str) -> Agreement:
    """Add a version, unless `text` equals the current one."""
    current = await get_current_agreement(session)
    if text == current.text:
        return current
    agreement = Agreement(version=str(int(current.version) + 1), text=text, published_at=get_now())
    session.add(agreement)
    return agreement
