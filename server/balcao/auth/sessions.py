"""Member sessions and their rotating refresh tokens."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.auth.access_tokens import AccessClaims, encode_access_token
from balcao.auth.errors import InvalidRefreshTokenError
from balcao.auth.models import MemberSession, RefreshToken
from balcao.auth.schemas import TokenPair
from balcao.core.clock import get_now
from balcao.core.database import add_record
from balcao.core.digests import compute_digest
from balcao.core.settings import Settings
from balcao.live.events import LiveTopic, publish_event

SESSION_IDLE_LIFETIME = timedelta(days=90)


def issue_tokens(
    session: AsyncSession, settings: Settings, member_session: MemberSession, generation: int
) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    session.add(
        RefreshToken(
            token_digest=compute_digest(refresh_token),
            session_id=member_session.id,
            generation=generation,
        )
    )
    claims = AccessClaims(member_session.member_id, member_session.id)
    return TokenPair(
        access_token=encode_access_token(settings, claims), refresh_token=refresh_token
    )


async def start_session(session: AsyncSession, settings: Settings, member_id: UUID) -> TokenPair:
    member_session = MemberSession(
        member_id=member_id, expires_at=get_now() + SESSION_IDLE_LIFETIME
    )
    await add_record(session, member_session)
    return issue_tokens(session, settings, member_session, generation=0)


def match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    return MemberSession.id.in_(
        select(RefreshToken.session_id).where(
            RefreshToken.token_digest == compute_digest(refresh_token)
        )
    )


async def rotate_refresh_token(
    session: AsyncSession, settings: Settings, refresh_token: str
) -> TokenPair:
    """Issue a successor. `refresh_token` stays valid until one of its successors is used."""
    member_session = await session.scalar(
        select(MemberSession)
        .where(match_refresh_token(refresh_token), MemberSession.expires_at > get_now())
        .with_for_update()
    )
    token = await session.get(RefreshToken, compute_digest(refresh_token))
    if member_session is None or token is None:
        raise InvalidRefreshTokenError
    await session.execute(
        delete(RefreshToken).where(
            RefreshToken.session_id == token.session_id,
            RefreshToken.generation <= token.generation,
            RefreshToken.token_digest != token.token_digest,
        )
    )
    member_session.expires_at = get_now() + SESSION_IDLE_LIFETIME
    return issue_tokens(session, settings, member_session, token.generation + 1)


async def end_session(session: AsyncSession, refresh_token: str) -> None:
    member_id = await session.scalar(
        delete(MemberSession)
        .where(match_refresh_token(refresh_token))
        .returning(MemberSession.member_id)
    )
    if member_id is not None:
        await publish_event(session, LiveTopic.SESSION, member_id)


async def end_all_sessions(session: AsyncSession, member_id: UUID) -> None:
    await session.execute(delete(MemberSession).where(MemberSession.member_id == member_id))
    await publish_event(session, LiveTopic.SESSION, member_id)
