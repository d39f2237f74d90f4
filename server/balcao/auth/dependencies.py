from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from sqlalchemy import select

from balcao.auth.access_tokens import AccessClaims, decode_access_token
from balcao.auth.models import MemberSession
from balcao.auth.revocation import check_session_is_live
from balcao.core.dependencies import TransactionSession, get_app_runtime
from balcao.core.errors import UnauthenticatedError
from balcao.members.models import Member


class MemberBearer(HTTPBearer):
    """The Bearer scheme, resolved to the claims of a live session's access token."""

    async def __call__(self, request: Request) -> AccessClaims:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError
        runtime = get_app_runtime(request)
        token = decode_access_token(runtime.settings, credentials.credentials)
        await check_session_is_live(runtime.database, request.app.state.live_hub, token)
        return token.claims


CurrentClaims = Annotated[AccessClaims, Depends(MemberBearer(auto_error=False))]


async def lock_current_member(claims: CurrentClaims, session: TransactionSession) -> Member:
    member = await session.scalar(
        select(Member)
        .join(MemberSession)
        .where(MemberSession.id == claims.session_id, Member.erased_at.is_(None))
        .with_for_update(of=Member, key_share=True)
    )
    if member is None:
        raise UnauthenticatedError("The access token's session has ended.")
    return member


# For writes: checks the session in the transaction, and locks the row to serialize writes.
CurrentMember = Annotated[Member, Depends(lock_current_member)]
