"""Runs the job process beside the development server."""

from functools import partial

from balcao.core.runtime import Runtime
from balcao.core.settings import Settings
from balcao.notifications.gateway import LivePushGateway
from balcao.production.job_supervisor import start_job_supervisor
from dev.fakes import RecordingMailer


def create_job_runtime(settings: Settings) -> Runtime:
    return Runtime(settings, RecordingMailer(), LivePushGateway())


def start_job_process(settings: Settings) -> None:
    start_job_supervisor(partial(create_job_runtime, settings))
