import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete

from balcao.staff.models import StaffAccount, StaffRole, StaffSession
from dev.factories import FACTORY_PASSWORD, create_staff
from tests.support.auth import change_password_during_check
from tests.support.clock import travel_by
from tests.support.database import wait_until_lock_is_awaited


@pytest.fixture
async def account(session):
    return await create_staff(session, StaffRole.FRONT_DESK, email="rita@example.org")


async def sign_in_staff(client, email="rita@example.org", password=FACTORY_PASSWORD, headers=None):
    body = {"email": email, "password": password}
    return await client.post("/staff/auth/login", json=body, headers=headers)


async def test_cookie_identifies_the_account(client, account):
    await sign_in_staff(client, email="Rita@Example.org")

    assert (await client.get("/staff/auth/me")).json()["role"] == "front_desk"


async def test_cookie_is_http_only_and_same_site(client, account):
    response = await sign_in_staff(client)

    assert response.headers["set-cookie"].endswith("; HttpOnly; Path=/staff; SameSite=strict")


async def test_five_failures_lock_the_account(client, account):
    for _ in range(5):
        await sign_in_staff(client, password="wrong password")

    assert (await sign_in_staff(client)).status_code == 423


async def test_session_expires_after_an_idle_hour(client, account):
    await sign_in_staff(client)

    with travel_by(timedelta(hours=1)):
        assert (await client.get("/staff/auth/me")).status_code == 401


async def test_activity_postpones_the_idle_timeout(client, account):
    await sign_in_staff(client)
    with travel_by(timedelta(minutes=50)):
        await client.get("/staff/auth/me")

    with travel_by(timedelta(minutes=100)):
        assert (await client.get("/staff/auth/me")).status_code == 200


async def test_deactivation_ends_an_open_session(client, session, account):
    await sign_in_staff(client)

    account.is_active = False
    await session.commit()

    assert (await client.get("/staff/auth/me")).status_code == 401


async def test_sign_out_revokes_the_cookie(client, create_client, account):
    cookies = dict((await sign_in_staff(client)).cookies)

    await client.post("/staff/auth/logout")

    assert (await create_client(cookies=cookies).get("/staff/auth/me")).status_code == 401


@pytest.mark.parametrize(
    "headers",
    [
        {"Sec-Fetch-Site": "cross-site"},
        {"Sec-Fetch-Site": "same-site"},
        {"Origin": "https://other.example"},
    ],
)
async def test_cross_site_write_is_refused(client, account, headers):
    assert (await sign_in_staff(client, headers=headers)).json()["code"] == "cross_site_request"


async def test_same_origin_write_is_accepted(client, account):
    response = await sign_in_staff(client, headers={"Origin": "http://localhost"})

    assert response.status_code == 200


async def test_password_reset_during_a_sign_in_refuses_it(client, runtime, account, monkeypatch):
    change_password_during_check(monkeypatch, runtime, StaffAccount)

    assert (await sign_in_staff(client)).status_code == 401


async def test_sign_out_during_a_session_renewal_does_not_fail_it(client, session, account):
    await sign_in_staff(client)
    await session.execute(delete(StaffSession))

    with travel_by(timedelta(minutes=5)):
        request = asyncio.create_task(client.get("/staff/auth/me"))
        await wait_until_lock_is_awaited(session)
        await session.commit()

        assert (await request).status_code == 200
