"""The booking rules. Locks are taken in one order everywhere: member, slot, appointment."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments import errors
from balcao.appointments.models import Appointment, AppointmentStatus
from balcao.appointments.schemas import BookingInput
from balcao.clinic import availability
from balcao.clinic.models import Procedure, Professional, Slot, Specialty
from balcao.core.clock import get_now
from balcao.core.database import add_record
from balcao.dependents.lookup import get_member_dependent
from balcao.live.events import LiveTopic, publish_event
from balcao.members.models import Member, MemberStatus

MAX_FUTURE_APPOINTMENTS = 2


async def lock_free_slot(
    session: AsyncSession, booking: BookingInput, earliest_start: datetime
) -> Slot:
    slot = await session.get(
        Slot, booking.slot_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if slot is None:
        raise errors.SlotUnavailableError
    if slot.starts_at <= earliest_start:
        raise errors.SlotTooSoonError
    if slot.booked >= slot.capacity:
        raise errors.SlotTakenError
    return slot


async def check_slot_suits_procedure(session: AsyncSession, booking: BookingInput) -> Specialty:
    """Raise unless the slot is open for the procedure. Return the slot's specialty."""
    result = await session.execute(
        select(
            Professional.specialty,
            (Professional.active & ~availability.SLOT_IS_BLOCKED).label("is_open"),
            availability.SLOT_OFFERS_PROCEDURE.label("offers_procedure"),
            availability.SLOT_FITS_PROCEDURE.label("fits_procedure"),
        )
        .join_from(Slot, Professional)
        .outerjoin(Procedure, Procedure.id == booking.procedure_id)
        .where(Slot.id == booking.slot_id)
    )
    specialty, is_open, offers_procedure, fits_procedure = result.one()
    if not is_open:
        raise errors.SlotUnavailableError
    if not offers_procedure:
        raise errors.ProcedureNotOfferedError
    if not fits_procedure:
        raise errors.SlotTooShortError
    return specialty


async def check_patient_schedule(
    session: AsyncSession, member: Member, booking: BookingInput, slot: Slot, specialty: Specialty
) -> None:
    overlaps = (Slot.starts_at < slot.ends_at) & (Slot.ends_at > slot.starts_at)
    counts_toward_limit = (Professional.specialty == specialty) & (Slot.starts_at > get_now())
    result = await session.execute(
        select(func.count().filter(overlaps), func.count().filter(counts_toward_limit))
        .join_from(Appointment, Slot)
        .join(Professional)
        .where(
            Appointment.member_id == member.id,
            Appointment.patient_dependent_id.is_not_distinct_from(booking.patient_dependent_id),
            Appointment.status == AppointmentStatus.SCHEDULED,
        )
    )
    overlap_count, future_count = result.one()
    if overlap_count:
        raise errors.AppointmentOverlapError
    if future_count >= MAX_FUTURE_APPOINTMENTS and slot.starts_at > get_now():
        raise errors.AppointmentLimitError


async def book_appointment(
    session: AsyncSession, member: Member, booking: BookingInput, earliest_start: datetime
) -> Appointment:
    """Book a slot that starts after `earliest_start`. The caller holds the lock on `member`."""
    if member.status is not MemberStatus.ACTIVE:
        raise errors.MemberNotActiveError
    if booking.patient_dependent_id:
        await get_member_dependent(session, member.id, booking.patient_dependent_id)
    slot = await lock_free_slot(session, booking, earliest_start)
    specialty = await check_slot_suits_procedure(session, booking)
    await check_patient_schedule(session, member, booking, slot, specialty)
    slot.booked += 1
    await publish_event(session, LiveTopic.APPOINTMENTS, member.id)
    return await add_record(
        session,
        Appointment(
            member_id=member.id,
            patient_dependent_id=booking.patient_dependent_id,
            slot_id=slot.id,
            procedure_id=booking.procedure_id,
        ),
    )
