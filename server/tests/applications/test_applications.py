import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import select

from balcao.applications.models import MembershipApplication
from balcao.audit.models import AuditEntry
from balcao.jobs.cleanup import delete_expired_rows
from balcao.members.models import Employer, MemberStatus
from balcao.staff.models import StaffRole
from dev.factories import create_member, generate_cpf
from tests.support.auth import extract_access_code, sign_in
from tests.support.clock import travel_by
from tests.support.forms import ADDRESS

CPF = "52998224725"
FORM = {
    "cpf": CPF,
    "name": "Beatriz Leal",
    "birthDate": "1996-02-14",
    "email": "beatriz@example.org",
    "phone": "19995552000",
    "address": ADDRESS,
    "employer": "Lojas Girassol",
    "jobTitle": "Vendedora",
    "admissionDate": "2024-03-01",
    "agreementVersion": "1",
}


@pytest.fixture
async def front_desk(create_staff_client):
    return await create_staff_client(StaffRole.FRONT_DESK)


@pytest.fixture
async def cancelled_member(session):
    return await create_member(session, cpf=CPF, status=MemberStatus.CANCELLED)


async def apply(client, **overrides):
    return await client.post("/applications", json=FORM | overrides)


async def apply_and_decide(client, front_desk, decision, **body):
    application_id = (await apply(client)).json()["id"]
    return await front_desk.post(f"/staff/applications/{application_id}/{decision}", json=body)


async def test_application_is_received_as_pending(client):
    assert (await apply(client)).json()["status"] == "pending"


async def test_concurrent_submissions_leave_one_pending_application(client):
    responses = await asyncio.gather(*(apply(client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


async def test_members_cpf_is_told_to_sign_in(client, member):
    assert (await apply(client, cpf=member.cpf)).json()["code"] == "already_member"


async def test_incomplete_form_does_not_reveal_a_membership(client, member):
    assert (await apply(client, cpf=member.cpf, phone="")).json()["code"] == "validation_failed"


async def test_revealed_membership_is_audited(client, session, member):
    await apply(client, cpf=member.cpf)

    entries = await session.execute(select(AuditEntry.action, AuditEntry.member_id))

    assert entries.all() == [("disclosure", member.id)]


async def test_one_address_is_limited_to_twenty_forms(client, create_client):
    for _ in range(20):
        await apply(client, cpf=generate_cpf())

    responses = [await apply(client), await apply(create_client(address="127.0.0.2"))]

    assert [response.status_code for response in responses] == [429, 201]


async def test_outdated_agreement_is_refused(client, front_desk):
    await front_desk.put("/staff/agreement", json={"text": "Novo termo."})

    assert (await apply(client)).json()["code"] == "agreement_outdated"


async def test_code_in_the_approval_email_opens_the_card(client, front_desk, mailer):
    await apply_and_decide(client, front_desk, "approval")
    code = extract_access_code(mailer.sent_emails[0].body)
    body = {"cpf": CPF, "code": code, "password": "nova senha segura"}
    token = (await client.post("/auth/reset/confirm", json=body)).json()["accessToken"]

    card = (await client.get("/me/card", headers={"Authorization": f"Bearer {token}"})).json()

    assert (card["member"]["name"], card["member"]["company"]) == ("Beatriz Leal", "Lojas Girassol")


async def test_approval_sends_no_code_to_a_shared_address(client, session, front_desk, mailer):
    await create_member(session, email=FORM["email"])

    await apply_and_decide(client, front_desk, "approval")

    assert "peça seu código" in mailer.sent_emails[0].body


async def test_rejection_emails_the_reason(client, front_desk, mailer):
    await apply_and_decide(client, front_desk, "rejection", reason="Empresa fora da base")

    assert "Empresa fora da base" in mailer.sent_emails[0].body


async def test_two_clerks_cannot_both_decide(client, front_desk):
    path = f"/staff/applications/{(await apply(client)).json()['id']}"

    responses = await asyncio.gather(
        front_desk.post(f"{path}/approval", json={}),
        front_desk.post(f"{path}/rejection", json={"reason": "Duplicado"}),
    )

    assert sum(response.is_success for response in responses) == 1


async def test_reactivation_needs_a_confirmed_identity(client, front_desk, cancelled_member):
    response = await apply_and_decide(client, front_desk, "approval")

    assert response.json()["code"] == "identity_unconfirmed"


async def test_approval_reactivates_the_same_record(client, front_desk, cancelled_member):
    member = (await apply_and_decide(client, front_desk, "approval", identityConfirmed=True)).json()

    assert (member["id"], member["status"]) == (str(cancelled_member.id), "active")


async def test_reactivation_removes_the_former_password(client, front_desk, cancelled_member):
    await apply_and_decide(client, front_desk, "approval", identityConfirmed=True)

    assert (await sign_in(client, CPF)).status_code == 401


async def test_approval_does_not_choose_between_employers_of_one_name(client, session, front_desk):
    session.add_all([Employer(name="Lojas Girassol"), Employer(name="LOJAS GIRASSOL")])
    await session.commit()

    response = await apply_and_decide(client, front_desk, "approval")

    assert response.json()["fieldErrors"] == {"employerId": "employer_ambiguous"}


@pytest.mark.parametrize(
    ("decision", "day_count", "expected_cpfs"),
    [("rejection", 179, [CPF]), ("rejection", 181, []), ("approval", 181, [CPF])],
)
async def test_only_a_rejected_application_is_deleted_after_180_days(
    client, front_desk, runtime, session, decision, day_count, expected_cpfs
):
    await apply_and_decide(client, front_desk, decision, reason="Fora da base territorial")

    with travel_by(timedelta(days=day_count)):
        await delete_expired_rows(runtime)

    assert list(await session.scalars(select(MembershipApplication.cpf))) == expected_cpfs


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"name": "😀"}, {"name": "invalid_name"}),
        ({"birthDate": "2013-01-21"}, {"birthDate": "below_working_age"}),
        ({"birthDate": "2013-01-20"}, None),
        ({"admissionDate": "1996-02-13"}, {"admissionDate": "admission_before_birth"}),
    ],
)
async def test_impossible_personal_data_is_a_field_error(client, values, expected_errors):
    with time_machine.travel(datetime(2027, 1, 20, 15, tzinfo=UTC)):
        response = await apply(client, **values)

    assert response.json().get("fieldErrors") == expected_errors
