from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from balcao.appointments import errors, listing
from balcao.appointments.attendance import set_attendance
from balcao.appointments.booking import book_appointment
from balcao.appointments.cancellation import cancel_for_clinic, check_cancellable_status
from balcao.appointments.models import Appointment, AppointmentStatus
from balcao.appointments.schemas import (
    AttendanceInput,
    ClinicCancellation,
    StaffAppointment,
    StaffBookingInput,
)
from balcao.audit.service import record_audit
from balcao.clinic.agenda import match_slots_on
from balcao.clinic.models import Slot
from balcao.core.clock import combine_in_union_zone, get_now, get_union_today
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.schemas import CalendarDate
from balcao.idempotency.dependencies import Idempotency
from balcao.members.models import Member
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

# The reception can enter a walk-in after the slot has started.
WALK_IN_ALLOWANCE = timedelta(days=1)

router = APIRouter(
    prefix="/appointments",
    tags=["Clinic"],
    dependencies=[require_roles(StaffRole.CLINIC)],
    responses=declare_errors(NotFoundError),
)


@router.get("")
async def list_staff_appointments(
    session: TransactionSession,
    pagination: Pagination,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    day: CalendarDate | None = None,
    status: AppointmentStatus | None = None,
) -> Page[StaffAppointment]:
    """List a member's appointments latest first; else those of `day`, or from today on."""
    statement = listing.SELECT_STAFF_APPOINTMENTS
    if member_id:
        statement = statement.where(Appointment.member_id == member_id)
        statement = statement.order_by(*listing.LATEST_FIRST)
    else:
        statement = statement.where(
            Slot.starts_at >= combine_in_union_zone(day or get_union_today())
        )
        statement = statement.order_by(Slot.starts_at, Appointment.id)
    if day:
        statement = statement.where(match_slots_on(day))
    if status:
        statement = statement.where(Appointment.status == status)
    return await fetch_page(session, statement, pagination, StaffAppointment)


@router.post("", status_code=201, responses=declare_errors(*errors.BOOKING_ERRORS))
async def create_staff_appointment(
    booking: StaffBookingInput,
    staff: CurrentStaff,
    session: TransactionSession,
    idempotency: Idempotency,
) -> StaffAppointment:
    member = await get_record(session, Member, booking.member_id, for_update=True)

    async def create() -> Appointment:
        record_audit(session, staff, "Marcou uma consulta", member_id=member.id)
        return await book_appointment(session, member, booking, get_now() - WALK_IN_ALLOWANCE)

    appointment = await idempotency.create_once(Appointment, staff.id, create)
    return await listing.get_staff_appointment(session, appointment.id)


@router.post(
    "/{appointment_id}/cancellation",
    status_code=204,
    responses=declare_errors(errors.AppointmentClosedError),
)
async def cancel_staff_appointment(
    appointment_id: UUID, body: ClinicCancellation, staff: CurrentStaff, session: TransactionSession
) -> None:
    appointment = await listing.get_staff_appointment(session, appointment_id)
    check_cancellable_status(appointment)
    await cancel_for_clinic(session, Appointment.id == appointment_id, body.reason)
    record_audit(session, staff, "Cancelou uma consulta", member_id=appointment.member_id)


@router.put(
    "/{appointment_id}/attendance",
    status_code=204,
    responses=declare_errors(errors.AppointmentClosedError, errors.AttendanceTooEarlyError),
)
async def record_attendance(
    appointment_id: UUID, body: AttendanceInput, staff: CurrentStaff, session: TransactionSession
) -> None:
    appointment = await get_record(session, Appointment, appointment_id, for_update=True)
    await set_attendance(session, appointment, body.status)
    record_audit(session, staff, "Registrou presença ou falta", member_id=appointment.member_id)
