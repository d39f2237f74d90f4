from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_now
from balcao.core.database import get_record
from balcao.core.runtime import Runtime
from balcao.members.errors import IdentityUnconfirmedError
from balcao.members.models import Member
from balcao.privacy.erasure import erase_account
from balcao.privacy.errors import DeletionRequestClosedError
from balcao.privacy.models import DeletionRequest, DeletionSource, DeletionStatus

IS_PENDING = DeletionRequest.status == DeletionStatus.PENDING


def match_app_request(member_id: UUID) -> ColumnElement[bool]:
    return (DeletionRequest.member_id == member_id) & (DeletionRequest.source == DeletionSource.APP)


async def open_request(
    session: AsyncSession, member_id: UUID, source: DeletionSource, contact: str | None = None
) -> None:
    """Store a request, unless the member already has a pending one from `source`."""
    await session.execute(
        insert(DeletionRequest)
        .values(member_id=member_id, source=source, contact=contact)
        .on_conflict_do_nothing()
    )


async def close_requests(
    session: AsyncSession, condition: ColumnElement[bool], status: DeletionStatus
) -> None:
    await session.execute(
        update(DeletionRequest)
        .where(condition, IS_PENDING)
        .values(status=status, closed_at=get_now(), contact=None)
    )


async def lock_pending_request(
    session: AsyncSession, request_id: UUID
) -> tuple[DeletionRequest, Member]:
    request = await get_record(session, DeletionRequest, request_id)
    member = await get_record(session, Member, request.member_id, for_update=True)
    await session.refresh(request)
    if request.status is not DeletionStatus.PENDING:
        raise DeletionRequestClosedError
    return request, member


async def complete_request(
    runtime: Runtime, session: AsyncSession, request_id: UUID, *, identity_confirmed: bool
) -> Member:
    request, member = await lock_pending_request(session, request_id)
    if request.source is DeletionSource.WEB and not identity_confirmed:
        raise IdentityUnconfirmedError
    await erase_account(runtime, session, member)
    await close_requests(session, DeletionRequest.member_id == member.id, DeletionStatus.COMPLETED)
    return member


async def dismiss_request(session: AsyncSession, request_id: UUID) -> Member:
    _, member = await lock_pending_request(session, request_id)
    await close_requests(session, DeletionRequest.id == request_id, DeletionStatus.DISMISSED)
    return member
