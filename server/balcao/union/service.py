from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import union_zone
from balcao.core.runtime import Runtime
from balcao.union.models import UnionSettings

SELECT_TIME_ZONE = select(UnionSettings.time_zone)


async def get_union_settings(session: AsyncSession) -> UnionSettings:
    return await session.get_one(UnionSettings, 1)


async def apply_union_zone(runtime: Runtime) -> None:
    """Set the time zone that `balcao.core.clock` uses in the current request or job."""
    zone: ZoneInfo | None = runtime.settings_cache.get("union_zone")
    if zone is None:
        [row] = await runtime.database.read_rows(SELECT_TIME_ZONE, {})
        runtime.settings_cache["union_zone"] = zone = ZoneInfo(row["time_zone"])
    union_zone.set(zone)
