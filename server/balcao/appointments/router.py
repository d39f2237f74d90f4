from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from balcao.appointments import errors, listing
from balcao.appointments.booking import book_appointment
from balcao.appointments.cancellation import cancel_for_member
from balcao.appointments.models import Appointment
from balcao.appointments.schemas import (
    AppointmentDetail,
    AppointmentList,
    AppointmentPeriod,
    BookingInput,
)
from balcao.auth.dependencies import CurrentClaims, CurrentMember
from balcao.clinic.availability import BOOKING_NOTICE
from balcao.core.clock import get_now
from balcao.core.dependencies import CurrentRuntime, ReadSession, TransactionSession
from balcao.core.errors import NotFoundError, UnauthenticatedError, declare_errors
from balcao.dependents.errors import DependentNotFoundError
from balcao.idempotency.dependencies import Idempotency

router = APIRouter(
    prefix="/appointments", tags=["Appointments"], responses=declare_errors(UnauthenticatedError)
)


@router.get("")
async def list_appointments(
    claims: CurrentClaims,
    runtime: CurrentRuntime,
    period: AppointmentPeriod | None = None,
    cursor: Annotated[str, Query(pattern=r"^[0-9]{1,6}$")] = "0",
) -> AppointmentList:
    return await listing.find_member_appointments(
        runtime.database, claims.member_id, period, int(cursor)
    )


@router.post(
    "", status_code=201, responses=declare_errors(*errors.BOOKING_ERRORS, DependentNotFoundError)
)
async def create_appointment(
    booking: BookingInput,
    member: CurrentMember,
    session: TransactionSession,
    idempotency: Idempotency,
) -> AppointmentDetail:
    earliest_start = get_now() + BOOKING_NOTICE
    appointment = await idempotency.create_once(
        Appointment, member.id, lambda: book_appointment(session, member, booking, earliest_start)
    )
    return await listing.get_member_appointment(session, member.id, appointment.id)


@router.get("/{appointment_id}", responses=declare_errors(NotFoundError))
async def get_appointment(
    appointment_id: UUID, claims: CurrentClaims, session: ReadSession
) -> AppointmentDetail:
    return await listing.get_member_appointment(session, claims.member_id, appointment_id)


@router.delete(
    "/{appointment_id}",
    status_code=204,
    responses=declare_errors(
        NotFoundError, errors.CancellationTooLateError, errors.AppointmentClosedError
    ),
)
async def cancel_appointment(
    appointment_id: UUID, member: CurrentMember, session: TransactionSession
) -> None:
    await cancel_for_member(
        session, await listing.get_member_appointment(session, member.id, appointment_id)
    )
