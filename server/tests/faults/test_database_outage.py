import asyncio
from collections import Counter
from types import SimpleNamespace

import pytest
from httpx2 import ASGITransport, AsyncClient
from websockets import ConnectionClosed

from balcao.app import create_app
from dev.factories import create_member
from dev.fakes import RecordingMailer, RecordingPushGateway
from dev.live_client import connect_device, receive_topic
from tests.faults.server import wait_until
from tests.support.notifications import create_device_token, send_notice


class RequestLoad:
    """Repeats each of `senders` concurrently, and counts the responses by status."""

    def __init__(self, senders):
        self.status_counts = Counter()
        self.is_running = True
        self.tasks = asyncio.gather(*map(self.repeat_request, senders))

    async def repeat_request(self, send_request):
        while self.is_running:
            status_code = (await send_request()).status_code
            self.status_counts[status_code] += 1

    async def wait_for_status(self, status_code):
        expected_count = self.status_counts[status_code] + 60

        async def has_expected_count():
            return self.status_counts[status_code] >= expected_count

        await wait_until(has_expected_count)

    async def stop(self):
        self.is_running = False
        await self.tasks


@pytest.fixture(scope="module")
async def outage(server, staff_client):
    async with server.runtime.database.create_session() as session:
        member_client = await server.create_member_client((await create_member(session)).id)
    device_token = await create_device_token(member_client)
    connection = await connect_device(server.address, device_token)
    senders = [
        lambda: member_client.get("/me/card"),
        lambda: member_client.post("/me/photo-upload"),
        lambda: staff_client.get("/staff/members"),
    ]
    load = RequestLoad(senders * 5)
    await load.wait_for_status(200)
    server.relay.stop()
    try:
        await load.wait_for_status(503)
        health = [await member_client.get(path) for path in ("/health", "/health/ready")]
    finally:
        await server.relay.start()
    await load.wait_for_status(200)
    await load.stop()
    return SimpleNamespace(
        status_codes=set(load.status_counts),
        health_status_codes=[response.status_code for response in health],
        senders=senders,
        connection=connection,
        device_token=device_token,
    )


async def test_every_response_is_a_success_or_503(outage):
    assert outage.status_codes == {200, 503}


async def test_server_is_live_but_not_ready_during_the_outage(outage):
    assert outage.health_status_codes == [200, 503]


async def test_member_and_staff_sessions_survive(outage):
    assert [(await send()).status_code for send in outage.senders] == [200, 200, 200]


async def test_open_websocket_is_told_to_reconnect(outage):
    with pytest.raises(ConnectionClosed):
        await receive_topic(outage.connection)

    assert outage.connection.close_code == 1013


async def test_live_updates_resume(server, staff_client, outage):
    async with await connect_device(server.address, outage.device_token) as connection:
        await send_notice(staff_client)

        assert await receive_topic(connection) == "notifications"


async def test_jobs_resume(server, staff_client, outage):
    job_id = (await staff_client.post("/staff/member-exports", json={})).json()["id"]

    await server.wait_for_jobs()

    assert (await staff_client.get(f"/staff/jobs/{job_id}")).json()["status"] == "succeeded"


async def test_missing_unix_socket_is_503(server_settings, tmp_path_factory):
    database_url = f"postgresql:///balcao?host={tmp_path_factory.mktemp('socket')}"
    settings = server_settings.model_copy(update={"database_url": database_url})
    app = create_app(settings, RecordingMailer(), RecordingPushGateway())

    response = await AsyncClient(transport=ASGITransport(app)).get("http://localhost/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
