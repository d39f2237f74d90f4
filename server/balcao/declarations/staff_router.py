from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from balcao.audit.models import AuditAction
from balcao.audit.service import record_audit
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, PayloadTooLargeError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.search import SearchText
from balcao.declarations import workflow
from balcao.declarations.errors import DeclarationStatusChangedError
from balcao.declarations.models import OPEN_STATUSES, DeclarationRequest, DeclarationStatus
from balcao.declarations.schemas import (
    DeclarationDraft,
    DeclarationRejection,
    GenerationInput,
    StaffDeclaration,
)
from balcao.media.errors import InvalidPdfError, StorageUnavailableError
from balcao.media.router import build_file_response
from balcao.media.uploads import read_pdf_upload
from balcao.members.schemas import MemberFilter
from balcao.members.search import build_member_conditions
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

TRANSITION_ERRORS = (NotFoundError, DeclarationStatusChangedError)

router = APIRouter(
    prefix="/declarations",
    tags=["StaffDeclarations"],
    dependencies=[require_roles(StaffRole.FRONT_DESK)],
)


@router.get("")
async def list_declaration_requests(
    session: TransactionSession,
    page_range: Pagination,
    status: DeclarationStatus | Literal["open", "all"] = "open",
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    q: SearchText | None = None,
) -> Page[StaffDeclaration]:
    """List unfinished requests oldest first, as a queue, and any other selection newest first."""
    statement = workflow.SELECT_REQUESTS
    if status != "all":
        statuses = OPEN_STATUSES if status == "open" else [status]
        statement = statement.where(DeclarationRequest.status.in_(statuses))
    if member_id:
        statement = statement.where(DeclarationRequest.member_id == member_id)
    if q:
        conditions = build_member_conditions(MemberFilter(q=q))
        statement = statement.join(DeclarationRequest.member).where(*conditions)
    is_queue = status in ("open", *OPEN_STATUSES)
    order = (
        DeclarationRequest.created_at.asc() if is_queue else DeclarationRequest.created_at.desc()
    )
    return await fetch_page(session, statement.order_by(order), page_range, StaffDeclaration)


@router.get("/{request_id}", responses=declare_errors(NotFoundError))
async def get_declaration_request(
    request_id: UUID, session: TransactionSession
) -> StaffDeclaration:
    return StaffDeclaration.model_validate(await workflow.get_request(session, request_id))


@router.get("/{request_id}/draft", responses=declare_errors(NotFoundError))
async def get_declaration_draft(request_id: UUID, session: TransactionSession) -> DeclarationDraft:
    return DeclarationDraft(text=await workflow.build_draft_text(session, request_id))


@router.get(
    "/{request_id}/file", response_class=FileResponse, responses=declare_errors(NotFoundError)
)
async def download_declaration(
    request_id: UUID, staff: CurrentStaff, session: TransactionSession, runtime: CurrentRuntime
) -> FileResponse:
    request = await workflow.get_request(session, request_id)
    if request.file_path is None:
        raise NotFoundError("The request has no file.")
    record_audit(
        session,
        staff,
        "Baixou uma declaração",
        member_id=request.member_id,
        action=AuditAction.EXPORT,
    )
    return await build_file_response(runtime.media.get_file_path(request.file_path), "no-store")


@router.post("/{request_id}/start", status_code=204, responses=declare_errors(*TRANSITION_ERRORS))
async def start_declaration(
    request_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    await workflow.start_request(session, staff, request_id)


@router.post("/{request_id}/reject", status_code=204, responses=declare_errors(*TRANSITION_ERRORS))
async def reject_declaration(
    request_id: UUID, body: DeclarationRejection, staff: CurrentStaff, session: TransactionSession
) -> None:
    await workflow.reject_request(session, staff, request_id, body.reason)


@router.post(
    "/{request_id}/generate",
    status_code=204,
    responses=declare_errors(*TRANSITION_ERRORS, StorageUnavailableError),
)
async def generate_declaration(
    request_id: UUID,
    body: GenerationInput,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> None:
    await workflow.generate_document(runtime, session, staff, request_id, body.text)


@router.put(
    "/{request_id}/file",
    status_code=204,
    responses=declare_errors(
        *TRANSITION_ERRORS, InvalidPdfError, PayloadTooLargeError, StorageUnavailableError
    ),
)
async def upload_declaration(
    request_id: UUID,
    file: UploadFile,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> None:
    pdf = await read_pdf_upload(file)
    await workflow.attach_document(runtime, session, staff, request_id, pdf)
