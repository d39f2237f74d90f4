import os
from pathlib import Path
from urllib.parse import urlsplit

from pydantic import SecretStr

from balcao.core.settings import Settings

DATA_DIRECTORY = Path(__file__).parent.parent / ".data"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///balcao_dev")


def get_api_port() -> int:
    return int(os.environ.get("API_PORT", "8000"))


def get_database_name(database_url: str) -> str:
    return urlsplit(database_url).path.removeprefix("/")


def replace_database_name(database_url: str, database_name: str) -> str:
    parts = urlsplit(database_url)
    query = f"?{parts.query}" if parts.query else ""
    return f"{parts.scheme}://{parts.netloc}/{database_name}{query}"


def create_development_settings(database_name: str | None = None) -> Settings:
    """Create settings with public secrets, for DATABASE_URL or `database_name` on its server."""
    database_name = database_name or get_database_name(get_database_url())
    return Settings(
        database_url=replace_database_name(get_database_url(), database_name),
        secret_key=SecretStr("development-secret-key-for-local-use-only"),
        card_signing_key=SecretStr("de" * 32),
        media_directory=DATA_DIRECTORY / database_name,
        public_url=f"http://localhost:{get_api_port()}",
    )
