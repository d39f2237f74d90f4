from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from balcao.clinic.models import Specialty
from balcao.members.models import MemberStatus
from dev.clinic_factories import create_appointment, create_practice, create_slot
from dev.factories import create_dependent, create_member
from tests.support.clinic import add_hours, book, build_booking, list_free_slot_ids


async def fill_schedule(session, member, practice, hours_ahead, **overrides):
    for hours in hours_ahead:
        slot = await create_slot(session, practice, add_hours(hours))
        await create_appointment(session, member, slot, **overrides)


async def test_booking_for_a_dependent_is_listed_as_upcoming(session, member, member_client, slot):
    dependent = await create_dependent(session, member, name="Lucas Rocha")
    await book(member_client, slot, patientDependentId=str(dependent.id))

    items = (await member_client.get("/appointments?period=upcoming")).json()["items"]

    assert [(item["patientName"], item["status"]) for item in items] == [
        ("Lucas Rocha", "scheduled")
    ]


async def test_times_carry_the_unions_offset(member_client, slot):
    assert (await book(member_client, slot)).json()["startsAt"].endswith("-03:00")


async def test_free_slots_are_listed_in_order_at_the_unions_time(
    session, create_member_client, member, practice
):
    with time_machine.travel(datetime(2027, 1, 20, tzinfo=UTC)):
        later, earlier = [
            await create_slot(session, practice, datetime(2027, 1, 22, hour, tzinfo=UTC))
            for hour in (13, 1)
        ]
        client = await create_member_client(member)
        query = {"professionalId": practice.professional.id, "procedureId": practice.procedure.id}

        response = await client.get("/slots", params=query)

    assert response.json()["items"] == [
        {"id": str(earlier.id), "startsAt": "2027-01-21T22:00:00-03:00"},
        {"id": str(later.id), "startsAt": "2027-01-22T10:00:00-03:00"},
    ]


async def test_full_slot_is_no_longer_listed(member_client, practice, slot):
    await book(member_client, slot)

    assert await list_free_slot_ids(member_client, practice) == []


async def test_last_seat_can_be_booked(session, member_client, practice):
    slot = await create_slot(session, practice, add_hours(48), capacity=2, booked=1)

    assert (await book(member_client, slot)).status_code == 201


async def test_full_slot_answers_slot_taken(session, member_client, practice):
    slot = await create_slot(session, practice, add_hours(48), capacity=2, booked=2)

    response = await book(member_client, slot)

    assert (response.status_code, response.json()["code"]) == (409, "slot_taken")


@pytest.mark.parametrize(("extra_seconds", "expected_code"), [(0, "slot_too_soon"), (1, None)])
async def test_slot_must_start_more_than_two_hours_ahead(
    frozen_clock, session, member_client, practice, extra_seconds, expected_code
):
    slot = await create_slot(session, practice, add_hours(2) + timedelta(seconds=extra_seconds))

    assert (await book(member_client, slot)).json().get("code") == expected_code


async def test_slot_within_two_hours_is_not_listed(frozen_clock, session, member_client, practice):
    await create_slot(session, practice, add_hours(2))

    assert await list_free_slot_ids(member_client, practice) == []


@pytest.mark.parametrize(
    ("hours_ahead", "expected_code"),
    [([5], None), ([5, 6], "appointment_limit_reached"), ([-5, 6], None)],
)
async def test_patient_holds_at_most_two_future_appointments(
    session, member, member_client, practice, slot, hours_ahead, expected_code
):
    await fill_schedule(session, member, practice, hours_ahead)

    assert (await book(member_client, slot)).json().get("code") == expected_code


async def test_limit_is_per_specialty(session, member, member_client, slot):
    await fill_schedule(session, member, await create_practice(session, Specialty.MEDICAL), [5, 6])

    assert (await book(member_client, slot)).status_code == 201


async def test_limit_is_per_patient(session, member, member_client, practice, slot):
    dependent = await create_dependent(session, member)
    await fill_schedule(session, member, practice, [5, 6], patient_dependent_id=dependent.id)

    assert (await book(member_client, slot)).status_code == 201


@pytest.mark.parametrize(
    ("minutes_later", "expected_code"), [(29, "appointment_overlap"), (30, None)]
)
async def test_patient_cannot_hold_overlapping_appointments(
    session, member, member_client, slot, minutes_later, expected_code
):
    await create_appointment(session, member, slot)
    other_practice = await create_practice(session, Specialty.MEDICAL)
    starts_at = slot.starts_at + timedelta(minutes=minutes_later)

    response = await book(member_client, await create_slot(session, other_practice, starts_at))

    assert response.json().get("code") == expected_code


async def test_slot_must_offer_the_procedure(session, member_client, slot):
    other_procedure = (await create_practice(session)).procedure

    response = await book(member_client, slot, procedureId=str(other_procedure.id))

    assert response.json()["code"] == "procedure_not_offered"


@pytest.mark.parametrize(("duration_min", "expected_code"), [(30, None), (31, "slot_too_short")])
async def test_slot_must_be_long_enough(
    session, member_client, practice, slot, duration_min, expected_code
):
    practice.procedure.duration_min = duration_min
    await session.commit()

    assert (await book(member_client, slot)).json().get("code") == expected_code


async def test_another_members_dependent_is_refused(session, member_client, slot):
    dependent = await create_dependent(session, await create_member(session))

    response = await book(member_client, slot, patientDependentId=str(dependent.id))

    assert response.json()["code"] == "dependent_not_found"


async def test_suspended_member_cannot_book(session, member, member_client, slot):
    member.status = MemberStatus.SUSPENDED
    await session.commit()

    assert (await book(member_client, slot)).json()["code"] == "member_not_active"


async def test_inactive_professional_cannot_be_booked(session, member_client, practice, slot):
    practice.professional.active = False
    await session.commit()

    assert (await book(member_client, slot)).json()["code"] == "slot_unavailable"


async def test_repeat_after_a_lost_response_returns_the_same_appointment(member_client, slot):
    request = {"json": build_booking(slot), "headers": {"Idempotency-Key": "key-1"}}
    first = await member_client.post("/appointments", **request)

    second = await member_client.post("/appointments", **request)

    assert (second.status_code, second.json()["id"]) == (201, first.json()["id"])


async def test_professional_shows_the_next_free_time(
    frozen_clock, session, member_client, practice
):
    await create_slot(session, practice, add_hours(5), booked=1)
    await create_slot(session, practice, add_hours(7))
    await create_slot(session, practice, add_hours(9))

    [professional] = (await member_client.get("/professionals?specialty=dental")).json()["items"]

    assert datetime.fromisoformat(professional["nextFreeAt"]) == add_hours(7)


async def test_procedures_of_a_professional_are_those_with_a_free_slot(
    session, member_client, practice, slot
):
    await create_practice(session, procedure_name="Canal")

    response = await member_client.get(f"/procedures?professionalId={practice.professional.id}")

    assert [item["name"] for item in response.json()["items"]] == ["Profilaxia"]
