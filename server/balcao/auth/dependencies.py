from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from sqlalchemy import select

from balcao.auth.access_tokens import AccessClaims, decode_access_token
from balcao.auth.models import MemberSession
from balcao.core.dependencies import TransactionSession, get_app_runtime
from balcao.core.errors import UnauthenticatedError
from balcao.members.models import Member


class MemberBearer(HTTPBearer):
    """The Bearer scheme, resolved to the access token's claims without a query."""

    async def __call__(self, request: Request) -> AccessClaims:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError
        return decode_access_token(get_app_runtime(request).settings, credentials.credentials)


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


# For writes: requires a live session, and locks the row so that one member's writes are serial.
CurrentMember = Annotated[Member, Depends(lock_current_member)]
