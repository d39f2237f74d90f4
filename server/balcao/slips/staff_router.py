from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from balcao.audit.models import AuditAction
from balcao.audit.service import record_audit
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.responses import AttachmentResponse
from balcao.jobs.schemas import JobDetail
from balcao.jobs.service import enqueue_job
from balcao.slips import lifecycle, remittances
from balcao.slips.approval_samples import build_approval_archive
from balcao.slips.models import Remittance, Slip
from balcao.slips.queries import SELECT_SLIPS
from balcao.slips.schemas import (
    RemittanceItem,
    ResentSlips,
    SlipItem,
    SlipResending,
    WaitingSlipStatus,
)
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole
from balcao.treasury.errors import BankAccountMissingError, UnionDetailsMissingError

router = APIRouter(tags=["Slips"], dependencies=[require_roles(StaffRole.TREASURY)])


@router.get("/slips")
async def list_slips(
    status: WaitingSlipStatus, session: TransactionSession, page_range: Pagination
) -> Page[SlipItem]:
    """List slips that wait for staff or for the bank. A fee's detail lists all of its slips."""
    statement = SELECT_SLIPS.where(Slip.status == status)
    return await fetch_page(session, statement, page_range, SlipItem)


@router.post("/slips/resend")
async def resend_rejected_slips(
    resending: SlipResending, session: TransactionSession, staff: CurrentStaff
) -> ResentSlips:
    """Queue rejected slips for the next remittance, which reads the members' current data."""
    slip_count = await lifecycle.resend_rejected_slips(session, resending.slip_ids)
    record_audit(session, staff, f"Reenviou {slip_count} boletos rejeitados")
    return ResentSlips(slip_count=slip_count)


@router.get("/remittances")
async def list_remittances(
    session: TransactionSession, page_range: Pagination
) -> Page[RemittanceItem]:
    statement = select(Remittance).order_by(Remittance.created_at.desc())
    return await fetch_page(session, statement, page_range, RemittanceItem)


@router.post("/remittances", status_code=202)
async def start_remittance_export(session: TransactionSession, staff: CurrentStaff) -> JobDetail:
    """Start a job whose result is `{remittanceIds}`.

    It fails with `nothing_to_remit`, `bank_account_missing` or `union_details_missing`.
    """
    return JobDetail.model_validate(
        await enqueue_job(session, remittances.REMITTANCE_JOB, staff, {})
    )


@router.post(
    "/remittances/approval-samples",
    response_class=AttachmentResponse,
    responses=declare_errors(BankAccountMissingError, UnionDetailsMissingError),
)
async def create_approval_samples(
    session: TransactionSession, staff: CurrentStaff
) -> AttachmentResponse:
    """Return a ZIP file with a test remittance and sample slips, for the bank to approve."""
    archive = await build_approval_archive(session)
    record_audit(session, staff, "Gerou os arquivos de homologação do banco")
    return AttachmentResponse(archive, "homologacao.zip")


@router.get(
    "/remittances/{remittance_id}/file",
    response_class=AttachmentResponse,
    responses=declare_errors(NotFoundError),
)
async def download_remittance(
    remittance_id: UUID, session: TransactionSession, staff: CurrentStaff, runtime: CurrentRuntime
) -> AttachmentResponse:
    remittance = await get_record(session, Remittance, remittance_id)
    description = f"Baixou a remessa {remittance.sequence_number}"
    record_audit(session, staff, description, action=AuditAction.EXPORT)
    return AttachmentResponse(await runtime.media.read(remittance.media_path), remittance.file_name)


@router.post("/remittances/{remittance_id}/void", responses=declare_errors(NotFoundError))
async def void_remittance(
    remittance_id: UUID, session: TransactionSession, staff: CurrentStaff
) -> RemittanceItem:
    """After the bank refused the whole file, queue its unanswered slips for a new remittance."""
    remittance = await remittances.void_remittance(session, remittance_id)
    record_audit(session, staff, f"Anulou a remessa {remittance.sequence_number}")
    return RemittanceItem.model_validate(remittance)
