from fastapi import APIRouter

from balcao.auth import service, sessions
from balcao.auth.access_codes import consume_access_code
from balcao.auth.errors import InvalidAccessCodeError, InvalidRefreshTokenError
from balcao.auth.schemas import (
    AccessCodeRedemption,
    AccessCodeRequest,
    MemberCredentials,
    RefreshTokenInput,
    TokenPair,
)
from balcao.core.dependencies import ClientAddress, CurrentRuntime, TransactionSession
from balcao.core.errors import declare_errors
from balcao.rate_limits.errors import AccountLockedError, InvalidCredentialsError, RateLimitedError

router = APIRouter(prefix="/auth", tags=["Auth"])


@router.post("/login", responses=declare_errors(InvalidCredentialsError, AccountLockedError))
async def sign_in(
    credentials: MemberCredentials, session: TransactionSession, runtime: CurrentRuntime
) -> TokenPair:
    member = await service.authenticate_member(session, credentials)
    return await sessions.start_session(session, runtime.settings, member.id)


@router.post("/refresh", responses=declare_errors(InvalidRefreshTokenError))
async def refresh_tokens(
    body: RefreshTokenInput, session: TransactionSession, runtime: CurrentRuntime
) -> TokenPair:
    return await sessions.rotate_refresh_token(session, runtime.settings, body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(body: RefreshTokenInput, session: TransactionSession) -> None:
    await sessions.end_session(session, body.refresh_token)


@router.post("/reset", status_code=204, responses=declare_errors(RateLimitedError))
async def request_access_code(
    body: AccessCodeRequest,
    session: TransactionSession,
    runtime: CurrentRuntime,
    client_address: ClientAddress,
) -> None:
    """E-mail a code. The reply is the same whether or not the CPF belongs to a member."""
    await service.send_access_code(runtime, session, body.cpf, client_address)


@router.post("/reset/confirm", responses=declare_errors(InvalidAccessCodeError))
async def redeem_access_code(
    body: AccessCodeRedemption, session: TransactionSession, runtime: CurrentRuntime
) -> TokenPair:
    """Set the password with a code from an e-mail or the front desk, and sign in."""
    member = await consume_access_code(session, runtime.settings, body.cpf, body.code)
    await service.set_member_password(session, member, body.password)
    return await sessions.start_session(session, runtime.settings, member.id)
