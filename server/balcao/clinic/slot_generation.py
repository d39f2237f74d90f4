"""Expands a weekly pattern into slots."""

from bisect import bisect_right
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, timedelta

import holidays
from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.clinic.errors import ProcedureMismatchError
from balcao.clinic.models import Procedure, Professional, Slot
from balcao.clinic.schedule_schemas import PlannedDay, SlotPattern, SlotPlan
from balcao.core.clock import combine_in_union_zone, get_now
from balcao.core.database import get_record
from balcao.union.service import get_union_settings

CLOSED_DAY_NAME = "Dia sem atendimento"


@dataclass(frozen=True)
class TimeRange:
    starts_at: datetime
    ends_at: datetime


@dataclass(frozen=True)
class ExpandedPattern:
    plan: SlotPlan
    new_ranges: list[TimeRange]


def iterate_day_ranges(pattern: SlotPattern, day: date) -> Iterator[TimeRange]:
    """Yield the pattern's slots on `day` that have not ended."""
    length = timedelta(minutes=pattern.slot_minutes)
    for period in pattern.periods:
        starts_at = combine_in_union_zone(day, period.start_time)
        period_end = combine_in_union_zone(day, period.end_time)
        while day.weekday() in period.weekdays and starts_at + length <= period_end:
            if starts_at + length > get_now():
                yield TimeRange(starts_at, starts_at + length)
            starts_at += length


def reserve_range(occupied: list[TimeRange], candidate: TimeRange) -> bool:
    """Insert `candidate` into the sorted, disjoint `occupied` list, unless it overlaps."""
    index = bisect_right(occupied, candidate.starts_at, key=lambda item: item.ends_at)
    if index < len(occupied) and occupied[index].starts_at < candidate.ends_at:
        return False
    occupied.insert(index, candidate)
    return True


def expand_pattern(
    pattern: SlotPattern, occupied: list[TimeRange], state: str | None
) -> ExpandedPattern:
    public_holidays = holidays.country_holidays("BR", subdiv=state, language="pt_BR")
    days: list[PlannedDay] = []
    new_ranges: list[TimeRange] = []
    for day_index in range((pattern.last_day - pattern.first_day).days + 1):
        day = pattern.first_day + timedelta(days=day_index)
        candidates = list(iterate_day_ranges(pattern, day))
        if not candidates:
            continue
        holiday_name = CLOSED_DAY_NAME if day in pattern.closed_days else public_holidays.get(day)
        open_ranges = [] if holiday_name else candidates
        free_ranges = [item for item in open_ranges if reserve_range(occupied, item)]
        new_ranges += free_ranges
        days.append(
            PlannedDay(
                day=day,
                new_slot_count=len(free_ranges),
                existing_slot_count=len(open_ranges) - len(free_ranges),
                holiday_name=holiday_name,
            )
        )
    return ExpandedPattern(SlotPlan(new_slot_count=len(new_ranges), days=days), new_ranges)


async def check_procedures(
    session: AsyncSession, pattern: SlotPattern, professional: Professional
) -> None:
    suitable_ids = await session.scalars(
        select(Procedure.id).where(
            Procedure.active,
            Procedure.specialty == professional.specialty,
            Procedure.duration_min <= pattern.slot_minutes,
        )
    )
    if not pattern.procedure_ids <= set(suitable_ids):
        raise ProcedureMismatchError


async def plan_slots(session: AsyncSession, pattern: SlotPattern) -> ExpandedPattern:
    # The lock makes concurrent generations for one professional see each other's slots.
    professional = await get_record(session, Professional, pattern.professional_id, for_update=True)
    await check_procedures(session, pattern, professional)
    rows = await session.execute(
        select(Slot.starts_at, Slot.ends_at)
        .where(Slot.professional_id == professional.id, Slot.ends_at > get_now() - timedelta(1))
        .order_by(Slot.starts_at)
    )
    occupied = [TimeRange(starts_at, ends_at) for starts_at, ends_at in rows]
    return expand_pattern(pattern, occupied, (await get_union_settings(session)).state)


async def create_slots(session: AsyncSession, pattern: SlotPattern) -> SlotPlan:
    expanded = await plan_slots(session, pattern)
    rows = [
        {
            "professional_id": pattern.professional_id,
            "procedure_ids": list(pattern.procedure_ids),
            "capacity": pattern.capacity,
            "starts_at": time_range.starts_at,
            "ends_at": time_range.ends_at,
        }
        for time_range in expanded.new_ranges
    ]
    if rows:
        await session.execute(insert(Slot), rows)
    return expanded.plan
