from typing import Annotated
from urllib.parse import urlsplit

from fastapi import Depends, Request, params
from fastapi.security import APIKeyCookie

from balcao.core.dependencies import TransactionSession
from balcao.core.errors import ForbiddenError, UnauthenticatedError
from balcao.staff.errors import CrossSiteRequestError
from balcao.staff.models import StaffAccount, StaffRole
from balcao.staff.sessions import resume_staff_session

SESSION_COOKIE_NAME = "balcao_staff_session"

SessionToken = Annotated[
    str | None, Depends(APIKeyCookie(name=SESSION_COOKIE_NAME, auto_error=False))
]


def is_cross_site(request: Request) -> bool:
    if fetch_site := request.headers.get("sec-fetch-site"):
        return fetch_site != "same-origin"
    origin = request.headers.get("origin")
    return origin is not None and urlsplit(origin).netloc != request.headers.get("host")


async def refuse_cross_site_write(request: Request) -> None:
    if request.method != "GET" and is_cross_site(request):
        raise CrossSiteRequestError


async def get_current_staff(token: SessionToken, session: TransactionSession) -> StaffAccount:
    if token is None:
        raise UnauthenticatedError
    return await resume_staff_session(session, token)


CurrentStaff = Annotated[StaffAccount, Depends(get_current_staff)]


def check_role(staff: StaffAccount, *roles: StaffRole) -> None:
    """Raise `ForbiddenError` unless `staff` is an administrator or has one of `roles`."""
    if staff.role not in (StaffRole.ADMINISTRATOR, *roles):
        raise ForbiddenError


def require_roles(*roles: StaffRole) -> params.Depends:
    """Create a router or route dependency that admits administrators and `roles`."""

    async def check_current_role(staff: CurrentStaff) -> None:
        check_role(staff, *roles)

    return params.Depends(check_current_role)
