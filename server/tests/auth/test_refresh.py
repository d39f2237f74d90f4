from datetime import timedelta

import pytest

from tests.support.auth import refresh, sign_in
from tests.support.clock import travel_by


@pytest.fixture
async def first_token(client, member):
    return (await sign_in(client, member.cpf)).json()["refreshToken"]


async def rotate(client, refresh_token):
    return (await refresh(client, refresh_token)).json()["refreshToken"]


async def test_token_stays_valid_while_its_successor_is_unused(client, first_token):
    await rotate(client, first_token)

    assert (await refresh(client, first_token)).status_code == 200


async def test_token_is_refused_once_its_successor_is_used(client, first_token):
    await rotate(client, await rotate(client, first_token))

    response = await refresh(client, first_token)

    assert (response.status_code, response.json()["code"]) == (401, "invalid_refresh_token")


async def test_late_duplicate_request_keeps_the_received_successor_valid(client, first_token):
    received_token = await rotate(client, first_token)
    await rotate(client, first_token)

    assert (await refresh(client, received_token)).status_code == 200


async def test_using_a_successor_revokes_its_siblings(client, first_token):
    lost_token = await rotate(client, first_token)
    await rotate(client, await rotate(client, first_token))

    assert (await refresh(client, lost_token)).status_code == 401


async def test_session_expires_after_ninety_idle_days(client, first_token):
    with travel_by(timedelta(days=90)):
        assert (await refresh(client, first_token)).status_code == 401


async def test_use_postpones_the_expiry(client, first_token):
    with travel_by(timedelta(days=89)):
        second_token = await rotate(client, first_token)

    with travel_by(timedelta(days=178)):
        assert (await refresh(client, second_token)).status_code == 200


async def test_sign_out_revokes_every_token_of_the_session(client, first_token):
    second_token = await rotate(client, first_token)

    await client.post("/auth/logout", json={"refreshToken": first_token})

    assert (await refresh(client, second_token)).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(client, member, first_token):
    other_token = (await sign_in(client, member.cpf)).json()["refreshToken"]

    await client.post("/auth/logout", json={"refreshToken": first_token})

    assert (await refresh(client, other_token)).status_code == 200
