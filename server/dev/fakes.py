from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.mail.mailer import Email
from balcao.notifications.gateway import PushMessage


class RecordingMailer:
    """Keeps e-mails in memory and prints them instead of sending them."""

    def __init__(self) -> None:
        self.sent_emails: list[Email] = []

    def send(self, email: Email) -> None:
        self.sent_emails.append(email)
        print(f"To: {email.recipient}\nSubject: {email.subject}\n\n{email.body}", flush=True)


class RecordingPushGateway:
    """Keeps push messages in memory, or fails while `is_available` is false."""

    def __init__(self) -> None:
        self.sent_messages: list[PushMessage] = []
        self.is_available = True

    async def send(self, session: AsyncSession, messages: Sequence[PushMessage]) -> None:
        if not self.is_available:
            raise ConnectionError("The push gateway is unavailable.")
        self.sent_messages.extend(messages)
