import asyncio
import random
from collections import Counter

from sqlalchemy import select

from balcao.appointments.models import Appointment, AppointmentStatus
from balcao.clinic.models import Slot
from dev.clinic_factories import create_slot
from dev.factories import build_member
from tests.support.clinic import add_hours, book, build_booking


async def create_clients(session, create_member_client, member_count):
    members = [build_member() for _ in range(member_count)]
    session.add_all(members)
    await session.commit()
    return [await create_member_client(member) for member in members]


def count_outcomes(responses):
    return Counter(response.json().get("code", "booked") for response in responses)


async def test_200_members_racing_for_one_seat_leave_one_appointment(
    session, create_member_client, slot
):
    clients = await create_clients(session, create_member_client, 200)

    responses = await asyncio.gather(*(book(client, slot) for client in clients))

    assert count_outcomes(responses) == {"booked": 1, "slot_taken": 199}


async def test_parallel_requests_cannot_pass_the_limit_of_two(session, member_client, practice):
    slots = [await create_slot(session, practice, add_hours(48 + index)) for index in range(8)]

    responses = await asyncio.gather(*(book(member_client, slot) for slot in slots))

    assert count_outcomes(responses) == {"booked": 2, "appointment_limit_reached": 6}


async def test_parallel_repeats_of_one_request_book_once(member_client, slot):
    request = {"json": build_booking(slot), "headers": {"Idempotency-Key": "key-1"}}

    responses = await asyncio.gather(
        *(member_client.post("/appointments", **request) for _ in range(5))
    )

    assert len({response.json()["id"] for response in responses}) == 1


async def test_booked_equals_live_appointments_after_a_random_mix(
    session, create_member_client, practice
):
    slots = [
        await create_slot(session, practice, add_hours(48 + index), capacity=2)
        for index in range(6)
    ]
    clients = await create_clients(session, create_member_client, 15)

    async def book_and_cancel(client, generator):
        for _ in range(8):
            response = await book(client, generator.choice(slots))
            if response.status_code == 201 and generator.random() < 0.7:
                await client.delete(f"/appointments/{response.json()['id']}")

    await asyncio.gather(
        *(book_and_cancel(client, random.Random(seed)) for seed, client in enumerate(clients))
    )

    live_slot_ids = await session.scalars(
        select(Appointment.slot_id).where(Appointment.status != AppointmentStatus.CANCELLED)
    )
    booked_counts = await session.execute(select(Slot.id, Slot.booked).where(Slot.booked > 0))
    assert dict(booked_counts.all()) == Counter(live_slot_ids) != {}
