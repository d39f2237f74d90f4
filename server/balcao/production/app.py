"""The application of a production worker: the API, with real mail and the built portal."""

from fastapi import FastAPI

from balcao.app import create_app
from balcao.core.logging import configure_logging
from balcao.core.settings import ServerSettings, Settings, SmtpSettings
from balcao.mail.mailer import SmtpMailer
from balcao.notifications.gateway import LivePushGateway
from balcao.production.portal import mount_portal


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(Settings(), SmtpMailer(SmtpSettings()), LivePushGateway())
    mount_portal(app, ServerSettings().portal_directory)
    return app
