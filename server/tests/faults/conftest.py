"""One production server for the package, on its own database with the demo's data.

The database is never reset, so a test creates the records that it asserts on.
"""

import socket
from uuid import uuid4

import pytest

from balcao.core.runtime import Runtime
from dev.clinic_factories import create_appointment, create_practice, create_slot
from dev.database import drop_database, prepare_database
from dev.factories import create_dependent
from dev.fakes import RecordingMailer, RecordingPushGateway
from dev.fee_factories import configure_treasury, create_fee
from dev.seed import seed_demo_once
from dev.settings import create_development_settings
from tests.faults.operations import fetch_record_ids
from tests.faults.relay import DatabaseRelay
from tests.faults.server import ProductionServer, wait_until
from tests.support.clinic import add_hours


@pytest.fixture(scope="package")
def server_settings(tmp_path_factory):
    settings = create_development_settings(f"balcao_test_{uuid4().hex[:12]}")
    settings.media_directory = tmp_path_factory.mktemp("faults") / "media"
    prepare_database(settings)
    yield settings
    drop_database(settings)


@pytest.fixture(scope="package")
def refusing_smtp_port():
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(scope="package")
async def server(server_settings, refusing_smtp_port, tmp_path_factory):
    runtime = Runtime(server_settings, RecordingMailer(), RecordingPushGateway())
    relay = DatabaseRelay(server_settings.database_url)
    await relay.start()
    server = ProductionServer(runtime, relay, refusing_smtp_port, tmp_path_factory.mktemp("server"))
    server.start()
    try:
        await seed_demo_once(runtime)
        await wait_until(server.is_ready)
        yield server
    finally:
        server.kill()
        relay.stop()
        await runtime.database.close()


@pytest.fixture
def runtime(server):
    return server.runtime


@pytest.fixture
async def member_client(server, member):
    return await server.create_member_client(member.id)


@pytest.fixture(scope="package")
async def staff_client(server):
    return await server.create_administrator_client()


@pytest.fixture
async def owner_ids(server, session, member, member_client):
    """Give `member` a record of each kind, and return the ids by table."""
    await configure_treasury(session)
    await create_fee(session, member)
    await create_dependent(session, member)
    slot = await create_slot(session, await create_practice(session), add_hours(72))
    await create_appointment(session, member, slot)
    type_id = (await member_client.get("/declaration-types")).json()["items"][0]["id"]
    await member_client.post("/declarations", json={"typeId": type_id})
    return await fetch_record_ids(server, member.id)
