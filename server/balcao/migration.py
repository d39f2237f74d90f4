from pathlib import Path

from alembic import command
from alembic.config import Config

from balcao.core.settings import DatabaseSettings

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def migrate_database(settings: DatabaseSettings) -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings}), "head")
