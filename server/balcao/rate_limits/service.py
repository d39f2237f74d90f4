"""Counts attempts in PostgreSQL, so that a limit holds across workers and concurrent requests."""

import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_now
from balcao.core.digests import compute_digest
from balcao.rate_limits.errors import RateLimitedError
from balcao.rate_limits.models import AttemptCounter


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_attempts` within `window`. The last one starts a block that lasts `window`."""

    name: str
    max_attempts: int
    window: timedelta

    def compute_key_digest(self, subject: str) -> bytes:
        return compute_digest(f"{self.name}:{subject}")


@dataclass(frozen=True)
class Attempt:
    number: int
    seconds_until_reset: int


async def count_attempt(session: AsyncSession, limit: RateLimit, subject: str) -> Attempt:
    """Count an attempt and commit `session`, so that a later rollback cannot undo the count."""
    now = get_now()
    has_expired = AttemptCounter.expires_at <= now
    reaches_limit = AttemptCounter.attempt_count + 1 == limit.max_attempts
    result = await session.execute(
        insert(AttemptCounter)
        .values(
            key_digest=limit.compute_key_digest(subject),
            attempt_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_digest],
            set_={
                "attempt_count": case((has_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case(
                    (has_expired | reaches_limit, now + limit.window),
                    else_=AttemptCounter.expires_at,
                ),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    await session.commit()
    remaining_time = min(expires_at - now, limit.window)
    return Attempt(attempt_count, math.ceil(remaining_time.total_seconds()))


async def enforce_rate_limit(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    """Raise `RateLimitedError` past `limit`. Commits `session`: call it before any write."""
    attempt = await count_attempt(session, limit, subject)
    if attempt.number > limit.max_attempts:
        raise RateLimitedError(retry_after=attempt.seconds_until_reset)


async def clear_attempts(session: AsyncSession, limit: RateLimit, subject: str) -> None:
    key_digest = limit.compute_key_digest(subject)
    await session.execute(delete(AttemptCounter).where(AttemptCounter.key_digest == key_digest))
