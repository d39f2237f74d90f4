"""The development server: a migrated and seeded database, and fakes for outside services."""

import os
from typing import Annotated

import typer
import uvicorn

from balcao.commands.support import run_with_runtime
from balcao.core.logging import configure_logging
from balcao.core.runtime import Runtime
from balcao.notifications.gateway import LivePushGateway
from dev.app import create_development_app
from dev.database import prepare_database
from dev.fakes import RecordingMailer
from dev.jobs import start_job_process
from dev.seed import seed_demo_once
from dev.settings import create_development_settings, get_api_port


def run_server(
    reset: Annotated[bool, typer.Option(help="Drop the database and seed it again.")] = False,
) -> None:
    configure_logging()
    settings = create_development_settings()
    prepare_database(settings, reset=reset)
    run_with_runtime(Runtime(settings, RecordingMailer(), LivePushGateway()), seed_demo_once)
    start_job_process(settings)
    host, port = os.environ.get("API_HOST", "127.0.0.1"), get_api_port()
    app = create_development_app(settings)
    typer.echo(f"API: http://{host}:{port}")
    uvicorn.run(app, host=host, port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_server)
