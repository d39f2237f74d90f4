import asyncio
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import select

from balcao.audit.models import AuditAction, AuditEntry
from balcao.auth.access_codes import issue_access_code
from balcao.auth.models import AccessCode, CodeChannel
from balcao.core.clock import get_now
from balcao.members.models import Employer, MemberStatus
from balcao.staff.models import StaffRole
from dev.factories import create_member, generate_cpf, save_record
from tests.support.images import create_image_bytes

NEW_MEMBER = {"name": "Ana Souza", "cpf": "529.982.247-25"}


async def test_new_member_gets_the_number_after_the_highest(clerk, session):
    await create_member(session, registration_number="048213")

    response = await clerk.post("/staff/members", json=NEW_MEMBER)

    assert response.json()["registrationNumber"] == "048214"


async def test_concurrent_creations_get_distinct_numbers(clerk):
    responses = await asyncio.gather(
        *(clerk.post("/staff/members", json=NEW_MEMBER | {"cpf": generate_cpf()}) for _ in range(3))
    )

    numbers = {response.json()["registrationNumber"] for response in responses}
    assert numbers == {"000001", "000002", "000003"}


@time_machine.travel("2027-03-10T01:00:00Z")
async def test_new_card_lasts_a_year_from_the_unions_day(create_staff_client):
    clerk = await create_staff_client(StaffRole.FRONT_DESK)

    response = await clerk.post("/staff/members", json=NEW_MEMBER)

    assert response.json()["cardExpiry"] == "2028-03-08"


async def test_repeated_creation_returns_the_same_member(clerk):
    request = {"json": NEW_MEMBER, "headers": {"Idempotency-Key": "first"}}

    first = await clerk.post("/staff/members", **request)
    second = await clerk.post("/staff/members", **request)

    assert second.json()["id"] == first.json()["id"]


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"cpf": "16899535009"}, "cpf_taken"),
        ({"registrationNumber": "a-77"}, "registration_number_taken"),
        ({"employerId": str(UUID(int=1))}, "employer_not_found"),
    ],
)
async def test_creation_names_the_conflict(clerk, session, values, expected_code):
    await create_member(session, cpf="16899535009", registration_number="A-77")

    response = await clerk.post("/staff/members", json=NEW_MEMBER | values)

    assert response.json()["code"] == expected_code


async def test_creation_names_each_invalid_field(clerk):
    values = {"cpf": "11111111111", "registrationNumber": "1|2", "feeAmount": "0"}

    response = await clerk.post("/staff/members", json=NEW_MEMBER | values)

    assert response.json()["fieldErrors"] == {
        "cpf": "invalid_cpf",
        "registrationNumber": "invalid_registration_number",
        "feeAmount": "greater_than",
    }


async def test_edit_reaches_the_members_card(clerk, session, member, member_client):
    employer = await save_record(session, Employer(name="Lojas Girassol"))
    record = (await clerk.get(f"/staff/members/{member.id}")).json()

    await clerk.put(f"/staff/members/{member.id}", json=record | {"employerId": str(employer.id)})

    assert (await member_client.get("/me/card")).json()["member"]["company"] == "Lojas Girassol"


async def test_edit_ignores_the_status_of_a_stale_form(clerk, session):
    member = await create_member(session, status=MemberStatus.SUSPENDED)

    response = await clerk.put(
        f"/staff/members/{member.id}", json=NEW_MEMBER | {"status": "active"}
    )

    assert response.json()["status"] == "suspended"


async def test_changing_the_email_revokes_only_the_mailed_code(clerk, session, settings, member):
    for channel in CodeChannel:
        await issue_access_code(session, settings, member, channel)
    await session.commit()

    await clerk.put(f"/staff/members/{member.id}", json=NEW_MEMBER | {"email": "ana@example.org"})

    assert list(await session.scalars(select(AccessCode.channel))) == [CodeChannel.FRONT_DESK]


async def test_erased_member_cannot_be_edited(clerk, session):
    member = await create_member(session, erased_at=get_now())

    response = await clerk.put(f"/staff/members/{member.id}", json=NEW_MEMBER)

    assert response.json()["code"] == "member_erased"


async def test_suspension_stores_its_reason(clerk, member):
    change = {"status": "suspended", "reason": "Três meses em atraso"}

    await clerk.put(f"/staff/members/{member.id}/status", json=change)

    record = (await clerk.get(f"/staff/members/{member.id}")).json()
    assert (record["status"], record["statusReason"]) == ("suspended", "Três meses em atraso")


async def test_status_change_requires_a_reason(clerk, member):
    change = {"status": "cancelled", "reason": "  "}

    response = await clerk.put(f"/staff/members/{member.id}/status", json=change)

    assert response.json()["fieldErrors"] == {"reason": "string_too_short"}


async def test_change_to_the_current_status_is_refused(clerk, member):
    change = {"status": "active", "reason": "Engano"}

    response = await clerk.put(f"/staff/members/{member.id}/status", json=change)

    assert response.json()["code"] == "status_unchanged"


async def test_uploaded_photo_is_served_by_its_signed_url(clerk, client, member):
    await clerk.put(f"/staff/members/{member.id}/photo", files={"file": create_image_bytes()})

    photo_url = (await clerk.get(f"/staff/members/{member.id}")).json()["photoUrl"]

    assert (await client.get(photo_url)).headers["content-type"] == "image/jpeg"


async def test_removing_the_photo_deletes_its_file(clerk, settings, member):
    await clerk.put(f"/staff/members/{member.id}/photo", files={"file": create_image_bytes()})

    await clerk.delete(f"/staff/members/{member.id}/photo")

    assert list(settings.media_directory.rglob("*.jpg")) == []


async def test_printed_code_lets_the_member_set_a_password(clerk, client, session):
    member = await create_member(session, email=None, password_hash=None)
    code = (await clerk.post(f"/staff/members/{member.id}/access-codes")).json()["code"]

    await client.post(
        "/auth/reset/confirm", json={"cpf": member.cpf, "code": code, "password": "nova-senha"}
    )

    response = await client.post("/auth/login", json={"cpf": member.cpf, "password": "nova-senha"})
    assert response.status_code == 200


async def test_opening_a_record_is_audited(clerk, session, member):
    await clerk.get(f"/staff/members/{member.id}")

    entry = await session.scalar(select(AuditEntry))
    assert (entry.action, entry.member_id) == (AuditAction.VIEW, member.id)


async def test_reading_a_record_again_at_once_adds_no_entry(clerk, session, member):
    await clerk.get(f"/staff/members/{member.id}")

    await clerk.get(f"/staff/members/{member.id}")

    assert len((await session.scalars(select(AuditEntry))).all()) == 1


@pytest.mark.parametrize(
    ("role", "method", "path", "expected_status"),
    [
        (StaffRole.TREASURY, "GET", "/staff/members", 200),
        (StaffRole.TREASURY, "POST", "/staff/members", 403),
        (StaffRole.TREASURY, "POST", "/staff/card-renewals", 403),
        (StaffRole.CLINIC, "GET", "/staff/members", 403),
        (StaffRole.CLINIC, "GET", f"/staff/members/{UUID(int=1)}", 403),
        (StaffRole.CLINIC, "GET", "/staff/member-options", 200),
        (StaffRole.COMMUNICATIONS, "GET", "/staff/members", 403),
        (StaffRole.COMMUNICATIONS, "GET", "/staff/member-options", 403),
    ],
)
async def test_registry_access_by_role(create_staff_client, role, method, path, expected_status):
    client = await create_staff_client(role)

    assert (await client.request(method, path)).status_code == expected_status
