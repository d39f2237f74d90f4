import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from balcao.core.clock import get_now
from balcao.jobs.cleanup import delete_expired_rows
from balcao.jobs.kinds import JobKind, JobRefusedError
from balcao.jobs.registry import JOB_KINDS_BY_NAME
from balcao.jobs.runner import run_next_job
from balcao.jobs.service import enqueue_job
from balcao.members.models import Employer
from balcao.rate_limits.models import AttemptCounter
from balcao.staff.models import StaffRole


@pytest.fixture
def enqueue(session, monkeypatch):
    """Queue a treasury job that adds an employer and then runs `finish`."""

    async def enqueue_with(finish):
        async def add_employer(context):
            context.session.add(Employer(name=context.parameters["name"]))
            await context.session.flush()
            return await finish(context)

        kind = JobKind("add_employer", add_employer, roles=(StaffRole.TREASURY,))
        monkeypatch.setitem(JOB_KINDS_BY_NAME, kind.name, kind)
        job = await enqueue_job(session, kind, None, {"name": "Lojas Girassol"})
        await session.commit()
        return job

    return enqueue_with


async def count_employers(session):
    return await session.scalar(select(func.count(Employer.id)))


async def return_result(context):
    return {"addedCount": 1}


async def test_job_commits_its_work_with_its_result(enqueue, runtime, session):
    await enqueue(return_result)

    job = await run_next_job(runtime, JOB_KINDS_BY_NAME)

    assert (job.status, job.result) == ("succeeded", {"addedCount": 1})
    assert await count_employers(session) == 1


async def test_refused_job_keeps_its_cause_and_none_of_its_work(enqueue, runtime, session):
    async def refuse(context):
        raise JobRefusedError("O arquivo está vazio.")

    await enqueue(refuse)

    job = await run_next_job(runtime, JOB_KINDS_BY_NAME)

    assert (job.status, job.error_cause) == ("failed", "O arquivo está vazio.")
    assert await count_employers(session) == 0


async def test_refused_job_leaves_no_file(enqueue, runtime):
    async def save_and_refuse(context):
        await runtime.media.save(b"rows", ".xlsx")
        raise JobRefusedError("O arquivo está vazio.")

    await enqueue(save_and_refuse)

    await run_next_job(runtime, JOB_KINDS_BY_NAME)

    assert list(runtime.media.directory.rglob("*.xlsx")) == []


async def test_concurrent_runners_run_a_job_once(enqueue, runtime, session):
    await enqueue(return_result)

    await asyncio.gather(*(run_next_job(runtime, JOB_KINDS_BY_NAME) for _ in range(4)))

    assert await count_employers(session) == 1


async def test_interrupted_job_runs_again_and_applies_once(enqueue, runtime, session):
    started = asyncio.Event()

    async def block_on_first_attempt(context):
        if not started.is_set():
            started.set()
            await asyncio.Future()

    await enqueue(block_on_first_attempt)
    first_attempt = asyncio.create_task(run_next_job(runtime, JOB_KINDS_BY_NAME))
    await started.wait()
    first_attempt.cancel()
    await asyncio.wait([first_attempt])

    job = await run_next_job(runtime, JOB_KINDS_BY_NAME)

    assert job.status == "succeeded"
    assert await count_employers(session) == 1


async def test_job_fails_after_three_crashes(enqueue, runtime):
    async def crash(context):
        raise ZeroDivisionError

    await enqueue(crash)
    for _ in range(3):
        with pytest.raises(ZeroDivisionError):
            await run_next_job(runtime, JOB_KINDS_BY_NAME)

    job = await run_next_job(runtime, JOB_KINDS_BY_NAME)

    assert (job.status, job.error_code) == ("failed", "internal_error")


async def test_progress_is_visible_while_the_job_runs(enqueue, runtime, create_staff_client):
    client = await create_staff_client(StaffRole.TREASURY)

    async def poll_own_progress(context):
        await context.report_progress(3, 10)
        return (await client.get(f"/staff/jobs/{context.job.id}")).json()

    await enqueue(poll_own_progress)

    polled = (await run_next_job(runtime, JOB_KINDS_BY_NAME)).result

    assert (polled["status"], polled["completedCount"], polled["totalCount"]) == ("running", 3, 10)


async def test_another_role_cannot_read_the_job(enqueue, create_staff_client):
    job = await enqueue(return_result)
    client = await create_staff_client(StaffRole.CLINIC)

    response = await client.get(f"/staff/jobs/{job.id}")

    assert response.status_code == 403


async def test_cleanup_deletes_only_expired_rows(runtime, session):
    for key, offset in ((b"expired", -1), (b"current", 1)):
        expires_at = get_now() + timedelta(hours=offset)
        session.add(AttemptCounter(key_digest=key, attempt_count=1, expires_at=expires_at))
    await session.commit()

    await delete_expired_rows(runtime)

    assert list(await session.scalars(select(AttemptCounter.key_digest))) == [b"current"]
