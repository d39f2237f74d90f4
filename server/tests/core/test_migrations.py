import asyncio
from uuid import uuid4

import asyncpg
import pytest
from alembic import command
from alembic.config import Config

from balcao.migration import ALEMBIC_CONFIG_PATH, migrate_database
from dev.database import create_database_if_missing, drop_database
from dev.settings import create_development_settings

FIRST_RELEASE_REVISION = "applications"
INSERT_OLD_APPLICATIONS = """
INSERT INTO membership_applications (id, created_at, cpf, name, birth_date, email, phone, employer,
    job_title, admission_date, agreement_version, accepted_at, status, decided_at)
SELECT gen_random_uuid(), '2020-01-01', '52998224725', 'Beatriz Leal', '1996-02-14',
    'beatriz@example.org', '19995552000', 'Lojas Girassol', 'Vendedora', '2019-03-01', '1',
    '2020-01-01', status, '2020-01-02'
FROM unnest(ARRAY['approved', 'rejected']) status
"""


@pytest.fixture
def released_settings():
    """The settings of a database with the schema of version 1.0.0."""
    settings = create_development_settings(f"balcao_test_{uuid4().hex[:12]}")
    asyncio.run(create_database_if_missing(settings))
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})
    command.upgrade(config, FIRST_RELEASE_REVISION)
    yield settings
    drop_database(settings)


async def fetch_records(settings, statement):
    connection = await asyncpg.connect(settings.database_url)
    try:
        return await connection.fetch(statement)
    finally:
        await connection.close()


def test_earlier_applications_are_kept_without_an_expiry(released_settings):
    asyncio.run(fetch_records(released_settings, INSERT_OLD_APPLICATIONS))

    migrate_database(released_settings)

    statement = "SELECT status, expires_at FROM membership_applications"
    expiries = dict(asyncio.run(fetch_records(released_settings, statement)))
    assert expiries == {"approved": None, "rejected": None}
