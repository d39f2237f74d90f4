from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.appointments.models import Appointment
from balcao.clinic.models import Procedure, Professional, Slot, Specialty
from balcao.members.models import Member
from dev.factories import save_record


@dataclass(frozen=True)
class Practice:
    """A professional and one procedure that their slots offer."""

    professional: Professional
    procedure: Procedure


async def create_practice(
    session: AsyncSession,
    specialty: Specialty = Specialty.DENTAL,
    professional_name: str = "Dra. Vera Lins",
    procedure_name: str = "Profilaxia",
) -> Practice:
    return Practice(
        await save_record(session, Professional(name=professional_name, specialty=specialty)),
        await save_record(
            session, Procedure(name=procedure_name, specialty=specialty, duration_min=30)
        ),
    )


async def create_slot(
    session: AsyncSession, practice: Practice, starts_at: datetime, **overrides: Any
) -> Slot:
    defaults = {
        "professional_id": practice.professional.id,
        "procedure_ids": [practice.procedure.id],
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(minutes=30),
    }
    return await save_record(session, Slot(**defaults | overrides))


async def create_appointment(
    session: AsyncSession, member: Member, slot: Slot, **overrides: Any
) -> Appointment:
    """Take a seat without the booking rules, so that the slot can be near or past."""
    slot.booked += 1
    appointment = Appointment(
        member_id=member.id, slot_id=slot.id, procedure_id=slot.procedure_ids[0], **overrides
    )
    return await save_record(session, appointment)
