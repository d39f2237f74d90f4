from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments.errors import AppointmentClosedError, CancellationTooLateError
from balcao.appointments.models import Appointment, AppointmentStatus
from balcao.appointments.schemas import AppointmentDetail
from balcao.clinic.models import Slot
from balcao.core.clock import get_now
from balcao.live.events import LiveTopic, publish_event
from balcao.notifications.models import NotificationKind
from balcao.notifications.service import notify_members


async def lock_slots(session: AsyncSession, slot_ids: Select[UUID]) -> Sequence[UUID]:
    locked_ids = await session.scalars(
        select(Slot.id)
        .where(Slot.id.in_(slot_ids.correlate(None)))
        .order_by(Slot.id)
        .with_for_update(key_share=True)
    )
    return locked_ids.all()


async def release_seats(session: AsyncSession, appointments: Sequence[Appointment]) -> None:
    for slot_id, seat_count in Counter(item.slot_id for item in appointments).items():
        await session.execute(
            update(Slot).where(Slot.id == slot_id).values(booked=Slot.booked - seat_count)
        )


async def cancel_appointments(
    session: AsyncSession, condition: ColumnElement[bool], reason: str | None = None
) -> Sequence[Appointment]:
    """Cancel the scheduled appointments that match `condition`, and free their seats."""
    condition &= Appointment.status == AppointmentStatus.SCHEDULED
    await lock_slots(session, select(Appointment.slot_id).where(condition))
    result = await session.scalars(
        update(Appointment)
        .where(condition)
        .values(
            status=AppointmentStatus.CANCELLED, cancelled_at=get_now(), cancellation_reason=reason
        )
        .returning(Appointment)
    )
    cancelled = result.all()
    await release_seats(session, cancelled)
    await publish_event(session, LiveTopic.APPOINTMENTS, *{item.member_id for item in cancelled})
    return cancelled


async def cancel_for_clinic(
    session: AsyncSession, condition: ColumnElement[bool], reason: str
) -> list[UUID]:
    """Cancel and notify the members. Return the ids of the cancelled appointments."""
    cancelled = await cancel_appointments(session, condition, reason)
    recipients = [(item.member_id, item.id) for item in cancelled]
    await notify_members(session, NotificationKind.APPOINTMENT_CANCELLED, recipients)
    return [item.id for item in cancelled]


def check_cancellable_status(appointment: AppointmentDetail) -> None:
    if appointment.status in (AppointmentStatus.ATTENDED, AppointmentStatus.MISSED):
        raise AppointmentClosedError


async def cancel_for_member(session: AsyncSession, appointment: AppointmentDetail) -> None:
    check_cancellable_status(appointment)
    is_scheduled = appointment.status is AppointmentStatus.SCHEDULED
    if is_scheduled and get_now() > appointment.cancellable_until:
        raise CancellationTooLateError
    await cancel_appointments(session, Appointment.id == appointment.id)


async def cancel_dependent_appointments(session: AsyncSession, dependent_id: UUID) -> None:
    """Cancel the future appointments of a dependent who is being deleted."""
    is_future = Appointment.slot_id.in_(select(Slot.id).where(Slot.starts_at > get_now()))
    await cancel_appointments(
        session, is_future & (Appointment.patient_dependent_id == dependent_id)
    )
