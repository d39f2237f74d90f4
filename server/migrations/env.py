import asyncio

from alembic import context
from sqlalchemy import Connection

from balcao.core.database import create_engine
from balcao.core.models import Base, import_all_models
from balcao.core.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    engine = create_engine(context.config.attributes.get("settings") or DatabaseSettings())
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


import_all_models()
asyncio.run(connect_and_migrate())
