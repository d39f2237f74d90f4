from uuid import UUID

from fastapi import APIRouter

from balcao.audit.models import AuditAction
from balcao.audit.service import record_audit
from balcao.core.clock import get_union_today
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.jobs.models import Job
from balcao.jobs.schemas import JobDetail
from balcao.jobs.service import enqueue_job
from balcao.member_spreadsheets.exporting import MEMBER_EXPORT_JOB
from balcao.members.schemas import MemberFilter
from balcao.spreadsheets.limits import format_count
from balcao.spreadsheets.responses import XlsxResponse
from balcao.staff.dependencies import CurrentStaff, require_roles

router = APIRouter(tags=["Members"], dependencies=[require_roles(*MEMBER_EXPORT_JOB.roles)])


@router.post("/member-exports", status_code=202)
async def start_member_export(
    member_filter: MemberFilter, session: TransactionSession, staff: CurrentStaff
) -> JobDetail:
    job = await enqueue_job(
        session, MEMBER_EXPORT_JOB, staff, member_filter.model_dump(mode="json")
    )
    return JobDetail.model_validate(job)


@router.get(
    "/member-exports/{job_id}", response_class=XlsxResponse, responses=declare_errors(NotFoundError)
)
async def download_member_export(
    job_id: UUID, runtime: CurrentRuntime, session: TransactionSession, staff: CurrentStaff
) -> XlsxResponse:
    job = await get_record(session, Job, job_id)
    if job.kind != MEMBER_EXPORT_JOB.name or job.result is None:
        raise NotFoundError(f"Job {job_id} is not a finished member export.")
    description = f"Exportou a planilha de sócios (linhas: {format_count(job.result['rowCount'])})"
    record_audit(session, staff, description, action=AuditAction.EXPORT)
    workbook = await runtime.media.read(job.result["mediaPath"])
    return XlsxResponse(workbook, f"socios-{get_union_today()}.xlsx")
