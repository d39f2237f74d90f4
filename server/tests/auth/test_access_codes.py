import asyncio
from datetime import timedelta

import pytest

from balcao.auth.access_codes import issue_access_code
from balcao.auth.models import CodeChannel
from balcao.auth.service import remove_member_credentials
from balcao.members.registry import lock_editable_member
from dev.factories import create_member
from tests.support.auth import UNKNOWN_CPF, extract_access_code, fail_sign_ins, refresh, sign_in
from tests.support.clock import travel_by
from tests.support.database import wait_until_lock_is_awaited

NEW_PASSWORD = "nova senha segura"


async def request_code(client, cpf):
    return await client.post("/auth/reset", json={"cpf": cpf})


async def redeem_code(client, cpf, code, password=NEW_PASSWORD):
    body = {"cpf": cpf, "code": code, "password": password}
    return await client.post("/auth/reset/confirm", json=body)


async def redeem_wrong_codes(client, cpf, code, attempt_count):
    wrong_code = "000001" if code == "000000" else "000000"
    await asyncio.gather(*(redeem_code(client, cpf, wrong_code) for _ in range(attempt_count)))


@pytest.fixture
async def code(client, member, mailer):
    await request_code(client, member.cpf)
    return extract_access_code(mailer.sent_emails[-1].body)


async def test_code_sets_the_password(client, member, code):
    await redeem_code(client, member.cpf, code)

    assert (await sign_in(client, member.cpf, NEW_PASSWORD)).status_code == 200


async def test_first_access_signs_in_a_member_without_a_password(client, session, mailer):
    member = await create_member(session, password_hash=None)
    await request_code(client, member.cpf)

    code = extract_access_code(mailer.sent_emails[0].body)
    response = await redeem_code(client, member.cpf, code)

    assert response.json().keys() == {"accessToken", "refreshToken"}


async def test_code_is_single_use(client, member, code):
    responses = await asyncio.gather(*(redeem_code(client, member.cpf, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


async def test_code_expires_after_fifteen_minutes(client, member, code):
    with travel_by(timedelta(minutes=15)):
        assert (await redeem_code(client, member.cpf, code)).json()["code"] == "invalid_access_code"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 422)])
async def test_code_allows_five_attempts(
    client, member, code, wrong_attempt_count, expected_status
):
    await redeem_wrong_codes(client, member.cpf, code, wrong_attempt_count)

    assert (await redeem_code(client, member.cpf, code)).status_code == expected_status


async def test_code_does_not_open_another_members_account(client, session, code):
    other_member = await create_member(session)

    assert (await redeem_code(client, other_member.cpf, code)).status_code == 422


async def test_short_password_is_a_field_error(client, member, code):
    response = await redeem_code(client, member.cpf, code, "1234567")

    assert response.json()["fieldErrors"] == {"password": "string_too_short"}


async def test_new_password_revokes_existing_sessions(client, member, code):
    tokens = (await sign_in(client, member.cpf)).json()

    await redeem_code(client, member.cpf, code)

    assert (await refresh(client, tokens["refreshToken"])).status_code == 401


async def test_new_password_lifts_a_lockout(client, member, code):
    await fail_sign_ins(client, member.cpf, 5)

    await redeem_code(client, member.cpf, code)

    assert (await sign_in(client, member.cpf, NEW_PASSWORD)).status_code == 200


async def test_unknown_cpf_gets_the_same_reply_and_no_email(client, mailer):
    response = await request_code(client, UNKNOWN_CPF)

    assert (response.status_code, mailer.sent_emails) == (204, [])


async def test_no_code_goes_to_a_shared_address(client, session, member, mailer):
    await create_member(session, email=member.email)

    response = await request_code(client, member.cpf)

    assert (response.status_code, mailer.sent_emails) == (204, [])


async def test_fourth_request_in_a_row_is_rate_limited(client):
    responses = [await request_code(client, UNKNOWN_CPF) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


async def test_emailed_code_does_not_void_a_printed_one(client, session, settings, member):
    printed = await issue_access_code(session, settings, member, CodeChannel.FRONT_DESK)
    await session.commit()

    await request_code(client, member.cpf)

    assert (await redeem_code(client, member.cpf, printed.code)).status_code == 200


async def test_code_revoked_during_its_redemption_is_refused(client, session, member, code):
    await lock_editable_member(session, member.id)
    redemption = asyncio.create_task(redeem_code(client, member.cpf, code))
    await wait_until_lock_is_awaited(session)

    await remove_member_credentials(session, member)
    await session.commit()

    assert (await redemption).json()["code"] == "invalid_access_code"
