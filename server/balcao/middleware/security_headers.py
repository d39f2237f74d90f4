from starlette.types import ASGIApp, Message, Receive, Scope, Send

SECURITY_HEADERS = [
    (b"x-content-type-options", b"nosniff"),
    (b"x-frame-options", b"SAMEORIGIN"),
    (b"referrer-policy", b"same-origin"),
    (b"strict-transport-security", b"max-age=31536000"),
]
PRIVATE_HEADERS = [*SECURITY_HEADERS, (b"cache-control", b"no-store")]


class SecurityHeadersMiddleware:
    """Adds the security headers, and `no-store` to a response that sets no Cache-Control."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = message["headers"]
                has_policy = b"cache-control" in dict(headers)
                message["headers"] = headers + (SECURITY_HEADERS if has_policy else PRIVATE_HEADERS)
            await send(message)

        await self.app(scope, receive, send_with_headers)
