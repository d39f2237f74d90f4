from uuid import uuid4

from sqlalchemy import func, select

from balcao.members.models import MemberStatus
from balcao.notifications.models import Notification
from balcao.staff.models import StaffRole
from dev.factories import create_member
from tests.support.notifications import NOTICE, create_device_token, send_notice


async def count_notifications(session):
    return await session.scalar(select(func.count()).select_from(Notification))


async def test_audience_counts_members_reachable_members_and_visitors(
    session, client, member_client, editor_client
):
    await create_member(session, status=MemberStatus.SUSPENDED)
    await create_member(session, status=MemberStatus.CANCELLED)
    await create_device_token(member_client)
    await create_device_token(client)

    response = await editor_client.get("/staff/notices/audience")

    assert response.json() == {"memberCount": 2, "reachableMemberCount": 1, "visitorCount": 1}


async def test_notice_is_stored_once_for_its_whole_audience(session, member, client, editor_client):
    await create_member(session)
    await create_device_token(client)

    notice = await send_notice(editor_client)

    assert (notice["audienceSize"], await count_notifications(session)) == (3, 1)


async def test_repeated_request_sends_one_notice(session, editor_client):
    for _ in range(2):
        await editor_client.post("/staff/notices", json=NOTICE, headers={"Idempotency-Key": "1"})

    assert await count_notifications(session) == 1


async def test_unpublished_news_cannot_be_announced(editor_client):
    response = await editor_client.post(
        "/staff/notices", json=NOTICE | {"newsItemId": str(uuid4())}
    )

    assert response.json()["fieldErrors"] == {"newsItemId": "news_not_published"}


async def test_front_desk_cannot_send_a_notice(create_staff_client):
    clerk_client = await create_staff_client(StaffRole.FRONT_DESK)

    assert (await clerk_client.post("/staff/notices", json=NOTICE)).status_code == 403
