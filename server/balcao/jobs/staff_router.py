from uuid import UUID

from fastapi import APIRouter

from balcao.core.database import get_record
from balcao.core.dependencies import TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.jobs.models import Job
from balcao.jobs.registry import JOB_KINDS_BY_NAME
from balcao.jobs.schemas import JobDetail
from balcao.staff.dependencies import CurrentStaff, check_role

router = APIRouter(tags=["Jobs"])


@router.get("/jobs/{job_id}", responses=declare_errors(NotFoundError))
async def get_job(job_id: UUID, session: TransactionSession, staff: CurrentStaff) -> JobDetail:
    job = await get_record(session, Job, job_id)
    check_role(staff, *JOB_KINDS_BY_NAME[job.kind].roles)
    return JobDetail.model_validate(job)
