import asyncio
from datetime import timedelta

import pytest

from balcao.appointments.cancellation import cancel_dependent_appointments
from balcao.appointments.privacy import erase_member_data
from dev.clinic_factories import create_appointment, create_slot
from dev.factories import create_dependent, create_member
from tests.support.clinic import add_hours, get_booked_count, list_free_slot_ids


async def list_statuses(client, query=""):
    return [item["status"] for item in (await client.get(f"/appointments{query}")).json()["items"]]


async def test_cancelling_frees_the_slot(session, member, member_client, practice, slot):
    appointment = await create_appointment(session, member, slot)

    await member_client.delete(f"/appointments/{appointment.id}")

    assert await list_free_slot_ids(member_client, practice) == [str(slot.id)]


async def test_cancelled_appointment_is_listed_as_past(session, member, member_client, slot):
    appointment = await create_appointment(session, member, slot)

    await member_client.delete(f"/appointments/{appointment.id}")

    assert await list_statuses(member_client, "?period=past") == ["cancelled"]


@pytest.mark.parametrize(("seconds_late", "expected_status"), [(0, 204), (1, 422)])
async def test_cancellation_is_allowed_until_24_hours_before(
    frozen_clock, session, member, member_client, practice, seconds_late, expected_status
):
    slot = await create_slot(session, practice, add_hours(24) - timedelta(seconds=seconds_late))
    appointment = await create_appointment(session, member, slot)

    response = await member_client.delete(f"/appointments/{appointment.id}")

    assert response.status_code == expected_status


async def test_cancelling_twice_frees_one_seat(session, member, member_client, practice):
    slot = await create_slot(session, practice, add_hours(48), capacity=2, booked=1)
    path = f"/appointments/{(await create_appointment(session, member, slot)).id}"

    await asyncio.gather(member_client.delete(path), member_client.delete(path))

    assert await get_booked_count(session, slot) == 1


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_another_members_appointment_answers_404(session, member_client, slot, method):
    appointment = await create_appointment(session, await create_member(session), slot)

    response = await member_client.request(method, f"/appointments/{appointment.id}")

    assert response.status_code == 404


async def test_deleted_dependent_keeps_only_past_appointments(
    session, member, member_client, practice
):
    dependent = await create_dependent(session, member)
    for hours in (-48, 3):
        slot = await create_slot(session, practice, add_hours(hours))
        await create_appointment(session, member, slot, patient_dependent_id=dependent.id)

    await cancel_dependent_appointments(session, dependent.id)
    await session.commit()

    assert await list_statuses(member_client) == ["cancelled", "scheduled"]


async def test_erasure_frees_the_members_seats(session, member, slot):
    await create_appointment(session, member, slot)

    await erase_member_data(session, member.id)

    assert await get_booked_count(session, slot) == 0
