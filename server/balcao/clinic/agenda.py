from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments.listing import find_staff_appointments
from balcao.clinic.availability import BLOCK_COVERS_SLOT
from balcao.clinic.errors import SlotInUseError
from balcao.clinic.models import ScheduleBlock, Slot
from balcao.clinic.schedule_schemas import AgendaSlot
from balcao.core.clock import combine_in_union_zone
from balcao.core.database import get_record, translate_constraint_errors

BLOCK_REASON = select(ScheduleBlock.reason).where(BLOCK_COVERS_SLOT).limit(1).scalar_subquery()


def match_slots_on(day: date) -> ColumnElement[bool]:
    return (Slot.starts_at >= combine_in_union_zone(day)) & (
        Slot.starts_at < combine_in_union_zone(day + timedelta(days=1))
    )


async def build_agenda(
    session: AsyncSession, day: date, professional_id: UUID | None
) -> list[AgendaSlot]:
    condition = match_slots_on(day)
    if professional_id:
        condition &= Slot.professional_id == professional_id
    appointments = await find_staff_appointments(session, condition)
    rows = await session.execute(
        select(*Slot.__table__.columns, BLOCK_REASON.label("block_reason"))
        .where(condition)
        .order_by(Slot.starts_at)
    )
    return [
        AgendaSlot(
            **row._asdict(),
            appointments=[item for item in appointments if item.slot_id == row.id],
        )
        for row in rows
    ]


async def delete_unused_slot(session: AsyncSession, slot_id: UUID) -> None:
    await session.delete(await get_record(session, Slot, slot_id))
    with translate_constraint_errors({"appointments_slot_id_fkey": SlotInUseError}):
        await session.flush()
