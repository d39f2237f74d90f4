from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Record


class Specialty(StrEnum):
    MEDICAL = "medical"
    DENTAL = "dental"


class Professional(Record):
    __tablename__ = "professionals"

    name: Mapped[str]
    specialty: Mapped[Specialty]
    practice_area: Mapped[str | None]
    photo_path: Mapped[str | None]
    active: Mapped[bool] = mapped_column(default=True)


class Procedure(Record):
    __tablename__ = "procedures"
    __table_args__ = (CheckConstraint("duration_min > 0", name="duration"),)

    name: Mapped[str]
    specialty: Mapped[Specialty]
    duration_min: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)


class Slot(Record):
    __tablename__ = "slots"
    __table_args__ = (
        CheckConstraint("booked BETWEEN 0 AND capacity", name="booked"),
        CheckConstraint("starts_at < ends_at", name="time_range"),
        ExcludeConstraint(
            ("professional_id", "="),
            (text("tstzrange(starts_at, ends_at)"), "&&"),
            name="slots_overlap_exclusion",
        ),
        Index(None, "professional_id", "starts_at"),
    )

    professional_id: Mapped[UUID] = mapped_column(ForeignKey("professionals.id"))
    procedure_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    starts_at: Mapped[datetime] = mapped_column(index=True)
    ends_at: Mapped[datetime]
    capacity: Mapped[int] = mapped_column(default=1)
    booked: Mapped[int] = mapped_column(default=0)


class ScheduleBlock(Record):
    """A time range without bookings. It also covers slots that are generated later."""

    __tablename__ = "schedule_blocks"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="time_range"),
        Index(None, "professional_id", "ends_at"),
    )

    professional_id: Mapped[UUID] = mapped_column(ForeignKey("professionals.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    reason: Mapped[str]
