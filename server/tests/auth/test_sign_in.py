import asyncio
from collections import Counter
from datetime import timedelta

from balcao.brazil.identifiers import format_cpf
from dev.factories import create_member
from tests.support.auth import UNKNOWN_CPF, fail_sign_ins, refresh, sign_in
from tests.support.clock import travel_by


async def get_card(client, access_token):
    return await client.get("/me/card", headers={"Authorization": f"Bearer {access_token}"})


async def test_access_token_opens_the_card(client, member):
    tokens = (await sign_in(client, member.cpf)).json()

    assert (await get_card(client, tokens["accessToken"])).status_code == 200


async def test_access_token_expires_after_ten_minutes(client, member):
    tokens = (await sign_in(client, member.cpf)).json()

    with travel_by(timedelta(minutes=10, seconds=1)):
        assert (await get_card(client, tokens["accessToken"])).status_code == 401


async def test_masked_cpf_is_accepted(client, member):
    assert (await sign_in(client, format_cpf(member.cpf))).status_code == 200


async def test_cpf_with_equal_digits_is_a_field_error(client):
    response = await sign_in(client, "111.111.111-11")

    assert response.json()["fieldErrors"] == {"cpf": "invalid_cpf"}


async def test_wrong_password_is_refused(client, member):
    response = await sign_in(client, member.cpf, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


async def test_member_without_a_password_is_refused(client, session):
    member = await create_member(session, password_hash=None)

    assert (await sign_in(client, member.cpf)).status_code == 401


async def test_fifth_failure_locks_the_cpf_for_fifteen_minutes(client, member):
    responses = await fail_sign_ins(client, member.cpf, 5)

    assert [response.status_code for response in responses] == [401, 401, 401, 401, 423]
    assert responses[-1].json()["retryAfter"] == 900


async def test_unknown_cpf_gets_the_same_replies(client, member):
    known_responses = await fail_sign_ins(client, member.cpf, 5)
    unknown_responses = await fail_sign_ins(client, UNKNOWN_CPF, 5)

    assert [response.json() for response in unknown_responses] == [
        response.json() for response in known_responses
    ]


async def test_locked_cpf_refuses_the_correct_password(client, member):
    await fail_sign_ins(client, member.cpf, 5)

    with travel_by(timedelta(minutes=14)):
        assert (await sign_in(client, member.cpf)).status_code == 423


async def test_attempts_during_a_lockout_do_not_extend_it(client, member):
    await fail_sign_ins(client, member.cpf, 5)
    with travel_by(timedelta(minutes=14)):
        await fail_sign_ins(client, member.cpf, 1)

    with travel_by(timedelta(minutes=15)):
        assert (await sign_in(client, member.cpf)).status_code == 200


async def test_success_resets_the_failure_count(client, member):
    await fail_sign_ins(client, member.cpf, 4)
    await sign_in(client, member.cpf)

    assert (await fail_sign_ins(client, member.cpf, 4))[-1].status_code == 401


async def test_lockout_holds_under_concurrent_attempts(client, member):
    attempts = [sign_in(client, member.cpf, "wrong password") for _ in range(30)]

    responses = await asyncio.gather(*attempts)

    assert Counter(response.status_code for response in responses) == {401: 4, 423: 26}


async def test_lockout_keeps_existing_sessions(client, member):
    tokens = (await sign_in(client, member.cpf)).json()

    await fail_sign_ins(client, member.cpf, 5)

    assert (await refresh(client, tokens["refreshToken"])).status_code == 200
