from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 1024 * 1024
MAX_STAFF_UPLOAD_BYTES = 200 * 1024 * 1024


def is_staff_upload(path: str, headers: Headers) -> bool:
    is_multipart = headers.get("content-type", "").startswith("multipart/form-data")
    return is_multipart and path.startswith("/staff/")


def get_body_limit(path: str, headers: Headers) -> int:
    return MAX_STAFF_UPLOAD_BYTES if is_staff_upload(path, headers) else MAX_BODY_BYTES


class BodyLimitMiddleware:
    """Refuses an oversized body by its declared length, or as soon as it passes the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return
        headers = Headers(scope=scope)
        limit = get_body_limit(scope["path"], headers)
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > limit:
                raise HTTPException(413)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > limit:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)
