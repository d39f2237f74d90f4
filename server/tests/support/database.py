"""Returns the test database to its freshly migrated state between tests."""

import asyncio

from sqlalchemy import exists, select, text

from balcao.core.models import Base

SELECT_TABLES_WITH_TRIGGERS = text(
    "SELECT DISTINCT tgrelid::regclass::text FROM pg_trigger WHERE NOT tgisinternal"
)


async def execute_script(engine, script):
    async with engine.connect() as connection:
        raw_connection = await connection.get_raw_connection()
        await raw_connection.driver_connection.execute(script)


def build_restore_statement(table):
    columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
    return f"INSERT INTO {table} ({columns}) SELECT {columns} FROM baseline.{table}"


async def create_reset_script(engine):
    """Copy the rows that migrations inserted, and return the SQL that restores only those."""
    tables = Base.metadata.sorted_tables
    async with engine.connect() as connection:
        append_only_tables = list(await connection.scalars(SELECT_TABLES_WITH_TRIGGERS))
        seeded_tables = [
            table for table in tables if await connection.scalar(select(exists(table)))
        ]
    copies = [f"CREATE TABLE baseline.{table} AS TABLE {table}" for table in seeded_tables]
    await execute_script(engine, ";".join(["CREATE SCHEMA baseline", *copies]))
    # DELETE is much faster than TRUNCATE on small tables.
    return ";".join(
        [
            *(f"ALTER TABLE {table} DISABLE TRIGGER USER" for table in append_only_tables),
            *(f"DELETE FROM {table}" for table in reversed(tables)),
            *map(build_restore_statement, seeded_tables),
            "SET CONSTRAINTS ALL IMMEDIATE",
            *(f"ALTER TABLE {table} ENABLE TRIGGER USER" for table in append_only_tables),
        ]
    )


async def wait_until_lock_is_awaited(session):
    """Return once another connection is blocked by a lock that `session` holds."""
    is_blocking = text(
        "SELECT bool_or(pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
        " FROM pg_locks WHERE NOT granted"
    )
    async with asyncio.timeout(30):
        while not await session.scalar(is_blocking):
            continue
