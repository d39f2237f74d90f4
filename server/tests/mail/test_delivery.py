import email.policy
import json
import subprocess
from datetime import timedelta
from email import message_from_string
from pathlib import Path
from smtplib import SMTPRecipientsRefused

import pytest
from sqlalchemy import select

from balcao.core.settings import SmtpSettings
from balcao.mail.mailer import SmtpMailer
from balcao.mail.models import OutgoingEmail
from balcao.mail.service import deliver_due_emails
from dev.factories import create_member
from dev.fakes import RecordingMailer
from tests.support.auth import extract_access_code
from tests.support.clock import travel_by


class UnreachableMailer:
    def send(self, _email):
        raise ConnectionRefusedError


class RecipientRefusingMailer(RecordingMailer):
    def send(self, email):
        if email.recipient == "unknown@example.org":
            raise SMTPRecipientsRefused({email.recipient: (550, b"No such user")})
        super().send(email)


@pytest.fixture
def receive_smtp_message(runtime):
    command = ["node", Path(__file__).with_name("smtp-receiver.js")]
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True) as receiver:
        port = int(receiver.stdout.readline())
        runtime.mailer = SmtpMailer(
            SmtpSettings(host="127.0.0.1", port=port, security="none", sender="balcao@example.org")
        )
        yield lambda: message_from_string(
            json.loads(receiver.stdout.readline()), policy=email.policy.default
        )
        receiver.terminate()


@pytest.fixture
async def response_during_outage(client, runtime, member):
    runtime.mailer = UnreachableMailer()
    response = await client.post("/auth/reset", json={"cpf": member.cpf})
    runtime.mailer = RecordingMailer()
    return response


async def test_code_received_over_smtp_sets_the_password(client, member, receive_smtp_message):
    await client.post("/auth/reset", json={"cpf": member.cpf})
    code = extract_access_code(receive_smtp_message().get_content())

    body = {"cpf": member.cpf, "code": code, "password": "nova senha segura"}
    response = await client.post("/auth/reset/confirm", json=body)

    assert response.status_code == 200


async def test_outage_does_not_fail_the_request(response_during_outage):
    assert response_during_outage.status_code == 204


async def test_email_is_retried_once_after_an_outage(runtime, member, response_during_outage):
    for minutes in (3, 6):
        with travel_by(timedelta(minutes=minutes)):
            await deliver_due_emails(runtime)

    assert [email.recipient for email in runtime.mailer.sent_emails] == [member.email]


async def test_email_with_an_expired_code_is_not_sent(runtime, response_during_outage):
    with travel_by(timedelta(minutes=16)):
        await deliver_due_emails(runtime)

    assert runtime.mailer.sent_emails == []


async def test_waiting_email_is_stored_encrypted(session, response_during_outage):
    assert b"aplicativo" not in await session.scalar(select(OutgoingEmail.encrypted_body))


async def test_refused_recipient_does_not_delay_later_emails(client, runtime, session, member):
    runtime.mailer = RecipientRefusingMailer()
    other_member = await create_member(session, email="unknown@example.org")
    await client.post("/auth/reset", json={"cpf": other_member.cpf})

    with travel_by(timedelta(minutes=3)):
        await client.post("/auth/reset", json={"cpf": member.cpf})

    assert [email.recipient for email in runtime.mailer.sent_emails] == [member.email]
