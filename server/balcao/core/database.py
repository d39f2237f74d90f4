from collections.abc import Iterable, Iterator, Mapping
from contextlib import closing, contextmanager
from functools import lru_cache, partial
from typing import Any, TypeVar
from uuid import UUID

import asyncpg
from sqlalchemy import event
from sqlalchemy.dialects.postgresql.asyncpg import PGDialect_asyncpg
from sqlalchemy.exc import DisconnectionError, IntegrityError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.pool import ConnectionPoolEntry
from sqlalchemy.sql.compiler import SQLCompiler

from balcao.core.bulk import AnySelect
from balcao.core.errors import ApiError, NotFoundError
from balcao.core.models import Record
from balcao.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

RecordT = TypeVar("RecordT", bound=Record)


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


def discard_closed_connection(_connection: object, entry: ConnectionPoolEntry, _: object) -> None:
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise DisconnectionError


@lru_cache(maxsize=64)
def compile_statement(statement: AnySelect) -> SQLCompiler:
    return statement.compile(dialect=PGDialect_asyncpg())  # type: ignore[no-untyped-call]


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
        event.listen(self.read_engine.sync_engine, "checkout", discard_closed_connection)

    async def read_rows(
        self, statement: AnySelect, parameters: Mapping[str, Any]
    ) -> list[dict[str, Any]]:
        """Run a module-level `statement` on the driver, at under half the CPU of `fetch_rows`.

        Values skip SQLAlchemy's types, so an enum column is text, and `in_` takes no list.
        """
        compiled = compile_statement(statement)
        values = compiled.construct_params(parameters)
        arguments = [values[name] for name in compiled.positiontup or ()]
        with closing(await self.read_engine.raw_connection()) as pooled:
            connection: asyncpg.Connection = pooled.driver_connection
            try:
                records = await connection.fetch(compiled.string, *arguments)
            except (asyncpg.InterfaceError, asyncpg.InternalClientError) as error:
                raise ConnectionError("The database connection is unusable.") from error
        return convert_to_dictionaries(records[0].keys(), records) if records else []

    async def close(self) -> None:
        await self.engine.dispose()
        await self.read_engine.dispose()


async def fetch_rows(
    session: AsyncSession, statement: AnySelect, parameters: Mapping[str, Any]
) -> list[dict[str, Any]]:
    result = await session.execute(statement, parameters)
    return convert_to_dictionaries(result.keys(), result.all())


def convert_to_dictionaries(
    column_names: Iterable[str], rows: Iterable[Iterable[Any]]
) -> list[dict[str, Any]]:
    """Pydantic validates plain dictionaries faster than any row type."""
    names = tuple(column_names)
    return [dict(zip(names, row, strict=True)) for row in rows]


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
