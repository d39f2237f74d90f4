"""Returns the test database to its freshly migrated state between tests."""

from balcao.core.models import Base


async def execute_script(engine, script):
    async with engine.connect() as connection:
        raw_connection = await connection.get_raw_connection()
        await raw_connection.driver_connection.execute(script)


async def create_reset_script(engine):
    """Copy the rows that migrations inserted, and return the SQL that restores only those."""
    tables = Base.metadata.sorted_tables
    copies = [f"CREATE TABLE baseline.{table} AS TABLE {table}" for table in tables]
    await execute_script(engine, ";".join(["CREATE SCHEMA baseline", *copies]))

    # DELETE is much faster than TRUNCATE on small tables, but append-only tables refuse it.
    statements = [f"ALTER TABLE {table} DISABLE TRIGGER USER" for table in tables]
    statements += [f"DELETE FROM {table}" for table in reversed(tables)]
    for table in tables:
        columns = ", ".join(f'"{column.name}"' for column in table.columns if not column.computed)
        statements.append(
            f"INSERT INTO {table} ({columns}) OVERRIDING SYSTEM VALUE "
            f"SELECT {columns} FROM baseline.{table}"
        )
    statements.append("SET CONSTRAINTS ALL IMMEDIATE")
    statements += [f"ALTER TABLE {table} ENABLE TRIGGER USER" for table in tables]
    return ";".join(statements)
