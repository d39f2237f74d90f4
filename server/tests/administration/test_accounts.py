import asyncio

import pytest
from sqlalchemy import func, select

from balcao.staff.models import StaffAccount, StaffRole
from dev.factories import FACTORY_PASSWORD

NEW_ACCOUNT = {
    "name": "Otávio Nunes",
    "email": "Otavio@example.org",
    "role": "treasury",
    "password": "primeira-senha",
}


@pytest.fixture
async def clerk(create_staff_client):
    return await create_staff_client(StaffRole.FRONT_DESK)


async def get_profile(client):
    return (await client.get("/staff/auth/me")).json()


async def update_account(administrator, profile, **changes):
    values = profile | {"isActive": True} | changes
    return await administrator.put(f"/staff/accounts/{profile['id']}", json=values)


async def sign_in(client, email, password):
    return await client.post("/staff/auth/login", json={"email": email, "password": password})


async def test_created_account_can_sign_in(administrator, client):
    await administrator.post("/staff/accounts", json=NEW_ACCOUNT)

    response = await sign_in(client, "otavio@example.org", "primeira-senha")

    assert response.json()["role"] == "treasury"


async def test_search_ignores_accents(administrator):
    await administrator.post("/staff/accounts", json=NEW_ACCOUNT)

    response = await administrator.get("/staff/accounts", params={"q": "otávio NUNES"})

    assert [item["email"] for item in response.json()["items"]] == ["otavio@example.org"]


async def test_email_of_another_account_is_refused(administrator, clerk):
    taken_email = (await get_profile(administrator))["email"]

    response = await update_account(administrator, await get_profile(clerk), email=taken_email)

    assert response.json()["code"] == "staff_email_taken"


async def test_deactivation_ends_sessions_permanently(administrator, clerk):
    profile = await get_profile(clerk)

    await update_account(administrator, profile, isActive=False)
    await update_account(administrator, profile, isActive=True)

    assert (await clerk.get("/staff/auth/me")).status_code == 401


async def test_role_change_applies_to_the_next_request(administrator, clerk):
    await update_account(administrator, await get_profile(clerk), role="communications")

    assert (await clerk.get("/staff/members")).status_code == 403


@pytest.mark.parametrize("changes", [{"role": "clinic"}, {"isActive": False}])
async def test_last_administrator_is_kept(administrator, changes):
    response = await update_account(administrator, await get_profile(administrator), **changes)

    assert response.json()["code"] == "last_administrator"


async def test_concurrent_demotions_leave_one_administrator(
    administrator, create_staff_client, session
):
    clients = [administrator, await create_staff_client(StaffRole.ADMINISTRATOR)]
    profiles = [await get_profile(client) for client in clients]

    await asyncio.gather(
        update_account(clients[0], profiles[0], role="clinic"),
        update_account(clients[1], profiles[1], role="clinic"),
    )

    statement = select(func.count()).where(StaffAccount.role == StaffRole.ADMINISTRATOR)
    assert await session.scalar(statement) == 1


async def test_password_reset_lifts_a_lockout(administrator, clerk, client):
    profile = await get_profile(clerk)
    for _ in range(5):
        await sign_in(client, profile["email"], "senha-errada")

    await administrator.put(
        f"/staff/accounts/{profile['id']}/password", json={"password": "outra-senha"}
    )

    assert (await sign_in(client, profile["email"], "outra-senha")).status_code == 200


async def test_own_password_change_ends_only_the_other_sessions(clerk, client):
    await sign_in(client, (await get_profile(clerk))["email"], FACTORY_PASSWORD)
    change = {"currentPassword": FACTORY_PASSWORD, "newPassword": "outra-senha"}

    await clerk.put("/staff/auth/password", json=change)

    assert (await clerk.get("/staff/auth/me")).status_code == 200
    assert (await client.get("/staff/auth/me")).status_code == 401


async def test_own_password_change_needs_the_current_password(clerk):
    change = {"currentPassword": "senha-errada", "newPassword": "outra-senha"}

    response = await clerk.put("/staff/auth/password", json=change)

    assert response.json()["code"] == "wrong_staff_password"


@pytest.mark.parametrize("path", ["/staff/accounts", "/staff/audit-entries", "/staff/union"])
async def test_administration_is_closed_to_other_roles(clerk, path):
    assert (await clerk.get(path)).status_code == 403
