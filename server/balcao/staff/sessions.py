import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_now
from balcao.core.digests import compute_digest
from balcao.core.errors import UnauthenticatedError
from balcao.rate_limits.lockout import check_password_with_lockout
from balcao.staff.models import StaffAccount, StaffSession
from balcao.staff.schemas import StaffCredentials

IDLE_TIMEOUT = timedelta(hours=1)
RENEWAL_INTERVAL = timedelta(minutes=1)


async def authenticate_staff(session: AsyncSession, credentials: StaffCredentials) -> StaffAccount:
    account = await session.scalar(
        select(StaffAccount).where(StaffAccount.email == credentials.email, StaffAccount.is_active)
    )
    password_hash = account.password_hash if account else None
    await check_password_with_lockout(
        session, credentials.email, credentials.password, password_hash
    )
    assert account is not None
    return account


def start_staff_session(session: AsyncSession, staff_id: UUID) -> str:
    token = secrets.token_urlsafe(32)
    session.add(
        StaffSession(
            token_digest=compute_digest(token),
            staff_id=staff_id,
            expires_at=get_now() + IDLE_TIMEOUT,
        )
    )
    return token


async def resume_staff_session(session: AsyncSession, token: str) -> StaffAccount:
    """Return the active account that `token` belongs to, and postpone its idle timeout."""
    now = get_now()
    result = await session.execute(
        select(StaffSession, StaffAccount)
        .join(StaffAccount)
        .where(
            StaffSession.token_digest == compute_digest(token),
            StaffSession.expires_at > now,
            StaffAccount.is_active,
        )
    )
    row = result.one_or_none()
    if row is None:
        raise UnauthenticatedError
    staff_session, account = row
    if now + IDLE_TIMEOUT - staff_session.expires_at > RENEWAL_INTERVAL:
        staff_session.expires_at = now + IDLE_TIMEOUT
        await session.commit()
    return account


async def end_staff_session(session: AsyncSession, token: str) -> None:
    await session.execute(
        delete(StaffSession).where(StaffSession.token_digest == compute_digest(token))
    )


async def end_account_sessions(
    session: AsyncSession, staff_id: UUID, kept_token: str | None = None
) -> None:
    statement = delete(StaffSession).where(StaffSession.staff_id == staff_id)
    if kept_token is not None:
        statement = statement.where(StaffSession.token_digest != compute_digest(kept_token))
    await session.execute(statement)
