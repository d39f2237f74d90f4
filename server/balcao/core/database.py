from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from functools import partial
from typing import Any, TypeVar
from uuid import UUID

import asyncpg
from sqlalchemy import Executable
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import (
    AsyncConnection,
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from balcao.core.errors import ApiError, NotFoundError
from balcao.core.models import Record
from balcao.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

RecordT = TypeVar("RecordT", bound=Record)
Executor = AsyncSession | AsyncConnection


async def connect_to_database(database_url: str) -> asyncpg.Connection:
    # asyncpg parses the address itself, so libpq's forms and the PG* variables apply.
    try:
        return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    except OSError as error:
        # A stopped server's Unix socket raises FileNotFoundError, which must become a 503 too.
        raise ConnectionError(str(error)) from error


def create_engine(settings: DatabaseSettings, **options: Any) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=partial(connect_to_database, settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        hide_parameters=True,
        **options,
    )


class Database:
    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_engine(settings)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        # Reads have their own pool, so they never wait behind writes that wait for a lock.
        # Autocommit saves them the round trips of BEGIN and ROLLBACK.
        self.read_engine = create_engine(
            settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self.create_read_session = async_sessionmaker(self.read_engine, autoflush=False)

    async def close(self) -> None:
        await self.engine.dispose()
        await self.read_engine.dispose()


async def fetch_rows(
    executor: Executor, statement: Executable, parameters: Mapping[str, Any]
) -> list[dict[str, Any]]:
    """Return the rows as plain dictionaries, which Pydantic validates fastest."""
    result = await executor.execute(statement, parameters)
    names = tuple(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


async def add_record(session: AsyncSession, record: RecordT) -> RecordT:
    """Insert `record` now, so that its defaults are set and its constraints checked."""
    session.add(record)
    await session.flush()
    return record


async def get_record(
    session: AsyncSession, model: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> RecordT:
    """Return the `model` row with `record_id`, or raise `NotFoundError`."""
    record = await session.get(
        model,
        record_id,
        with_for_update={"key_share": True, "of": model} if for_update else None,
        populate_existing=for_update,
    )
    if record is None:
        raise NotFoundError(f"No {model.__name__} has id {record_id}.")
    return record


@contextmanager
def translate_constraint_errors(errors: Mapping[str, type[ApiError]]) -> Iterator[None]:
    """Raise the error that `errors` maps to the name of a violated constraint."""
    try:
        yield
    except IntegrityError as error:
        constraint_name = getattr(error.driver_exception, "constraint_name", "")
        if constraint_name in errors:
            raise errors[constraint_name] from error
        raise
