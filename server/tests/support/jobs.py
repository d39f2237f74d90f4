from balcao.commands.support import run_with_runtime
from dev.jobs import create_job_runtime


def run_task(settings, task):
    """Run a periodic task with only the modules that the job process imports."""
    run_with_runtime(create_job_runtime(settings), task)
