from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.models import Record


class AppointmentStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"
    ATTENDED = "attended"
    MISSED = "missed"


class Appointment(Record):
    __tablename__ = "appointments"
    __table_args__ = (
        CheckConstraint("(status = 'cancelled') = (cancelled_at IS NOT NULL)", name="cancellation"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    patient_dependent_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("dependents.id"), index=True
    )
    slot_id: Mapped[UUID] = mapped_column(ForeignKey("slots.id"), index=True)
    procedure_id: Mapped[UUID] = mapped_column(ForeignKey("procedures.id"))
    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.SCHEDULED)
    cancelled_at: Mapped[datetime | None]
    cancellation_reason: Mapped[str | None]
    """The clinic's explanation to the member; `None` when the member cancelled."""
    schedule_block_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("schedule_blocks.id", ondelete="SET NULL"), index=True
    )
    """The block that cancelled this appointment."""
