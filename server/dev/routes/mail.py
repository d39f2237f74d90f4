from fastapi import APIRouter

from balcao.core.dependencies import CurrentRuntime
from balcao.core.schemas import ItemList
from balcao.mail.mailer import Email
from dev.fakes import RecordingMailer

router = APIRouter()


@router.get("/mail")
async def list_sent_emails(recipient: str, runtime: CurrentRuntime) -> ItemList[Email]:
    """List the e-mails that this process sent to `recipient`, oldest first."""
    assert isinstance(runtime.mailer, RecordingMailer)
    emails = [email for email in runtime.mailer.sent_emails if email.recipient == recipient]
    return ItemList(items=emails)
