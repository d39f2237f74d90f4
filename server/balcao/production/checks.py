"""What must hold before the server starts. A failed check exits with a line that names the fix."""

import asyncio
import sys
import tempfile
from pathlib import Path

from asyncpg import PostgresError
from sqlalchemy.exc import DBAPIError

from balcao.core.settings import DatabaseSettings
from balcao.migration import get_head_revision, read_database_revision


def check_database(settings: DatabaseSettings) -> None:
    try:
        revision = asyncio.run(read_database_revision(settings))
    except (OSError, PostgresError, DBAPIError) as error:
        cause = str(error).partition("\n")[0]
        sys.exit(f"Cannot use PostgreSQL ({cause}). Start it, or correct DATABASE_URL.")
    if revision != get_head_revision():
        sys.exit("The database's schema is not this version's. Run: python -m balcao migrate")


def check_media_directory(media_directory: Path) -> None:
    try:
        media_directory.mkdir(parents=True, exist_ok=True)
        tempfile.TemporaryFile(dir=media_directory).close()
    except OSError as error:
        sys.exit(f"Cannot write to {media_directory} ({error.strerror}). Correct MEDIA_DIRECTORY.")


def check_portal_directory(portal_directory: Path) -> None:
    if not portal_directory.is_dir():
        sys.exit(f"{portal_directory} does not exist. Run: npm run build:portal")
