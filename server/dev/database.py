"""Creates and drops the databases of development, tests and benchmarks."""

import asyncio
import shutil
import sys

import asyncpg

from balcao.core.settings import Settings
from balcao.migration import migrate_database
from dev.settings import get_database_name, replace_database_name

CONNECTION_FIXES = {
    OSError: "Start PostgreSQL, or set DATABASE_URL to a running server",
    asyncpg.InvalidAuthorizationSpecificationError: (
        "Create the role (sudo -u postgres createuser --createdb $USER), "
        "or put a valid user and password in DATABASE_URL"
    ),
    asyncpg.InsufficientPrivilegeError: "Grant the role CREATEDB (ALTER ROLE name CREATEDB)",
}


async def execute_on_server(settings: Settings, statement_template: str) -> None:
    """Run a statement on the maintenance database, with `{}` as the quoted database name."""
    quoted_name = '"{}"'.format(get_database_name(settings.database_url).replace('"', '""'))
    connection = await asyncpg.connect(replace_database_name(settings.database_url, "postgres"))
    try:
        await connection.execute(statement_template.format(quoted_name))
    finally:
        await connection.close()


async def create_database_if_missing(settings: Settings) -> None:
    try:
        connection = await asyncpg.connect(settings.database_url, timeout=5)
    except asyncpg.InvalidCatalogNameError:
        await execute_on_server(settings, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
    else:
        await connection.close()


def drop_database(settings: Settings) -> None:
    asyncio.run(execute_on_server(settings, "DROP DATABASE IF EXISTS {} WITH (FORCE)"))
    shutil.rmtree(settings.media_directory, ignore_errors=True)


def prepare_database(settings: Settings, *, reset: bool = False) -> None:
    """Create and migrate the database, or exit with one line that names the fix."""
    try:
        if reset:
            drop_database(settings)
        asyncio.run(create_database_if_missing(settings))
    except tuple(CONNECTION_FIXES) as error:
        fix = next(fix for kind, fix in CONNECTION_FIXES.items() if isinstance(error, kind))
        sys.exit(f"Cannot use PostgreSQL ({error}). {fix}.")
    migrate_database(settings)
