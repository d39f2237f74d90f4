"""Six-digit codes for "Forgot password" and "First access"."""

import hmac
import secrets
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.auth.errors import InvalidAccessCodeError
from balcao.auth.models import AccessCode, CodeChannel
from balcao.core.bulk import match_any
from balcao.core.clock import get_now
from balcao.core.settings import Settings
from balcao.members.models import Member

CODE_LIFETIMES = {
    CodeChannel.EMAIL: timedelta(minutes=15),
    CodeChannel.FRONT_DESK: timedelta(days=7),
}
MAX_CODE_ATTEMPTS = 5


@dataclass(frozen=True)
class IssuedCode:
    code: str
    expires_at: datetime


def compute_code_digest(settings: Settings, cpf: str, code: str) -> bytes:
    # Keyed, because a million plain hashes are trivial to enumerate.
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"access_code:{cpf}:{code}".encode(), "sha256")


async def issue_access_code(
    session: AsyncSession,
    settings: Settings,
    member: Member,
    channel: CodeChannel,
    lifetime: timedelta | None = None,
) -> IssuedCode:
    """Create a code, replacing the member's previous one on `channel`."""
    expires_at = get_now() + (lifetime or CODE_LIFETIMES[channel])
    issued = IssuedCode(f"{secrets.randbelow(10**6):06}", expires_at)
    values = {
        "code_digest": compute_code_digest(settings, member.cpf, issued.code),
        "attempt_count": 0,
        "expires_at": issued.expires_at,
    }
    await session.execute(
        insert(AccessCode)
        .values(member_id=member.id, channel=channel, **values)
        .on_conflict_do_update(constraint="access_codes_pkey", set_=values)
    )
    return issued


async def consume_access_code(
    session: AsyncSession, settings: Settings, cpf: str, code: str
) -> Member:
    """Delete the matching code and return its locked member. A mismatch commits the attempt."""
    # The member is locked before the codes, as in every other write to them.
    member = await session.scalar(
        select(Member).filter_by(cpf=cpf, erased_at=None).with_for_update(key_share=True)
    )
    if member is None:
        raise InvalidAccessCodeError
    code_digests = await session.scalars(
        update(AccessCode)
        .where(
            AccessCode.member_id == member.id,
            AccessCode.expires_at > get_now(),
            AccessCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=AccessCode.attempt_count + 1)
        .returning(AccessCode.code_digest)
    )
    expected_digest = compute_code_digest(settings, cpf, code)
    if not any(hmac.compare_digest(digest, expected_digest) for digest in code_digests):
        await session.commit()
        raise InvalidAccessCodeError
    await revoke_access_codes(session, member.id)
    return member


async def revoke_access_codes(session: AsyncSession, member_id: UUID) -> None:
    await session.execute(delete(AccessCode).where(AccessCode.member_id == member_id))


async def revoke_emailed_codes(session: AsyncSession, member_ids: Iterable[UUID]) -> None:
    """Call when an e-mail address changes: the previous one can belong to someone else."""
    await session.execute(
        delete(AccessCode).where(
            AccessCode.channel == CodeChannel.EMAIL, match_any(AccessCode.member_id, member_ids)
        )
    )
