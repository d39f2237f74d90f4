from datetime import timedelta
from uuid import UUID

from fastapi import APIRouter

from balcao.clinic.models import Specialty
from balcao.clinic.schemas import FreeSlot
from balcao.core.clock import convert_to_union_zone, get_now
from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.schemas import ApiModel, ItemList
from balcao.members.models import Member
from dev import clinic_factories

router = APIRouter()


class PracticeOptions(ApiModel):
    professional_name: str
    specialty: Specialty = Specialty.DENTAL
    slot_hours_ahead: list[int]
    booked_by_member_id: UUID | None = None


@router.post("/practices")
async def create_test_practice(
    options: PracticeOptions, session: TransactionSession
) -> ItemList[FreeSlot]:
    """Create a professional with slots on the hour, all booked if a member is given."""
    practice = await clinic_factories.create_practice(
        session, options.specialty, options.professional_name
    )
    current_hour = get_now().replace(minute=0, second=0, microsecond=0)
    slots = [
        await clinic_factories.create_slot(session, practice, current_hour + timedelta(hours=hours))
        for hours in options.slot_hours_ahead
    ]
    if options.booked_by_member_id:
        member = await get_record(session, Member, options.booked_by_member_id)
        for slot in slots:
            await clinic_factories.create_appointment(session, member, slot)
    return ItemList(
        items=[
            FreeSlot(id=str(slot.id), starts_at=convert_to_union_zone(slot.starts_at).isoformat())
            for slot in slots
        ]
    )
