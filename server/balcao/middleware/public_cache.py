"""Serves public reads from memory, compressed and with an ETag.

A router opts in with `dependencies=[PUBLIC_READ]`. A staff write clears the cache of the worker
that handled it; the other workers follow within `MAX_AGE_SECONDS`.
"""

import gzip
import hashlib
import time
from collections.abc import Callable, MutableMapping
from dataclasses import dataclass

from cachetools import TTLCache
from fastapi import Depends, Request
from starlette.datastructures import Headers
from starlette.responses import Response
from starlette.routing import BaseRoute
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REFRESH_SECONDS = 2
MAX_AGE_SECONDS = 3
MAX_CACHE_BYTES = 16 * 1024 * 1024
PUBLIC_READ_FLAG = "balcao.public_read"


async def mark_public_read(request: Request) -> None:
    request.scope[PUBLIC_READ_FLAG] = True


PUBLIC_READ = Depends(mark_public_read)


@dataclass
class CachedBody:
    plain: bytes
    compressed: bytes
    etag: str
    refresh_at: float
    route: BaseRoute


ResponseCache = MutableMapping[tuple[str, bytes], CachedBody]


def create_response_cache() -> ResponseCache:
    entry_overhead_bytes = 4096
    cache: ResponseCache = TTLCache(
        maxsize=MAX_CACHE_BYTES,
        ttl=MAX_AGE_SECONDS,
        getsizeof=lambda body: len(body.plain) + len(body.compressed) + entry_overhead_bytes,
    )
    return cache


def compute_etag(content: bytes) -> str:
    return f'W/"{hashlib.blake2b(content, digest_size=12).hexdigest()}"'


def create_cached_body(content: bytes, route: BaseRoute) -> CachedBody:
    return CachedBody(
        plain=content,
        compressed=gzip.compress(content, compresslevel=6),
        etag=compute_etag(content),
        refresh_at=time.monotonic() + REFRESH_SECONDS,
        route=route,
    )


def build_response(body: CachedBody, request_headers: Headers) -> Response:
    headers = {"ETag": body.etag, "Cache-Control": "public, no-cache", "Vary": "Accept-Encoding"}
    if body.etag in request_headers.get("if-none-match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request_headers.get("accept-encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(body.compressed, headers=headers, media_type="application/json")
    return Response(body.plain, headers=headers, media_type="application/json")


class PublicCacheMiddleware:
    def __init__(
        self, app: ASGIApp, cache: ResponseCache, clear_caches: Callable[[], None]
    ) -> None:
        self.app = app
        self.cache = cache
        self.clear_caches = clear_caches

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and scope["method"] == "GET":
            await self.handle_read(scope, receive, send)
        elif scope["type"] == "http" and scope["path"].startswith("/staff/"):
            await self.handle_staff_write(scope, receive, send)
        else:
            await self.app(scope, receive, send)

    async def handle_staff_write(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def clear_and_send(message: Message) -> None:
            if message["type"] == "http.response.start" and message["status"] < 400:
                self.clear_caches()
            await send(message)

        await self.app(scope, receive, clear_and_send)

    async def handle_read(self, scope: Scope, receive: Receive, send: Send) -> None:
        key = (scope["path"], scope["query_string"])
        body = self.cache.get(key)
        if body is not None and time.monotonic() < body.refresh_at:
            scope["route"] = body.route  # For the request log.
            await build_response(body, Headers(scope=scope))(scope, receive, send)
            return
        if body is not None:
            # This request refreshes the entry; concurrent ones keep reading it until it expires.
            body.refresh_at = float("inf")
        is_cacheable = False

        async def store_and_send(message: Message) -> None:
            nonlocal is_cacheable
            if message["type"] == "http.response.start":
                is_cacheable = message["status"] == 200 and PUBLIC_READ_FLAG in scope
            if not is_cacheable:
                await send(message)
            elif message["type"] == "http.response.body":
                self.cache[key] = new_body = create_cached_body(message["body"], scope["route"])
                await build_response(new_body, Headers(scope=scope))(scope, receive, send)

        await self.app(scope, receive, store_and_send)
