"""The outbox: e-mails commit with the request and are delivered, or retried, afterwards."""

import asyncio
from datetime import timedelta
from smtplib import SMTPDataError, SMTPNotSupportedError, SMTPRecipientsRefused
from typing import Protocol

import structlog
from nacl.secret import SecretBox
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_now
from balcao.core.digests import compute_digest
from balcao.core.runtime import Runtime, open_transaction, run_after_commit
from balcao.mail.mailer import Email
from balcao.mail.models import OutgoingEmail
from balcao.union.service import get_union_settings

RETRY_INTERVAL = timedelta(minutes=2)
# The server refused one message, such as for a mistyped recipient, and can accept the others.
MESSAGE_ERRORS = (SMTPRecipientsRefused, SMTPDataError, SMTPNotSupportedError)

logger = structlog.get_logger()


class Recipient(Protocol):
    @property
    def name(self) -> str: ...

    @property
    def email(self) -> str | None: ...


def create_secret_box(runtime: Runtime) -> SecretBox:
    return SecretBox(compute_digest(f"outbox:{runtime.settings.secret_key.get_secret_value()}"))


async def queue_email(
    runtime: Runtime,
    session: AsyncSession,
    recipient: Recipient,
    subject: str,
    text: str,
    lifetime: timedelta = timedelta(days=3),
) -> None:
    """Store `text`, greeted and signed, for delivery after the commit; retry for `lifetime`."""
    if recipient.email is None:
        return
    union = await get_union_settings(session)
    body = f"Olá, {recipient.name.split()[0]}!\n\n{text}\n\n{union.name}\n"
    session.add(
        OutgoingEmail(
            recipient=recipient.email,
            subject=subject,
            encrypted_body=bytes(create_secret_box(runtime).encrypt(body.encode())),
            expires_at=get_now() + lifetime,
        )
    )
    run_after_commit(session, deliver_due_emails)


async def claim_due_email(runtime: Runtime) -> OutgoingEmail | None:
    """Postpone the next due e-mail's retry, so that no other process sends it meanwhile."""
    now = get_now()
    async with open_transaction(runtime) as session:
        outgoing = await session.scalar(
            select(OutgoingEmail)
            .where(OutgoingEmail.next_attempt_at <= now, OutgoingEmail.expires_at > now)
            .order_by(OutgoingEmail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if outgoing is not None:
            outgoing.next_attempt_at = now + RETRY_INTERVAL
        return outgoing


async def deliver_due_emails(runtime: Runtime) -> None:
    """Send due e-mails until none remains or the SMTP server is unavailable."""
    while outgoing := await claim_due_email(runtime):
        body = create_secret_box(runtime).decrypt(outgoing.encrypted_body).decode()
        try:
            await asyncio.to_thread(
                runtime.mailer.send, Email(outgoing.recipient, outgoing.subject, body)
            )
        except OSError as error:
            logger.warning("email_delivery_failed", error_type=type(error).__name__)
            if isinstance(error, MESSAGE_ERRORS):
                continue
            return
        async with open_transaction(runtime) as session:
            await session.execute(delete(OutgoingEmail).where(OutgoingEmail.id == outgoing.id))
