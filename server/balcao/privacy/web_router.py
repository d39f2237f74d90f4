from datetime import timedelta

from fastapi import APIRouter
from sqlalchemy import select

from balcao.core.dependencies import ClientAddress, TransactionSession
from balcao.core.errors import declare_errors
from balcao.members.models import Member
from balcao.privacy.deletion_requests import open_request
from balcao.privacy.models import DeletionSource
from balcao.privacy.schemas import WebDeletionInput
from balcao.rate_limits.errors import RateLimitedError
from balcao.rate_limits.service import RateLimit, enforce_rate_limit

REQUESTS_PER_ADDRESS = RateLimit("web_deletion", max_attempts=20, window=timedelta(hours=1))

router = APIRouter(tags=["Privacy"])


@router.post("/deletion-requests", status_code=204, responses=declare_errors(RateLimitedError))
async def request_deletion_from_web(
    body: WebDeletionInput, session: TransactionSession, client_address: ClientAddress
) -> None:
    """The reply is the same whether or not the CPF belongs to a member."""
    await enforce_rate_limit(session, REQUESTS_PER_ADDRESS, client_address)
    member_id = await session.scalar(
        select(Member.id).where(Member.cpf == body.cpf, Member.erased_at.is_(None))
    )
    if member_id is not None:
        await open_request(session, member_id, DeletionSource.WEB, body.contact)
