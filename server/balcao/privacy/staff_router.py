from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from balcao.audit.service import record_audit
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.members.errors import IdentityUnconfirmedError
from balcao.members.models import Member
from balcao.privacy import deletion_requests
from balcao.privacy.errors import DeletionRequestClosedError
from balcao.privacy.models import DeletionRequest, DeletionStatus
from balcao.privacy.schemas import DeletionCompletion, StaffDeletionRequest
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

CLOSING_ERRORS = (NotFoundError, DeletionRequestClosedError)

router = APIRouter(
    prefix="/deletion-requests",
    tags=["Privacy"],
    dependencies=[require_roles(StaffRole.FRONT_DESK)],
)


@router.get("")
async def list_deletion_requests(
    session: TransactionSession,
    pagination: Pagination,
    status: DeletionStatus = DeletionStatus.PENDING,
) -> Page[StaffDeletionRequest]:
    """List pending requests oldest first, and closed ones newest first."""
    statement = (
        select(
            *DeletionRequest.__table__.columns,
            Member.name.label("member_name"),
            Member.registration_number,
        )
        .join_from(DeletionRequest, Member)
        .where(DeletionRequest.status == status)
        .order_by(DeletionRequest.closed_at.desc(), DeletionRequest.created_at)
    )
    return await fetch_page(session, statement, pagination, StaffDeletionRequest)


@router.post(
    "/{request_id}/completion",
    status_code=204,
    responses=declare_errors(*CLOSING_ERRORS, IdentityUnconfirmedError),
)
async def complete_deletion_request(
    request_id: UUID,
    body: DeletionCompletion,
    staff: CurrentStaff,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> None:
    member = await deletion_requests.complete_request(
        runtime, session, request_id, identity_confirmed=body.identity_confirmed
    )
    record_audit(session, staff, "Excluiu a conta, a pedido do sócio", member_id=member.id)


@router.post("/{request_id}/dismissal", status_code=204, responses=declare_errors(*CLOSING_ERRORS))
async def dismiss_deletion_request(
    request_id: UUID, staff: CurrentStaff, session: TransactionSession
) -> None:
    member = await deletion_requests.dismiss_request(session, request_id)
    record_audit(session, staff, "Arquivou um pedido de exclusão de conta", member_id=member.id)
