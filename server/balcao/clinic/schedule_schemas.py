from datetime import date, time, timedelta
from typing import Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator
from pydantic_core import PydanticCustomError

from balcao.appointments.schemas import StaffAppointment
from balcao.core.schemas import ApiModel, CalendarDate, ShortText, UnionDateTime

MAX_RANGE = timedelta(days=366)


def check_range(length: timedelta) -> None:
    if length <= timedelta():
        raise PydanticCustomError("end_before_start", "The range must end after it starts.")
    if length > MAX_RANGE:
        raise PydanticCustomError("range_too_long", "The range exceeds 366 days.")


class WeeklyPeriod(ApiModel):
    weekdays: set[int] = Field(min_length=1, max_length=7, description="0 is Monday.")
    start_time: time
    end_time: time

    @model_validator(mode="after")
    def check_values(self) -> Self:
        if not self.weekdays <= set(range(7)):
            raise PydanticCustomError("invalid_weekday", "A weekday is a number from 0 to 6.")
        check_range(
            timedelta(
                hours=self.end_time.hour - self.start_time.hour,
                minutes=self.end_time.minute - self.start_time.minute,
            )
        )
        return self


class SlotPattern(ApiModel):
    professional_id: UUID
    procedure_ids: set[UUID] = Field(min_length=1, max_length=50)
    first_day: CalendarDate
    last_day: CalendarDate
    periods: list[WeeklyPeriod] = Field(min_length=1, max_length=14)
    slot_minutes: int = Field(ge=10, le=480)
    capacity: int = Field(default=1, ge=1, le=50)
    closed_days: set[CalendarDate] = Field(
        default=set(), max_length=366, description="Skipped besides national and state holidays."
    )

    @model_validator(mode="after")
    def check_days(self) -> Self:
        check_range(self.last_day - self.first_day + timedelta(days=1))
        return self


class PlannedDay(ApiModel):
    day: date
    new_slot_count: int
    existing_slot_count: int = Field(description="Skipped because they overlap another slot.")
    holiday_name: str | None


class SlotPlan(ApiModel):
    new_slot_count: int
    days: list[PlannedDay]


class ScheduleBlockInput(ApiModel):
    professional_id: UUID
    starts_at: AwareDatetime
    ends_at: AwareDatetime
    reason: ShortText

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if not 2000 <= self.starts_at.year <= 2100:
            raise PydanticCustomError("date_out_of_range", "startsAt must be from 2000 to 2100.")
        check_range(self.ends_at - self.starts_at)
        return self


class ScheduleBlockSummary(ApiModel):
    id: UUID
    professional_id: UUID
    professional_name: str
    starts_at: UnionDateTime
    ends_at: UnionDateTime
    reason: str


class ScheduleBlockDetail(ScheduleBlockSummary):
    cancelled_appointments: list[StaffAppointment]


class AgendaSlot(ApiModel):
    id: UUID
    professional_id: UUID
    procedure_ids: list[UUID]
    starts_at: UnionDateTime
    ends_at: UnionDateTime
    capacity: int
    booked: int
    block_reason: str | None
    appointments: list[StaffAppointment]
