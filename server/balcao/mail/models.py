from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from balcao.core.clock import get_now
from balcao.core.models import Record


class OutgoingEmail(Record):
    """An e-mail that awaits delivery. Its body can hold an access code, so it is encrypted."""

    __tablename__ = "outgoing_emails"

    recipient: Mapped[str]
    subject: Mapped[str]
    encrypted_body: Mapped[bytes]
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    expires_at: Mapped[datetime]
