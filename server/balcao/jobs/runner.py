"""Claims and runs queued jobs.

A job's work and its final status commit in one transaction, which holds an advisory lock on the
job. If the process dies, PostgreSQL rolls the work back and releases the lock, and the next poll
finds the job unfinished and runs it again.
"""

from collections.abc import Mapping

import structlog
from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_now
from balcao.core.errors import ApiError, InternalError
from balcao.core.runtime import Runtime, get_after_commit_tasks, open_transaction
from balcao.jobs.kinds import JobContext, JobKind, JobRefusedError
from balcao.jobs.models import Job, JobStatus
from balcao.media.store import delete_saved_files_on_error
from balcao.staff.models import StaffAccount
from balcao.union.service import apply_union_zone

MAX_ATTEMPT_COUNT = 3

logger = structlog.get_logger()


async def run_next_job(runtime: Runtime, kinds: Mapping[str, JobKind]) -> Job | None:
    """Run the oldest unfinished job that no process is running, and return it."""
    async with open_transaction(runtime) as session:
        job = await claim_next_job(session)
        if job is None:
            return None
        if job.attempt_count < MAX_ATTEMPT_COUNT:
            await record_attempt(runtime, job)
            await execute_job(runtime, session, job, kinds[job.kind])
        else:
            mark_job_failed(job, InternalError())
        job.finished_at = get_now()
    logger.info("job_finished", job_id=str(job.id), kind=job.kind, status=job.status)
    return job


async def claim_next_job(session: AsyncSession) -> Job | None:
    unfinished_ids = select(Job.id).where(Job.finished_at.is_(None)).order_by(Job.created_at)
    for job_id in await session.scalars(unfinished_ids):
        if await session.scalar(select(func.pg_try_advisory_xact_lock(job_id.int >> 65))):
            # The lock's previous holder may have finished the job since the first statement.
            job = await session.get_one(Job, job_id)
            if job.finished_at is None:
                return job
    return None


async def record_attempt(runtime: Runtime, job: Job) -> None:
    """Commit the attempt apart from the work, so that a job that kills its process ends."""
    async with open_transaction(runtime) as session:
        await session.execute(
            update(Job)
            .where(Job.id == job.id)
            .values(status=JobStatus.RUNNING, attempt_count=Job.attempt_count + 1)
        )


async def execute_job(runtime: Runtime, session: AsyncSession, job: Job, kind: JobKind) -> None:
    await apply_union_zone(runtime)
    staff = await session.get(StaffAccount, job.staff_id) if job.staff_id else None
    try:
        with delete_saved_files_on_error():
            async with session.begin_nested():
                result = await kind.run(JobContext(runtime, session, job, staff))
    except ApiError as error:
        get_after_commit_tasks(session).clear()
        await session.refresh(job)
        mark_job_failed(job, error)
    else:
        job.status = JobStatus.SUCCEEDED
        job.result = result


def mark_job_failed(job: Job, error: ApiError) -> None:
    job.status = JobStatus.FAILED
    job.error_code = error.code
    job.error_cause = str(error) if isinstance(error, JobRefusedError) else None
