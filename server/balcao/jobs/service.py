from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.database import add_record
from balcao.jobs.kinds import JobKind
from balcao.jobs.models import Job
from balcao.staff.models import StaffAccount


async def enqueue_job(
    session: AsyncSession, kind: JobKind, staff: StaffAccount | None, parameters: dict[str, Any]
) -> Job:
    """Add a job that starts once `session` commits. `parameters` holds only JSON values."""
    job = Job(kind=kind.name, staff_id=staff.id if staff else None, parameters=parameters)
    return await add_record(session, job)
