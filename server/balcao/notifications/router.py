from uuid import UUID

from fastapi import APIRouter

from balcao.auth.dependencies import CurrentClaims, CurrentMember
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, UnauthenticatedError, declare_errors
from balcao.live.events import LiveTopic, publish_event
from balcao.middleware.public_cache import PUBLIC_READ
from balcao.notifications import inbox
from balcao.notifications.schemas import InboxPage, InboxReadInput

router = APIRouter(tags=["Notifications"])


@router.get("/notifications", responses=declare_errors(UnauthenticatedError))
async def list_notifications(
    claims: CurrentClaims, runtime: CurrentRuntime, cursor: UUID | None = None
) -> InboxPage:
    return await inbox.fetch_inbox_page(runtime.database, claims.member_id, cursor)


@router.get("/notices", dependencies=[PUBLIC_READ])
async def list_public_notices(runtime: CurrentRuntime, cursor: UUID | None = None) -> InboxPage:
    """A visitor's inbox. `isRead` is always false, because the device keeps that state."""
    return await inbox.fetch_inbox_page(runtime.database, None, cursor)


@router.put(
    "/notifications/read-marker",
    status_code=204,
    responses=declare_errors(UnauthenticatedError, NotFoundError),
)
async def mark_notifications_read(
    body: InboxReadInput, member: CurrentMember, session: TransactionSession
) -> None:
    await inbox.mark_inbox_read(session, member.id, body.newest_id)
    await publish_event(session, LiveTopic.NOTIFICATIONS, member.id)
