"""The application of a production worker: the API, with real mail and the built portal."""

import gc

from fastapi import FastAPI
from fastapi.routing import iter_route_contexts

from balcao.app import create_app
from balcao.core.logging import configure_logging
from balcao.core.settings import ServerSettings, Settings, SmtpSettings
from balcao.mail.mailer import SmtpMailer
from balcao.notifications.gateway import LivePushGateway
from balcao.production.allocator import limit_retained_memory
from balcao.production.portal import mount_portal


def create_production_app() -> FastAPI:
    configure_logging()
    limit_retained_memory()
    app = create_app(Settings(), SmtpMailer(SmtpSettings()), LivePushGateway())
    mount_portal(app, ServerSettings().portal_directory)
    # FastAPI prepares included routes on first use, which would stall the first requests.
    list(iter_route_contexts(app.routes))
    # Full collections would otherwise walk every route and model while requests wait.
    gc.freeze()
    return app
