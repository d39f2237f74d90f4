from typing import Any

from fastapi import APIRouter
from sqlalchemy import select

from balcao.auth.dependencies import CurrentClaims, CurrentMember
from balcao.core.dependencies import ReadSession, TransactionSession
from balcao.core.errors import UnauthenticatedError, declare_errors
from balcao.privacy import deletion_requests
from balcao.privacy.export import collect_member_data
from balcao.privacy.models import DeletionRequest, DeletionSource, DeletionStatus
from balcao.privacy.schemas import OwnDeletionRequest

router = APIRouter(prefix="/me", tags=["Privacy"], responses=declare_errors(UnauthenticatedError))


@router.get("/data-export")
async def export_my_data(member: CurrentMember, session: TransactionSession) -> dict[str, Any]:
    """Return the member's records as one document, with a section per feature."""
    return await collect_member_data(session, member.id)


@router.get("/deletion-request")
async def get_deletion_request(claims: CurrentClaims, session: ReadSession) -> OwnDeletionRequest:
    requested_at = await session.scalar(
        select(DeletionRequest.created_at).where(
            deletion_requests.match_app_request(claims.member_id), deletion_requests.IS_PENDING
        )
    )
    return OwnDeletionRequest(requested_at=requested_at)


@router.put("/deletion-request", status_code=204)
async def request_account_deletion(member: CurrentMember, session: TransactionSession) -> None:
    await deletion_requests.open_request(session, member.id, DeletionSource.APP)


@router.delete("/deletion-request", status_code=204)
async def withdraw_deletion_request(member: CurrentMember, session: TransactionSession) -> None:
    await deletion_requests.close_requests(
        session, deletion_requests.match_app_request(member.id), DeletionStatus.DISMISSED
    )
