import typer

from balcao.commands import support
from balcao.core.logging import configure_logging
from balcao.jobs.process import run_job_process

commands = typer.Typer()


@commands.command()
def run_jobs() -> None:
    """Run the job process: imports, billing, delivery retries and cleanup."""
    configure_logging()
    support.run_with_runtime(support.create_runtime(), run_job_process)
