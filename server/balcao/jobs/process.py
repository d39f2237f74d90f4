"""The job process: polls for queued jobs and runs the periodic tasks."""

import asyncio
import logging
import signal
from collections.abc import Awaitable, Callable
from datetime import UTC
from functools import partial

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from balcao.core.clock import get_now
from balcao.core.runtime import Runtime
from balcao.jobs.garbage_collection import reduce_garbage_collections
from balcao.jobs.registry import JOB_KINDS_BY_NAME, PERIODIC_TASKS
from balcao.jobs.runner import run_next_job
from balcao.union.service import apply_union_zone

POLL_INTERVAL_SECONDS = 0.4
MAX_CONCURRENT_JOBS = 3

logger = structlog.get_logger()


async def run_task(runtime: Runtime, task: Callable[[Runtime], Awaitable[object]]) -> None:
    try:
        await apply_union_zone(runtime)
        await task(runtime)
    except asyncio.CancelledError:
        logger.info("background_task_interrupted")
    except ConnectionError:
        logger.warning("database_unreachable")
    except Exception:
        logger.exception("background_task_failed")


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    # APScheduler warns of every poll that it skips while MAX_CONCURRENT_JOBS are running.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        run_task,
        "interval",
        args=(runtime, partial(run_next_job, kinds=JOB_KINDS_BY_NAME)),
        seconds=POLL_INTERVAL_SECONDS,
        max_instances=MAX_CONCURRENT_JOBS,
    )
    for task in PERIODIC_TASKS:
        scheduler.add_job(
            run_task,
            "interval",
            args=(runtime, task.run),
            seconds=task.interval.total_seconds(),
            next_run_time=get_now(),
        )
    return scheduler


async def run_job_process(runtime: Runtime) -> None:
    """Run until SIGINT or SIGTERM. A job that is interrupted runs again at the next start."""
    reduce_garbage_collections()
    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    scheduler = create_scheduler(runtime)
    scheduler.start()
    logger.info("job_process_started")
    await stop_requested.wait()
    scheduler.shutdown()
