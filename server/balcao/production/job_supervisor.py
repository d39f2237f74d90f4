"""Runs the job process as a child of the server."""

import multiprocessing
import os
import signal
import threading
import time
from collections.abc import Callable

import structlog

from balcao.commands.support import run_with_runtime
from balcao.core.logging import configure_logging
from balcao.core.runtime import Runtime
from balcao.jobs.process import run_job_process

RESTART_DELAY_SECONDS = 1

logger = structlog.get_logger()


def start_job_supervisor(create_runtime: Callable[[], Runtime]) -> None:
    """Keep a job process running until this process exits. `create_runtime` must be picklable."""
    threading.Thread(target=supervise_job_process, args=(create_runtime,), daemon=True).start()


def supervise_job_process(create_runtime: Callable[[], Runtime]) -> None:
    context = multiprocessing.get_context("spawn")
    while True:
        process = context.Process(target=run_child_process, args=(create_runtime,), daemon=True)
        process.start()
        process.join()
        logger.warning("job_process_exited", exit_code=process.exitcode)
        time.sleep(RESTART_DELAY_SECONDS)


def run_child_process(create_runtime: Callable[[], Runtime]) -> None:
    configure_logging()
    threading.Thread(target=terminate_with_parent, daemon=True).start()
    run_with_runtime(create_runtime(), run_job_process)


def terminate_with_parent() -> None:
    parent = multiprocessing.parent_process()
    assert parent is not None
    parent.join()
    os.kill(os.getpid(), signal.SIGTERM)
