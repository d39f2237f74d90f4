import secrets
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()


def get_route_template(scope: Scope) -> str | None:
    """A route's `path` omits the prefix under which `balcao.routers` includes its router."""
    path: str | None = getattr(scope.get("route"), "path", None)
    if path is not None and scope["path"].startswith(("/staff/", "/web/")):
        return f"/{scope['path'].split('/')[1]}{path}"
    return path


class RequestLogMiddleware:
    """Gives each request an id and logs its route template, since a path can hold a secret."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
                logger.info(
                    "request",
                    method=scope["method"],
                    route=get_route_template(scope),
                    status=message["status"],
                    duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
                )
            await send(message)

        await self.app(scope, receive, log_and_send)
