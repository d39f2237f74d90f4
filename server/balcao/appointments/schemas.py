from datetime import datetime, timedelta
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from balcao.appointments.models import AppointmentStatus
from balcao.clinic.models import Specialty
from balcao.core.schemas import ApiModel, ItemList, ShortText, UnionDateTime
from balcao.media.store import get_public_url

CANCELLATION_NOTICE = timedelta(hours=24)


class AppointmentPeriod(StrEnum):
    UPCOMING = "upcoming"
    """Scheduled and not ended, earliest first."""
    PAST = "past"
    """All the others, latest first."""


class BookingInput(ApiModel):
    slot_id: UUID
    procedure_id: UUID
    patient_dependent_id: UUID | None = None


class StaffBookingInput(BookingInput):
    member_id: UUID


class ClinicCancellation(ApiModel):
    reason: ShortText = Field(description="Shown to the member.")


class AttendanceInput(ApiModel):
    status: Literal[AppointmentStatus.ATTENDED, AppointmentStatus.MISSED]


class AppointmentDetail(ApiModel):
    id: UUID
    status: AppointmentStatus
    slot_id: UUID
    starts_at: UnionDateTime
    ends_at: UnionDateTime
    specialty: Specialty
    professional_name: str
    professional_photo_path: str | None = Field(exclude=True)
    procedure_name: str
    patient_dependent_id: UUID | None
    patient_name: str
    cancellation_reason: str | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def cancellable_until(self) -> datetime:
        return self.starts_at - CANCELLATION_NOTICE

    @computed_field  # type: ignore[prop-decorator]
    @property
    def professional_photo_url(self) -> str | None:
        path = self.professional_photo_path
        return get_public_url(path) if path else None


class AppointmentList(ItemList[AppointmentDetail]):
    next_cursor: str | None


class StaffAppointment(AppointmentDetail):
    member_id: UUID
    member_name: str
    member_phone: str | None
    registration_number: str
