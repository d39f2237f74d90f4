import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from balcao.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 15


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send(self, email: Email) -> None:
        """Send `email`, blocking until it is accepted. Raise `OSError` on failure."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    def send(self, email: Email) -> None:
        message = EmailMessage()
        message["From"] = self.settings.sender
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.host)
        message.set_content(email.body, cte="quoted-printable")
        with self.connect() as connection:
            if self.settings.security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if self.settings.username:
                connection.login(self.settings.username, self.settings.password.get_secret_value())
            connection.send_message(message)

    def connect(self) -> smtplib.SMTP:
        host, port = self.settings.host, self.settings.port
        if self.settings.security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
