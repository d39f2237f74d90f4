from fastapi import APIRouter, Response

from balcao.audit.service import record_audit
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import declare_errors
from balcao.rate_limits.errors import AccountLockedError, InvalidCredentialsError
from balcao.rate_limits.lockout import check_password_with_lockout
from balcao.staff import sessions
from balcao.staff.accounts import set_staff_password
from balcao.staff.dependencies import SESSION_COOKIE_NAME, CurrentStaff, SessionToken
from balcao.staff.errors import WrongStaffPasswordError
from balcao.staff.schemas import StaffCredentials, StaffPasswordChange, StaffProfile

COOKIE_PATH = "/staff"

router = APIRouter(prefix="/auth", tags=["StaffAuth"])


@router.post("/login", responses=declare_errors(InvalidCredentialsError, AccountLockedError))
async def sign_in_staff(
    credentials: StaffCredentials,
    response: Response,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> StaffProfile:
    account = await sessions.authenticate_staff(session, credentials)
    response.set_cookie(
        SESSION_COOKIE_NAME,
        sessions.start_staff_session(session, account.id),
        path=COOKIE_PATH,
        httponly=True,
        samesite="strict",
        secure=runtime.settings.public_url.startswith("https://"),
    )
    return StaffProfile.model_validate(account)


@router.post("/logout", status_code=204)
async def sign_out_staff(
    token: SessionToken, response: Response, session: TransactionSession
) -> None:
    if token is not None:
        await sessions.end_staff_session(session, token)
    response.delete_cookie(SESSION_COOKIE_NAME, path=COOKIE_PATH)


@router.get("/me")
async def get_staff_profile(staff: CurrentStaff) -> StaffProfile:
    return StaffProfile.model_validate(staff)


@router.put(
    "/password",
    status_code=204,
    responses=declare_errors(WrongStaffPasswordError, AccountLockedError),
)
async def change_staff_password(
    change: StaffPasswordChange,
    staff: CurrentStaff,
    token: SessionToken,
    session: TransactionSession,
) -> None:
    await check_password_with_lockout(
        session, staff.email, change.current_password, staff.password_hash, WrongStaffPasswordError
    )
    await set_staff_password(session, staff, change.new_password, kept_token=token)
    record_audit(session, staff, "Trocou a própria senha")
