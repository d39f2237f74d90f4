from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_file=".env", extra="ignore", hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=2)


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    card_signing_key: SecretStr = Field(
        min_length=64, max_length=64, description="Ed25519 seed, in hexadecimal."
    )
    media_directory: Path
    public_url: str = Field(pattern=r"^https?://[^/]+$")

    @field_validator("card_signing_key")
    @classmethod
    def check_hexadecimal(cls, key: SecretStr) -> SecretStr:
        bytes.fromhex(key.get_secret_value())
        return key


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_file=".env", extra="ignore", hide_input_in_errors=True
    )

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    sender: str


class ServerSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SERVER_", env_file=".env", extra="ignore")

    host: str = "127.0.0.1"
    port: int = Field(default=8000, ge=1, le=65535)
    worker_count: int = Field(default=2, ge=1)
    trusted_proxies: str = "127.0.0.1,::1"
    run_jobs: bool = True
    portal_directory: Path = Path(__file__).parents[3] / "portal" / "dist"
