from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments.errors import AppointmentClosedError, AttendanceTooEarlyError
from balcao.appointments.models import Appointment, AppointmentStatus
from balcao.clinic.models import Slot
from balcao.core.clock import convert_to_union_zone, get_union_today
from balcao.live.events import LiveTopic, publish_event


async def set_attendance(
    session: AsyncSession, appointment: Appointment, status: AppointmentStatus
) -> None:
    """Mark a locked `appointment` attended or missed. A wrong mark can be replaced."""
    if appointment.status is AppointmentStatus.CANCELLED:
        raise AppointmentClosedError
    slot = await session.get_one(Slot, appointment.slot_id)
    if convert_to_union_zone(slot.starts_at).date() > get_union_today():
        raise AttendanceTooEarlyError
    appointment.status = status
    await publish_event(session, LiveTopic.APPOINTMENTS, appointment.member_id)
