import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from balcao.core.error_handlers import add_error_handlers
from balcao.core.runtime import Runtime
from balcao.core.settings import Settings
from balcao.live.hub import LiveHub
from balcao.mail.mailer import Mailer
from balcao.middleware.body_limit import BodyLimitMiddleware
from balcao.middleware.member_etag import MemberEtagMiddleware
from balcao.middleware.public_cache import PublicCacheMiddleware
from balcao.middleware.request_log import RequestLogMiddleware
from balcao.middleware.security_headers import SecurityHeadersMiddleware
from balcao.middleware.staff_uploads import StaffUploadMiddleware
from balcao.notifications.gateway import PushGateway
from balcao.openapi import generate_operation_id
from balcao.routers import include_routers


@asynccontextmanager
async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    listener = asyncio.create_task(app.state.live_hub.listen_forever())
    yield
    listener.cancel()
    await asyncio.wait([listener])
    await runtime.database.close()


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to write the OpenAPI document."""
    api = FastAPI(
        title="Balcão",
        version="1.1.0",
        openapi_url=None,
        generate_unique_id_function=generate_operation_id,
        lifespan=manage_resources,
        # Spans would record paths and queries, which can hold a signed URL or a CPF.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    include_routers(api.router)
    add_error_handlers(api)
    return api


def create_app(settings: Settings, mailer: Mailer, push_gateway: PushGateway) -> FastAPI:
    app = create_api()
    app.state.runtime = runtime = Runtime(settings, mailer, push_gateway)
    app.state.live_hub = LiveHub(settings.database_url, runtime.clear_caches)
    # The last middleware added is the first to see a request.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(StaffUploadMiddleware)
    app.add_middleware(
        PublicCacheMiddleware, cache=runtime.response_cache, clear_caches=runtime.clear_caches
    )
    app.add_middleware(MemberEtagMiddleware)
    app.add_middleware(SecurityHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
