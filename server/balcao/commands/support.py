"""Runs a command's work with the settings of the environment."""

import asyncio
import sys
from collections.abc import Awaitable, Callable
from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings

from balcao.core.errors import ApiError
from balcao.core.runtime import Runtime
from balcao.core.settings import Settings, SmtpSettings
from balcao.mail.mailer import SmtpMailer
from balcao.notifications.gateway import LivePushGateway
from balcao.union.service import apply_union_zone

SettingsT = TypeVar("SettingsT", bound=BaseSettings)
ResultT = TypeVar("ResultT")


def describe_validation_error(error: ValidationError) -> str:
    return "; ".join(f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())


def suggest_fix(error: ValidationError) -> str:
    if any(detail["loc"][0] in ("secret_key", "card_signing_key") for detail in error.errors()):
        return "On a new deployment, run: python -m balcao generate-keys >> .env"
    return "Correct the environment or .env; see .env.example."


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config.get("env_prefix", "")
        problems = (
            f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()
        )
        sys.exit(f"Invalid configuration. {'; '.join(problems)}. {suggest_fix(error)}")


def create_runtime() -> Runtime:
    return Runtime(
        load_settings(Settings), SmtpMailer(load_settings(SmtpSettings)), LivePushGateway()
    )


def run_with_runtime(runtime: Runtime, work: Callable[[Runtime], Awaitable[ResultT]]) -> ResultT:
    async def run_and_close() -> ResultT:
        try:
            await apply_union_zone(runtime)
            return await work(runtime)
        finally:
            await runtime.database.close()

    try:
        return asyncio.run(run_and_close())
    except ApiError as error:
        sys.exit(str(error))
