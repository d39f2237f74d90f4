from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.errors import ApiError
from balcao.core.passwords import verify_password
from balcao.rate_limits.errors import AccountLockedError, InvalidCredentialsError
from balcao.rate_limits.service import RateLimit, clear_attempts, count_attempt

PASSWORD_ATTEMPTS = RateLimit("password", max_attempts=5, window=timedelta(minutes=15))


async def check_password_with_lockout(
    session: AsyncSession,
    login: str,
    password: str,
    password_hash: str | None,
    mismatch_error: type[ApiError] = InvalidCredentialsError,
) -> None:
    """Raise unless `password` matches and `login` (a CPF or an e-mail address) is not locked.

    Commits `session`, which also releases its connection while the password is hashed.
    """
    attempt = await count_attempt(session, PASSWORD_ATTEMPTS, login)
    is_locked = attempt.number > PASSWORD_ATTEMPTS.max_attempts
    if not is_locked and await verify_password(password, password_hash):
        await clear_lockout(session, login)
        # Releases the counter, which other writers lock after the account.
        await session.commit()
    elif attempt.number >= PASSWORD_ATTEMPTS.max_attempts:
        raise AccountLockedError(retry_after=attempt.seconds_until_reset)
    else:
        raise mismatch_error


async def clear_lockout(session: AsyncSession, login: str) -> None:
    await clear_attempts(session, PASSWORD_ATTEMPTS, login)
