import typer
import uvicorn

from balcao.commands.support import create_runtime, load_settings
from balcao.core.logging import configure_logging
from balcao.core.settings import ServerSettings, Settings, SmtpSettings
from balcao.production import checks
from balcao.production.job_supervisor import start_job_supervisor

MAX_WEBSOCKET_MESSAGE_BYTES = 1024
# Longer than a proxy keeps an idle connection, so that it never reuses one that is closing.
KEEP_ALIVE_SECONDS = 130
SHUTDOWN_TIMEOUT_SECONDS = 15
WORKER_PING_TIMEOUT_SECONDS = 60

commands = typer.Typer()


@commands.command(name="serve")
def run_server() -> None:
    """Run the API's workers, the built portal and the job process."""
    settings = load_settings(Settings)
    server_settings = load_settings(ServerSettings)
    load_settings(SmtpSettings)
    checks.check_database(settings)
    checks.check_media_directory(settings.media_directory)
    checks.check_portal_directory(server_settings.portal_directory)
    configure_logging()
    if server_settings.run_jobs:
        start_job_supervisor(create_runtime)
    run_workers("balcao.production.app:create_production_app", server_settings)


def run_workers(app_factory: str, settings: ServerSettings) -> None:
    uvicorn.run(
        app_factory,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.worker_count,
        forwarded_allow_ips=settings.trusted_proxies,
        access_log=False,
        log_config=None,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_PING_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )
