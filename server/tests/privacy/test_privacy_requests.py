import pytest
from sqlalchemy import func, select

from balcao.auth.sessions import end_all_sessions
from balcao.core.models import Base
from balcao.dependents.photos import set_dependent_photo
from balcao.members.photos import set_member_photo
from balcao.staff.models import StaffRole
from dev.clinic_factories import create_appointment, create_practice, create_slot
from dev.factories import create_dependent, create_member
from tests.support.auth import UNKNOWN_CPF, sign_in
from tests.support.clinic import add_hours
from tests.support.images import create_image_bytes

# Every other table with a member_id column must be emptied by erasure.
TABLES_KEPT_AFTER_ERASURE = {
    "audit_entries",
    "deletion_requests",
    "fees",
    "payments",
    "statement_entries",
}


@pytest.fixture
async def front_desk(create_staff_client):
    return await create_staff_client(StaffRole.FRONT_DESK)


@pytest.fixture
async def family(session, runtime, member):
    dependent = await create_dependent(session, member, name="Davi Lima")
    await set_member_photo(session, runtime.media, member, create_image_bytes())
    await set_dependent_photo(session, runtime.media, dependent, create_image_bytes())
    slot = await create_slot(session, await create_practice(session), add_hours(48))
    await create_appointment(session, member, slot, patient_dependent_id=dependent.id)


@pytest.fixture
async def erased_account(family, member_client, front_desk):
    await member_client.post("/devices", json={"platform": "android", "enabled": True})
    await member_client.put("/me/deletion-request")
    (await complete_first_request(front_desk)).raise_for_status()


async def list_requests(front_desk):
    return (await front_desk.get("/staff/deletion-requests")).json()["items"]


async def complete_first_request(front_desk):
    request_id = (await list_requests(front_desk))[0]["id"]
    return await front_desk.post(f"/staff/deletion-requests/{request_id}/completion", json={})


async def request_from_web(client, cpf):
    return await client.post("/web/deletion-requests", json={"cpf": cpf, "contact": "1935550100"})


async def test_repeated_request_is_stored_once(member_client, front_desk):
    await member_client.put("/me/deletion-request")
    await member_client.put("/me/deletion-request")

    assert len(await list_requests(front_desk)) == 1


async def test_withdrawn_request_leaves_the_queue(member_client, front_desk):
    await member_client.put("/me/deletion-request")

    await member_client.delete("/me/deletion-request")

    assert await list_requests(front_desk) == []


async def test_web_reply_does_not_reveal_a_membership(client, member):
    responses = [await request_from_web(client, cpf) for cpf in (member.cpf, UNKNOWN_CPF)]

    assert [response.status_code for response in responses] == [204, 204]


async def test_web_request_needs_a_confirmed_identity(client, member, front_desk):
    await request_from_web(client, member.cpf)

    assert (await complete_first_request(front_desk)).json()["code"] == "identity_unconfirmed"


async def test_erased_member_cannot_sign_in(client, member, erased_account):
    assert (await sign_in(client, member.cpf)).status_code == 401


async def test_erased_members_access_token_opens_no_card(member_client, erased_account):
    assert (await member_client.get("/me/card")).status_code == 401


async def test_erasure_removes_contact_data(session, member, erased_account):
    await session.refresh(member)

    assert {member.email, member.phone, member.street, member.birth_date} == {None}


async def test_erasure_deletes_every_photo(settings, erased_account):
    assert list(settings.media_directory.rglob("*.jpg")) == []


async def test_erasure_keeps_rows_only_in_the_documented_tables(session, member, erased_account):
    tables_with_rows = {
        table.name
        for table in Base.metadata.sorted_tables
        if "member_id" in table.columns
        and await session.scalar(select(func.count()).where(table.c.member_id == member.id))
    }

    assert tables_with_rows - TABLES_KEPT_AFTER_ERASURE == set()


async def test_erasure_is_confirmed_by_email(mailer, erased_account):
    assert [email.subject for email in mailer.sent_emails] == ["Sua conta foi excluída"]


async def test_erasure_sends_no_email_to_a_shared_address(
    session, member, member_client, front_desk, mailer
):
    await create_member(session, email=member.email)
    await member_client.put("/me/deletion-request")

    response = await complete_first_request(front_desk)

    assert (response.status_code, mailer.sent_emails) == (204, [])


async def test_access_token_of_an_ended_session_cannot_export(session, member, member_client):
    await end_all_sessions(session, member.id)
    await session.commit()

    assert (await member_client.get("/me/data-export")).status_code == 401


async def test_export_has_the_familys_records(member_client, family):
    export = (await member_client.get("/me/data-export")).json()

    assert (
        export["member"]["name"],
        export["dependents"]["items"][0]["name"],
        export["appointments"]["items"][0]["procedureName"],
    ) == ("Joana Pereira Lima", "Davi Lima", "Profilaxia")
