import os

from fastapi import FastAPI, Request
from fastapi.responses import RedirectResponse

from balcao.app import create_app
from balcao.core.settings import Settings
from balcao.notifications.gateway import LivePushGateway
from dev import routes
from dev.fakes import RecordingMailer


async def redirect_to_portal(request: Request) -> RedirectResponse:
    """In development Vite serves the portal, on its own port."""
    return RedirectResponse(request.url.replace(port=int(os.environ.get("PORTAL_PORT", "5174"))))


def create_development_app(settings: Settings) -> FastAPI:
    app = create_app(settings, RecordingMailer(), LivePushGateway())
    app.include_router(routes.router)
    app.add_api_route("/portal/{path:path}", redirect_to_portal)
    return app
