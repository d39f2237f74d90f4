"""What a feature declares to run work in the job process; see `balcao.jobs.registry`."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.errors import ApiError
from balcao.core.runtime import Runtime, open_transaction
from balcao.jobs.models import Job
from balcao.staff.models import StaffAccount, StaffRole


class JobRefusedError(ApiError):
    """The job refused its input. Pass the cause as a Portuguese sentence, which staff read."""

    code = "job_refused"


@dataclass(frozen=True)
class JobContext:
    runtime: Runtime
    session: AsyncSession
    """The job's only transaction. The runner commits it, together with the job's status."""
    job: Job
    staff: StaffAccount | None

    @property
    def parameters(self) -> dict[str, Any]:
        return self.job.parameters

    async def report_progress(self, completed_count: int, total_count: int) -> None:
        """Commit the counts on another connection, so that the panel sees them at once."""
        async with open_transaction(self.runtime) as session:
            await session.execute(
                update(Job)
                .where(Job.id == self.job.id)
                .values(completed_count=completed_count, total_count=total_count)
            )


@dataclass(frozen=True)
class JobKind:
    name: str
    run: Callable[[JobContext], Awaitable[dict[str, Any] | None]]
    """Returns a JSON result. An `ApiError` fails the job; any other error causes a retry."""
    roles: tuple[StaffRole, ...] = ()
    """Who, besides administrators, can read the job's progress and result."""


@dataclass(frozen=True)
class PeriodicTask:
    run: Callable[[Runtime], Awaitable[None]]
    interval: timedelta
