"""Two real server processes on the test database."""

import asyncio

import pytest
from httpx2 import AsyncClient
from sqlalchemy import text
from websockets import ConnectionClosed, connect

from balcao.auth.sessions import end_all_sessions, end_session, start_session
from balcao.live.events import LiveTopic, broadcast_event, publish_event
from balcao.staff.models import StaffRole
from dev.api_process import run_api_process
from dev.factories import create_member
from dev.live_client import TIMEOUT_SECONDS, connect_device, receive_topic
from tests.support.notifications import create_device_token, send_notice


@pytest.fixture(scope="module")
def addresses(settings):
    with run_api_process(settings) as first, run_api_process(settings) as second:
        yield first, second


@pytest.fixture
async def open_connection(addresses):
    """Connects a client's device to the first process."""
    connections = []

    async def open_connection(client):
        connections.append(await connect_device(addresses[0], await create_device_token(client)))
        return connections[-1]

    yield open_connection
    await asyncio.gather(*(connection.close() for connection in connections))


@pytest.fixture
def create_remote_staff_client(addresses, create_staff_client):
    """Creates a client of the second process."""

    async def create(role):
        return AsyncClient(
            base_url=f"http://{addresses[1]}",
            cookies=(await create_staff_client(role)).cookies,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
        )

    return create


async def wait_for_close_code(connection):
    await asyncio.wait_for(connection.wait_closed(), TIMEOUT_SECONDS)
    return connection.close_code


async def test_status_change_on_one_process_reaches_a_client_of_the_other(
    member_client, open_connection, create_remote_staff_client
):
    declaration_type = (await member_client.get("/declaration-types")).json()["items"][0]
    response = await member_client.post("/declarations", json={"typeId": declaration_type["id"]})
    connection = await open_connection(member_client)

    async with await create_remote_staff_client(StaffRole.FRONT_DESK) as clerk_client:
        await clerk_client.post(f"/staff/declarations/{response.json()['id']}/start")

    assert await receive_topic(connection) == "declarations"


async def test_notice_sent_on_one_process_reaches_a_visitor_of_the_other(
    client, open_connection, create_remote_staff_client
):
    connection = await open_connection(client)

    async with await create_remote_staff_client(StaffRole.COMMUNICATIONS) as editor_client:
        await send_notice(editor_client)

    assert await receive_topic(connection) == "notifications"


async def test_another_members_event_reaches_neither_a_member_nor_a_visitor(
    session, client, member_client, open_connection
):
    connections = [await open_connection(member_client), await open_connection(client)]
    other_member = await create_member(session)

    await publish_event(session, LiveTopic.FEES, other_member.id)
    await session.commit()
    await broadcast_event(session, LiveTopic.NOTIFICATIONS)
    await session.commit()

    topics = [await receive_topic(connection) for connection in connections]
    assert topics == ["notifications", "notifications"]


async def test_connection_closes_when_its_session_ends(
    session, member, member_client, open_connection
):
    connection = await open_connection(member_client)

    await end_all_sessions(session, member.id)
    await session.commit()

    assert await wait_for_close_code(connection) == 4401


async def test_connection_survives_the_end_of_another_session(
    session, settings, member, member_client, open_connection
):
    connection = await open_connection(member_client)
    other_tokens = await start_session(session, settings, member.id)

    await end_session(session, other_tokens.refresh_token)
    await publish_event(session, LiveTopic.CARD, member.id)
    await session.commit()

    assert await receive_topic(connection) == "card"


async def test_unknown_device_token_is_refused(addresses):
    with pytest.raises(ConnectionClosed, match="4401"):
        await connect_device(addresses[0], "unknown")


@pytest.mark.parametrize("message", ["not json", b"\x00", '{"deviceToken": 1}'])
async def test_malformed_first_message_is_refused(addresses, message):
    async with connect(f"ws://{addresses[0]}/live", open_timeout=None, proxy=None) as connection:
        await connection.send(message)

        assert await wait_for_close_code(connection) == 4401


async def test_lost_database_connection_closes_clients_and_then_recovers(
    session, member, member_client, open_connection
):
    old_connection = await open_connection(member_client)

    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND application_name = 'balcao-live'"
        )
    )
    assert await wait_for_close_code(old_connection) == 1013

    new_connection = await open_connection(member_client)
    await publish_event(session, LiveTopic.FEES, member.id)
    await session.commit()
    assert await receive_topic(new_connection) == "fees"
