"""The current time, and the union's view of it.

Every request and job sets `union_zone` before it runs; see `balcao.union.service.apply_union_zone`.
"""

from contextvars import ContextVar
from datetime import UTC, date, datetime, time
from functools import lru_cache
from zoneinfo import ZoneInfo

union_zone: ContextVar[ZoneInfo] = ContextVar("union_zone")


def get_now() -> datetime:
    return datetime.now(UTC)


def convert_to_union_zone(instant: datetime) -> datetime:
    return instant.astimezone(union_zone.get())


# For long lists whose times repeat between requests, such as the clinic's slots.
@lru_cache(maxsize=4096)
def format_timestamp(timestamp: float, zone: ZoneInfo) -> str:
    return datetime.fromtimestamp(timestamp, zone).isoformat()


def get_union_today() -> date:
    return convert_to_union_zone(get_now()).date()


def combine_in_union_zone(day: date, time_of_day: time = time.min) -> datetime:
    return datetime.combine(day, time_of_day, union_zone.get())


def get_union_offset_minutes() -> int:
    offset = union_zone.get().utcoffset(convert_to_union_zone(get_now()))
    assert offset is not None
    return int(offset.total_seconds() // 60)
