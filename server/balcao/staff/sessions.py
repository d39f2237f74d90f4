import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_now
from balcao.core.digests import compute_digest
from balcao.core.errors import UnauthenticatedError
from balcao.rate_limits.errors import InvalidCredentialsError
from balcao.rate_limits.lockout import check_password_with_lockout
from balcao.staff.models import StaffAccount, StaffSession
from balcao.staff.schemas import StaffCredentials

IDLE_TIMEOUT = timedelta(hours=1)
RENEWAL_INTERVAL = timedelta(minutes=1)


async def authenticate_staff(session: AsyncSession, credentials: StaffCredentials) -> StaffAccount:
    statement = select(StaffAccount).filter_by(email=credentials.email, is_active=True)
    password_hash = await session.scalar(statement.with_only_columns(StaffAccount.password_hash))
    await check_password_with_lockout(
        session, credentials.email, credentials.password, password_hash
    )
    # A password reset during the check must not leave a session from the old password.
    account = await session.scalar(
        statement.filter_by(password_hash=password_hash).with_for_update(read=True)
    )
    if account is None:
        raise InvalidCredentialsError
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
        # An ORM flush would raise if a concurrent sign-out had deleted the row.
        await session.execute(
            update(StaffSession)
            .filter_by(token_digest=staff_session.token_digest)
            .values(expires_at=now + IDLE_TIMEOUT)
        )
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
