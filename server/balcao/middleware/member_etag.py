"""Gives a member's JSON reads an ETag, so that an unchanged response costs no body.

They are also `no-store`: a phone's HTTP cache is unencrypted and outlives a sign-out, so the
app keeps the body in its encrypted storage and sends `If-None-Match` itself.
"""

from starlette.datastructures import Headers, MutableHeaders
from starlette.responses import Response
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from balcao.middleware.public_cache import compute_etag


def is_member_read(scope: Scope) -> bool:
    return (
        scope["type"] == "http"
        and scope["method"] == "GET"
        and "authorization" in Headers(scope=scope)
    )


def needs_etag(response_start: Message) -> bool:
    headers = Headers(raw=response_start["headers"])
    return (
        response_start["status"] == 200
        and headers.get("content-type") == "application/json"
        and "content-length" in headers
        and "etag" not in headers
    )


class MemberEtagMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not is_member_read(scope):
            await self.app(scope, receive, send)
            return
        deferred_start: Message | None = None

        async def send_with_etag(message: Message) -> None:
            nonlocal deferred_start
            if message["type"] == "http.response.start" and needs_etag(message):
                deferred_start = message
                return
            if deferred_start is not None:
                headers = {"ETag": compute_etag(message["body"]), "Cache-Control": "no-store"}
                if headers["ETag"] == Headers(scope=scope).get("if-none-match"):
                    await Response(status_code=304, headers=headers)(scope, receive, send)
                    return
                MutableHeaders(scope=deferred_start).update(headers)
                await send(deferred_start)
            await send(message)

        await self.app(scope, receive, send_with_etag)
