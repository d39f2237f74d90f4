"""Refuses the access token of an ended session, without a query for the other tokens."""

from sqlalchemy import bindparam, select

from balcao.auth.access_tokens import AccessToken
from balcao.auth.models import MemberSession
from balcao.core.database import Database
from balcao.core.errors import UnauthenticatedError
from balcao.live.hub import LiveHub

SELECT_SESSION = select(MemberSession.id).where(MemberSession.id == bindparam("session_id"))


async def check_session_is_live(database: Database, hub: LiveHub, token: AccessToken) -> None:
    if not hub.can_session_have_ended(token.claims.member_id, since=token.issued_at):
        return
    if not await database.read_rows(SELECT_SESSION, {"session_id": token.claims.session_id}):
        raise UnauthenticatedError("The access token's session has ended.")
