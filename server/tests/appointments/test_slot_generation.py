import asyncio
from datetime import datetime

import pytest
from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from balcao.clinic.models import Slot
from dev.clinic_factories import create_slot


@pytest.fixture
def pattern(practice):
    """Mondays and Wednesdays from 08:00 to 09:45, in a week whose Wednesday is Tiradentes."""
    return {
        "professionalId": str(practice.professional.id),
        "procedureIds": [str(practice.procedure.id)],
        "firstDay": "2094-04-19",
        "lastDay": "2094-04-25",
        "periods": [{"weekdays": [0, 2], "startTime": "08:00", "endTime": "09:45"}],
        "slotMinutes": 30,
    }


async def count_slots(session):
    return await session.scalar(select(func.count()).select_from(Slot))


async def test_slots_fill_the_period_in_the_unions_zone(clinic_client, pattern):
    await clinic_client.post("/staff/slots", json=pattern)

    agenda = (await clinic_client.get("/staff/agenda?day=2094-04-19")).json()

    assert [slot["startsAt"] for slot in agenda["items"]] == [
        "2094-04-19T08:00:00-03:00",
        "2094-04-19T08:30:00-03:00",
        "2094-04-19T09:00:00-03:00",
    ]


async def test_preview_names_the_skipped_holiday(clinic_client, pattern):
    plan = (await clinic_client.post("/staff/slots/preview", json=pattern)).json()

    assert [(day["newSlotCount"], day["holidayName"]) for day in plan["days"]] == [
        (3, None),
        (0, "Tiradentes"),
    ]


async def test_preview_creates_nothing(session, clinic_client, pattern):
    await clinic_client.post("/staff/slots/preview", json=pattern)

    assert await count_slots(session) == 0


async def test_closed_day_is_skipped(clinic_client, pattern):
    body = pattern | {"closedDays": ["2094-04-19"]}

    assert (await clinic_client.post("/staff/slots", json=body)).json()["newSlotCount"] == 0


async def test_slots_that_overlap_an_existing_one_are_skipped(
    session, clinic_client, practice, pattern
):
    await create_slot(session, practice, datetime.fromisoformat("2094-04-19T08:15-03:00"))

    assert (await clinic_client.post("/staff/slots", json=pattern)).json()["newSlotCount"] == 1


async def test_generating_twice_at_once_creates_each_slot_once(session, clinic_client, pattern):
    await asyncio.gather(*(clinic_client.post("/staff/slots", json=pattern) for _ in range(2)))

    assert await count_slots(session) == 3


async def test_procedure_longer_than_the_slots_is_refused(clinic_client, pattern):
    response = await clinic_client.post("/staff/slots", json=pattern | {"slotMinutes": 20})

    assert response.json()["code"] == "procedure_mismatch"


async def test_database_refuses_overlapping_slots(session, practice, slot):
    with pytest.raises(IntegrityError, match="slots_overlap_exclusion"):
        await create_slot(session, practice, slot.starts_at)
