import pytest
from sqlalchemy import select

from balcao.core.clock import convert_to_union_zone
from balcao.notifications.models import Notification
from balcao.staff.models import StaffRole
from dev.clinic_factories import create_appointment, create_slot
from tests.support.clinic import add_hours, book, build_booking, list_free_slot_ids


async def book_for(client, member, slot):
    body = build_booking(slot, memberId=str(member.id))
    return await client.post("/staff/appointments", json=body)


async def mark_attended(client, appointment):
    path = f"/staff/appointments/{appointment.id}/attendance"
    return await client.put(path, json={"status": "attended"})


async def block_hours(client, practice, first_hour, last_hour):
    body = {
        "professionalId": str(practice.professional.id),
        "startsAt": add_hours(first_hour).isoformat(),
        "endsAt": add_hours(last_hour).isoformat(),
        "reason": "Licença médica",
    }
    return await client.post("/staff/schedule-blocks", json=body)


async def test_walk_in_takes_a_slot_that_has_started(session, clinic_client, member, practice):
    slot = await create_slot(session, practice, add_hours(-0.1))

    assert (await book_for(clinic_client, member, slot)).status_code == 201


async def test_staff_cannot_exceed_capacity(session, clinic_client, member, practice):
    slot = await create_slot(session, practice, add_hours(1), booked=1)

    assert (await book_for(clinic_client, member, slot)).json()["code"] == "slot_taken"


async def test_staff_cancel_within_24_hours_with_a_reason(
    session, clinic_client, member, member_client, practice
):
    slot = await create_slot(session, practice, add_hours(1))
    appointment = await create_appointment(session, member, slot)

    await clinic_client.post(
        f"/staff/appointments/{appointment.id}/cancellation", json={"reason": "A pedido"}
    )

    detail = (await member_client.get(f"/appointments/{appointment.id}")).json()
    assert (detail["status"], detail["cancellationReason"]) == ("cancelled", "A pedido")


@pytest.mark.parametrize(("hours_ahead", "expected_status"), [(-1, 204), (48, 422)])
async def test_attendance_is_recorded_from_the_appointments_day(
    session, clinic_client, member, practice, hours_ahead, expected_status
):
    slot = await create_slot(session, practice, add_hours(hours_ahead))
    appointment = await create_appointment(session, member, slot)

    assert (await mark_attended(clinic_client, appointment)).status_code == expected_status


async def test_agenda_lists_the_days_patients(session, clinic_client, member, slot):
    await create_appointment(session, member, slot)
    day = convert_to_union_zone(slot.starts_at).date()

    [agenda_slot] = (await clinic_client.get(f"/staff/agenda?day={day}")).json()["items"]

    assert [item["patientName"] for item in agenda_slot["appointments"]] == ["Joana Pereira Lima"]


async def test_block_lists_the_affected_members_phones(
    session, clinic_client, member, practice, slot
):
    await create_appointment(session, member, slot)

    block = (await block_hours(clinic_client, practice, 47, 49)).json()

    assert [(item["status"], item["memberPhone"]) for item in block["cancelledAppointments"]] == [
        ("cancelled", "19991234567")
    ]


async def test_block_notifies_the_affected_member(session, clinic_client, member, practice, slot):
    appointment = await create_appointment(session, member, slot)

    await block_hours(clinic_client, practice, 47, 49)

    assert list(await session.scalars(select(Notification.target_id))) == [appointment.id]


async def test_blocked_slot_cannot_be_booked(clinic_client, member_client, practice, slot):
    await block_hours(clinic_client, practice, 47, 49)

    assert (await book(member_client, slot)).json()["code"] == "slot_unavailable"


async def test_block_covers_slots_created_later(session, clinic_client, member_client, practice):
    await block_hours(clinic_client, practice, 47, 49)

    await create_slot(session, practice, add_hours(48))

    assert await list_free_slot_ids(member_client, practice) == []


async def test_deleting_a_block_reopens_its_slots(clinic_client, member_client, practice, slot):
    block = (await block_hours(clinic_client, practice, 47, 49)).json()

    await clinic_client.delete(f"/staff/schedule-blocks/{block['id']}")

    assert await list_free_slot_ids(member_client, practice) == [str(slot.id)]


async def test_slot_with_an_appointment_cannot_be_deleted(session, clinic_client, member, slot):
    await create_appointment(session, member, slot)

    assert (await clinic_client.delete(f"/staff/slots/{slot.id}")).json()["code"] == "slot_in_use"


async def test_specialty_cannot_change_once_slots_exist(clinic_client, practice, slot):
    path = f"/staff/professionals/{practice.professional.id}"

    response = await clinic_client.put(path, json={"name": "Dra. Vera", "specialty": "medical"})

    assert response.json()["code"] == "specialty_locked"


async def test_treasury_cannot_read_appointments(create_staff_client):
    client = await create_staff_client(StaffRole.TREASURY)

    assert (await client.get("/staff/appointments")).status_code == 403
