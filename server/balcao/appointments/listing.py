from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments.models import Appointment, AppointmentStatus
from balcao.appointments.schemas import (
    AppointmentDetail,
    AppointmentList,
    AppointmentPeriod,
    StaffAppointment,
)
from balcao.clinic.models import Procedure, Professional, Slot
from balcao.core.clock import get_now
from balcao.core.database import Database
from balcao.core.errors import NotFoundError
from balcao.dependents.models import Dependent
from balcao.members.models import Member

PAGE_SIZE = 30

SELECT_APPOINTMENTS = (
    select(
        Appointment.id,
        Appointment.status,
        Appointment.slot_id,
        Slot.starts_at,
        Slot.ends_at,
        Professional.specialty,
        Professional.name.label("professional_name"),
        Professional.photo_path.label("professional_photo_path"),
        Procedure.name.label("procedure_name"),
        Appointment.patient_dependent_id,
        func.coalesce(Dependent.name, Member.name).label("patient_name"),
        Appointment.cancellation_reason,
    )
    .join_from(Appointment, Slot)
    .join_from(Slot, Professional)
    .join_from(Appointment, Procedure)
    .join_from(Appointment, Member)
    .outerjoin_from(Appointment, Dependent)
)
SELECT_STAFF_APPOINTMENTS = SELECT_APPOINTMENTS.add_columns(
    Appointment.member_id,
    Member.name.label("member_name"),
    Member.phone.label("member_phone"),
    Member.registration_number,
)

IS_UPCOMING = (Appointment.status == AppointmentStatus.SCHEDULED) & (
    Slot.ends_at > bindparam("now")
)
SELECT_MEMBER_PAGE = (
    SELECT_APPOINTMENTS.where(Appointment.member_id == bindparam("member_id"))
    .offset(bindparam("offset"))
    .limit(PAGE_SIZE + 1)
)
LATEST_FIRST = (Slot.starts_at.desc(), Appointment.id)
STATEMENTS_BY_PERIOD = {
    None: SELECT_MEMBER_PAGE.order_by(*LATEST_FIRST),
    AppointmentPeriod.UPCOMING: SELECT_MEMBER_PAGE.where(IS_UPCOMING).order_by(Slot.starts_at),
    AppointmentPeriod.PAST: SELECT_MEMBER_PAGE.where(~IS_UPCOMING).order_by(*LATEST_FIRST),
}


async def find_member_appointments(
    database: Database, member_id: UUID, period: AppointmentPeriod | None, offset: int
) -> AppointmentList:
    parameters = {"member_id": member_id, "now": get_now(), "offset": offset}
    rows = await database.read_rows(STATEMENTS_BY_PERIOD[period], parameters)
    next_cursor = str(offset + PAGE_SIZE) if len(rows) > PAGE_SIZE else None
    return AppointmentList.model_validate({"items": rows[:PAGE_SIZE], "next_cursor": next_cursor})


async def get_member_appointment(
    session: AsyncSession, member_id: UUID, appointment_id: UUID
) -> AppointmentDetail:
    result = await session.execute(
        SELECT_APPOINTMENTS.where(
            Appointment.id == appointment_id, Appointment.member_id == member_id
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError
    return AppointmentDetail.model_validate(row)


async def find_staff_appointments(
    session: AsyncSession, condition: ColumnElement[bool]
) -> list[StaffAppointment]:
    rows = await session.execute(
        SELECT_STAFF_APPOINTMENTS.where(condition).order_by(Slot.starts_at, Appointment.created_at)
    )
    return [StaffAppointment.model_validate(row) for row in rows]


async def get_staff_appointment(session: AsyncSession, appointment_id: UUID) -> StaffAppointment:
    appointments = await find_staff_appointments(session, Appointment.id == appointment_id)
    if not appointments:
        raise NotFoundError
    return appointments[0]
