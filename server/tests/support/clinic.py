from datetime import timedelta

from sqlalchemy import select

from balcao.clinic.models import Slot
from balcao.core.clock import get_now


def add_hours(hours):
    """Return the instant `hours` from now."""
    return get_now() + timedelta(hours=hours)


def build_booking(slot, **overrides):
    return {"slotId": str(slot.id), "procedureId": str(slot.procedure_ids[0]), **overrides}


async def book(client, slot, **overrides):
    return await client.post("/appointments", json=build_booking(slot, **overrides))


async def list_free_slot_ids(client, practice):
    query = {"professionalId": practice.professional.id, "procedureId": practice.procedure.id}
    return [slot["id"] for slot in (await client.get("/slots", params=query)).json()["items"]]


async def get_booked_count(session, slot):
    return await session.scalar(select(Slot.booked).where(Slot.id == slot.id))
