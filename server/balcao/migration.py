from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from balcao.core.database import create_engine
from balcao.core.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def migrate_database(settings: DatabaseSettings) -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings}), "head")


def get_head_revision() -> str | None:
    return ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()


async def read_database_revision(settings: DatabaseSettings) -> str | None:
    engine = create_engine(settings)
    try:
        async with engine.connect() as connection:
            context = await connection.run_sync(MigrationContext.configure)
            return await connection.run_sync(lambda _connection: context.get_current_revision())
    finally:
        await engine.dispose()
