"""Runs the job process beside the development server."""

import multiprocessing
import os
import signal
import threading

from balcao.commands.support import run_with_runtime
from balcao.core.logging import configure_logging
from balcao.core.runtime import Runtime
from balcao.core.settings import Settings
from balcao.jobs.process import run_job_process
from balcao.notifications.gateway import LivePushGateway
from dev.fakes import RecordingMailer


def start_job_process(settings: Settings) -> None:
    context = multiprocessing.get_context("spawn")
    context.Process(target=run_jobs, args=(settings,), daemon=True).start()


def run_jobs(settings: Settings) -> None:
    configure_logging()
    threading.Thread(target=terminate_with_parent, daemon=True).start()
    run_with_runtime(Runtime(settings, RecordingMailer(), LivePushGateway()), run_job_process)


def terminate_with_parent() -> None:
    parent = multiprocessing.parent_process()
    assert parent is not None
    parent.join()
    os.kill(os.getpid(), signal.SIGTERM)
