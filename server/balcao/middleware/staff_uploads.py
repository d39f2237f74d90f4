from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Receive, Scope, Send

from balcao.core.dependencies import get_app_runtime
from balcao.core.error_handlers import EXPECTED_EXCEPTIONS, handle_expected_exception
from balcao.middleware.body_limit import is_staff_upload
from balcao.staff.dependencies import SESSION_COOKIE_NAME, get_current_staff


async def authenticate_upload(request: Request) -> None:
    async with get_app_runtime(request).database.create_session() as session:
        await get_current_staff(request.cookies.get(SESSION_COOKIE_NAME), session)


class StaffUploadMiddleware:
    """Authenticates a staff upload, since FastAPI spools a body before it runs dependencies."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_body = scope["type"] == "http" and scope["method"] != "GET"
        if has_body and is_staff_upload(scope["path"], Headers(scope=scope)):
            request = Request(scope)
            try:
                await authenticate_upload(request)
            except EXPECTED_EXCEPTIONS as error:
                response = await handle_expected_exception(request, error)
                await response(scope, receive, send)
                return
        await self.app(scope, receive, send)
