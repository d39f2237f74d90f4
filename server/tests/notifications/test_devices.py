from datetime import timedelta

import pytest
import time_machine

from balcao.auth.sessions import end_all_sessions
from balcao.core.clock import get_now
from balcao.notifications.devices import delete_idle_visitor_devices
from dev.factories import create_member
from tests.support.notifications import create_device_token, notify, send_notice


@pytest.fixture
def poll(client):
    return lambda token: client.get(
        "/devices/current/notifications", headers={"X-Device-Token": token}
    )


@pytest.fixture
def poll_kinds(poll):
    async def poll_kinds(token):
        return [item["kind"] for item in (await poll(token)).json()["items"]]

    return poll_kinds


async def test_member_device_receives_own_notifications_and_notices(
    runtime, member, member_client, editor_client, poll_kinds
):
    token = await create_device_token(member_client)
    await notify(runtime, member)
    await send_notice(editor_client, audience="members")

    assert await poll_kinds(token) == ["notice", "fee_paid"]


async def test_device_receives_nothing_of_another_member(
    runtime, session, member_client, poll_kinds
):
    token = await create_device_token(member_client)
    await notify(runtime, await create_member(session))

    assert await poll_kinds(token) == []


async def test_visitor_device_receives_only_notices_to_everyone(
    runtime, member, client, editor_client, poll
):
    token = await create_device_token(client)
    await notify(runtime, member)
    await send_notice(editor_client, title="Aos sócios", audience="members")
    await send_notice(editor_client, title="A todos")

    assert [item["title"] for item in (await poll(token)).json()["items"]] == ["A todos"]


async def test_device_receives_nothing_from_before_its_registration(
    runtime, member, member_client, poll_kinds
):
    await notify(runtime, member)

    assert await poll_kinds(await create_device_token(member_client)) == []


async def test_notification_read_in_the_inbox_is_not_pushed(
    runtime, member, member_client, editor_client, poll_kinds
):
    token = await create_device_token(member_client)
    await notify(runtime, member)
    notice = await send_notice(editor_client)

    await member_client.put("/notifications/read-marker", json={"newestId": notice["id"]})

    assert await poll_kinds(token) == []


async def test_enabling_a_device_skips_what_arrived_while_it_was_disabled(
    runtime, member, client, member_client, editor_client, poll_kinds
):
    token = await create_device_token(member_client, enabled=False)
    await notify(runtime, member)

    await client.put("/devices/current", json={"enabled": True}, headers={"X-Device-Token": token})
    await send_notice(editor_client)

    assert await poll_kinds(token) == ["notice"]


async def test_enabling_an_enabled_device_keeps_its_pending_notifications(
    runtime, member, client, member_client, poll_kinds
):
    token = await create_device_token(member_client)
    await notify(runtime, member)

    await client.put("/devices/current", json={"enabled": True}, headers={"X-Device-Token": token})

    assert await poll_kinds(token) == ["fee_paid"]


async def test_device_credential_ends_with_its_session(session, member, member_client, poll):
    token = await create_device_token(member_client)

    await end_all_sessions(session, member.id)
    await session.commit()

    assert (await poll(token)).status_code == 401


async def test_ended_session_cannot_register_a_device(session, member, member_client):
    await end_all_sessions(session, member.id)
    await session.commit()

    response = await member_client.post("/devices", json={"platform": "ios", "enabled": True})

    assert response.status_code == 401


async def test_second_registration_in_a_session_replaces_the_first(member_client, poll):
    first_token = await create_device_token(member_client)
    second_token = await create_device_token(member_client)

    statuses = [(await poll(token)).status_code for token in (first_token, second_token)]

    assert statuses == [401, 200]


async def test_deleted_device_is_refused(client, poll):
    token = await create_device_token(client)

    await client.delete("/devices/current", headers={"X-Device-Token": token})

    assert (await poll(token)).status_code == 401


async def test_cleanup_deletes_only_idle_visitor_devices(runtime, client, member_client, poll):
    tokens = [await create_device_token(client), await create_device_token(member_client)]

    with time_machine.travel(get_now() + timedelta(days=181)):
        await delete_idle_visitor_devices(runtime)

    assert [(await poll(token)).status_code for token in tokens] == [401, 200]
