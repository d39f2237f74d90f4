from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from balcao.auth.access_codes import CODE_LIFETIMES, issue_access_code, revoke_access_codes
from balcao.auth.models import CodeChannel
from balcao.auth.schemas import MemberCredentials
from balcao.auth.sessions import end_all_sessions
from balcao.core.passwords import hash_password
from balcao.core.runtime import Runtime
from balcao.mail.service import queue_email
from balcao.members.models import Member
from balcao.rate_limits.errors import InvalidCredentialsError
from balcao.rate_limits.lockout import check_password_with_lockout, clear_lockout
from balcao.rate_limits.service import RateLimit, enforce_rate_limit

CODE_REQUESTS_PER_CPF = RateLimit("code_cpf", max_attempts=3, window=timedelta(minutes=15))
DAILY_CODE_REQUESTS_PER_CPF = RateLimit("code_cpf_daily", max_attempts=10, window=timedelta(days=1))
# Carriers put many members behind one address.
CODE_REQUESTS_PER_ADDRESS = RateLimit("code_address", max_attempts=300, window=timedelta(minutes=5))

CODE_TEXT = """Seu código para criar uma senha no aplicativo Balcão é:

{code}

Ele vale por 15 minutos. Não passe este código a ninguém.
Se você não pediu o código, ignore esta mensagem: sua senha continua a mesma."""


async def authenticate_member(session: AsyncSession, credentials: MemberCredentials) -> Member:
    statement = select(Member).where(Member.cpf == credentials.cpf)
    password_hash = await session.scalar(statement.with_only_columns(Member.password_hash))
    await check_password_with_lockout(session, credentials.cpf, credentials.password, password_hash)
    # A password change during the check must not leave a session from the old password.
    member = await session.scalar(
        statement.where(Member.password_hash == password_hash).with_for_update(read=True)
    )
    if member is None:
        raise InvalidCredentialsError
    return member


async def set_member_password(session: AsyncSession, member: Member, password: str) -> None:
    """Store `password`, end every session of `member` and lift any lockout."""
    await clear_lockout(session, member.cpf)
    member.password_hash = await hash_password(password)
    await end_all_sessions(session, member.id)


async def remove_member_credentials(session: AsyncSession, member: Member) -> None:
    member.password_hash = None
    await revoke_access_codes(session, member.id)
    await end_all_sessions(session, member.id)


async def find_member_with_own_email(session: AsyncSession, cpf: str) -> Member | None:
    """Find the member with `cpf`, unless their address is missing or shared with another."""
    other = aliased(Member)
    is_email_shared = exists().where(other.email == Member.email, other.id != Member.id)
    return await session.scalar(
        select(Member).where(Member.cpf == cpf, Member.email.is_not(None), ~is_email_shared)
    )


async def send_access_code(
    runtime: Runtime, session: AsyncSession, cpf: str, client_address: str
) -> None:
    await enforce_rate_limit(session, CODE_REQUESTS_PER_ADDRESS, client_address)
    await enforce_rate_limit(session, CODE_REQUESTS_PER_CPF, cpf)
    await enforce_rate_limit(session, DAILY_CODE_REQUESTS_PER_CPF, cpf)
    member = await find_member_with_own_email(session, cpf)
    if member is None:
        return
    issued = await issue_access_code(session, runtime.settings, member, CodeChannel.EMAIL)
    subject, text = "Seu código de acesso ao Balcão", CODE_TEXT.format(code=issued.code)
    await queue_email(runtime, session, member, subject, text, CODE_LIFETIMES[CodeChannel.EMAIL])
