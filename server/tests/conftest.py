import shutil
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from httpx2 import ASGITransport, AsyncClient

from balcao.app import create_app
from balcao.auth.sessions import start_session
from balcao.core.clock import union_zone
from balcao.staff.dependencies import SESSION_COOKIE_NAME
from balcao.staff.sessions import start_staff_session
from dev.database import drop_database, prepare_database
from dev.factories import create_member, create_staff
from dev.fakes import RecordingMailer, RecordingPushGateway
from dev.settings import create_development_settings
from tests.support.database import create_reset_script, execute_script

union_zone.set(ZoneInfo("America/Sao_Paulo"))


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    settings = create_development_settings(f"balcao_test_{uuid4().hex[:12]}")
    settings.media_directory = tmp_path_factory.mktemp("media")
    prepare_database(settings)
    yield settings
    drop_database(settings)


@pytest.fixture(scope="session")
async def shared_app(settings):
    app = create_app(settings, RecordingMailer(), RecordingPushGateway())
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture(scope="session")
async def reset_script(shared_app):
    return await create_reset_script(shared_app.state.runtime.database.engine)


@pytest.fixture
async def app(shared_app, reset_script):
    runtime = shared_app.state.runtime
    await execute_script(runtime.database.engine, reset_script)
    shutil.rmtree(runtime.settings.media_directory, ignore_errors=True)
    runtime.clear_caches()
    runtime.mailer = RecordingMailer()
    runtime.push_gateway = RecordingPushGateway()
    return shared_app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def mailer(runtime):
    return runtime.mailer


@pytest.fixture
def push_gateway(runtime):
    return runtime.push_gateway


@pytest.fixture
async def session(runtime):
    async with runtime.database.create_session() as session:
        yield session


@pytest.fixture
def create_client(app):
    def create(address="127.0.0.1", **options):
        transport = ASGITransport(app, client=(address, 50000))
        return AsyncClient(transport=transport, base_url="http://localhost", **options)

    return create


@pytest.fixture
def client(create_client):
    """An anonymous client."""
    return create_client()


@pytest.fixture
def create_member_client(create_client, session, settings):
    async def create(member):
        tokens = await start_session(session, settings, member.id)
        await session.commit()
        return create_client(headers={"Authorization": f"Bearer {tokens.access_token}"})

    return create


@pytest.fixture
def create_staff_client(create_client, session):
    async def create(role):
        staff = await create_staff(session, role)
        token = start_staff_session(session, staff.id)
        await session.commit()
        return create_client(cookies={SESSION_COOKIE_NAME: token})

    return create


@pytest.fixture
async def member(session):
    return await create_member(session)


@pytest.fixture
async def member_client(create_member_client, member):
    return await create_member_client(member)
