from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments.cancellation import lock_slots, release_seats
from balcao.appointments.listing import LATEST_FIRST, SELECT_APPOINTMENTS
from balcao.appointments.models import Appointment, AppointmentStatus
from balcao.appointments.schemas import AppointmentDetail
from balcao.core.schemas import ItemList


async def export_member_data(session: AsyncSession, member_id: UUID) -> ItemList[AppointmentDetail]:
    rows = await session.execute(
        SELECT_APPOINTMENTS.where(Appointment.member_id == member_id).order_by(*LATEST_FIRST)
    )
    return ItemList[AppointmentDetail](
        items=[AppointmentDetail.model_validate(row) for row in rows]
    )


async def erase_member_data(session: AsyncSession, member_id: UUID) -> None:
    """Delete the family's appointments, which are health data, and free their seats."""
    belongs_to_member = Appointment.member_id == member_id
    await lock_slots(session, select(Appointment.slot_id).where(belongs_to_member))
    result = await session.scalars(
        delete(Appointment).where(belongs_to_member).returning(Appointment)
    )
    await release_seats(
        session, [item for item in result if item.status is not AppointmentStatus.CANCELLED]
    )
