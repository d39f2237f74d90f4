from uuid import UUID

from sqlalchemy import and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments.cancellation import cancel_for_clinic, lock_slots
from balcao.appointments.listing import find_staff_appointments
from balcao.appointments.models import Appointment
from balcao.clinic.availability import BLOCK_COVERS_SLOT
from balcao.clinic.models import Professional, ScheduleBlock, Slot
from balcao.clinic.schedule_schemas import ScheduleBlockDetail, ScheduleBlockInput
from balcao.core.clock import get_now
from balcao.core.database import add_record, get_record
from balcao.core.errors import NotFoundError

SELECT_BLOCKS = select(
    *ScheduleBlock.__table__.columns, Professional.name.label("professional_name")
).join_from(ScheduleBlock, Professional)


async def create_block(session: AsyncSession, block_input: ScheduleBlockInput) -> ScheduleBlock:
    """Block the range, and cancel its appointments that have not ended."""
    await get_record(session, Professional, block_input.professional_id, for_update=True)
    block = ScheduleBlock(**dict(block_input))
    await add_record(session, block)
    covered_slot_ids = select(Slot.id).join(
        ScheduleBlock, and_(BLOCK_COVERS_SLOT, ScheduleBlock.id == block.id)
    )
    # Locking the empty slots too makes a concurrent booking either finish first or see the block.
    slot_ids = await lock_slots(session, covered_slot_ids.where(Slot.ends_at > get_now()))
    cancelled_ids = await cancel_for_clinic(
        session, Appointment.slot_id.in_(slot_ids), block.reason
    )
    await session.execute(
        update(Appointment)
        .where(Appointment.id.in_(cancelled_ids))
        .values(schedule_block_id=block.id)
    )
    return block


async def build_block_detail(session: AsyncSession, block_id: UUID) -> ScheduleBlockDetail:
    row = (await session.execute(SELECT_BLOCKS.where(ScheduleBlock.id == block_id))).one_or_none()
    if row is None:
        raise NotFoundError
    appointments = await find_staff_appointments(session, Appointment.schedule_block_id == block_id)
    return ScheduleBlockDetail(**row._asdict(), cancelled_appointments=appointments)
