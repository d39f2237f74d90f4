from uuid import uuid4

from balcao.core.runtime import open_transaction
from balcao.notifications.models import NotificationKind
from balcao.notifications.service import notify_member

NOTICE = {"title": "Assembleia", "body": "Sexta-feira, às 19h.", "audience": "everyone"}


async def create_device_token(client, enabled=True):
    response = await client.post("/devices", json={"platform": "android", "enabled": enabled})
    return response.json()["token"]


async def notify(runtime, member, kind=NotificationKind.FEE_PAID):
    async with open_transaction(runtime) as session:
        await notify_member(session, kind, member.id, uuid4())


async def send_notice(staff_client, **overrides):
    response = await staff_client.post("/staff/notices", json=NOTICE | overrides)
    assert response.status_code == 201, response.text
    return response.json()
