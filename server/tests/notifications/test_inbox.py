from uuid import uuid4

from balcao.members.models import MemberStatus
from balcao.notifications import privacy
from balcao.notifications.models import NotificationKind
from balcao.notifications.service import notify_members
from dev.factories import create_member
from tests.support.notifications import create_device_token, notify, send_notice


async def list_items(client, path="/notifications"):
    return (await client.get(path)).json()["items"]


async def test_marking_read_leaves_newer_items_unread(
    runtime, member, member_client, editor_client
):
    await notify(runtime, member)
    seen_notice = await send_notice(editor_client)
    await notify(runtime, member)
    await send_notice(editor_client)

    await member_client.put("/notifications/read-marker", json={"newestId": seen_notice["id"]})

    assert [item["isRead"] for item in await list_items(member_client)] == [
        False,
        False,
        True,
        True,
    ]


async def test_notice_read_by_one_member_stays_unread_for_another(
    session, member_client, create_member_client, editor_client
):
    other_client = await create_member_client(await create_member(session))
    notice = await send_notice(editor_client)

    await member_client.put("/notifications/read-marker", json={"newestId": notice["id"]})

    assert [item["isRead"] for item in await list_items(other_client)] == [False]


async def test_marking_another_members_notification_answers_404(
    runtime, session, member, member_client, create_member_client
):
    other_client = await create_member_client(await create_member(session))
    await notify(runtime, member)
    [item] = await list_items(member_client)

    response = await other_client.put("/notifications/read-marker", json={"newestId": item["id"]})

    assert response.status_code == 404


async def test_pages_cover_notifications_with_equal_times_exactly_once(
    session, member, member_client
):
    recipients = [(member.id, uuid4()) for _ in range(25)]
    await notify_members(session, NotificationKind.FEE_PAID, recipients)
    await session.commit()

    first_page = (await member_client.get("/notifications")).json()
    last_page = (
        await member_client.get(f"/notifications?cursor={first_page['nextCursor']}")
    ).json()

    ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert (len(ids), len(set(ids)), last_page["nextCursor"]) == (25, 25, None)


async def test_public_inbox_holds_only_notices_to_everyone(runtime, member, client, editor_client):
    await notify(runtime, member)
    await send_notice(editor_client, title="Aos sócios", audience="members")
    await send_notice(editor_client, title="A todos")

    assert [item["title"] for item in await list_items(client, "/notices")] == ["A todos"]


async def test_cancelled_member_gets_no_notice_to_members(
    session, create_member_client, editor_client
):
    former_member = await create_member(session, status=MemberStatus.CANCELLED)
    await send_notice(editor_client, audience="members")

    assert await list_items(await create_member_client(former_member)) == []


async def test_export_lists_notifications_and_devices(runtime, session, member, member_client):
    await create_device_token(member_client)
    await notify(runtime, member)

    export = await privacy.export_member_data(session, member.id)

    assert [notification.kind for notification in export.notifications] == ["fee_paid"]
    assert [(device.platform, device.enabled) for device in export.devices] == [("android", True)]


async def test_erasure_deletes_notifications_and_devices(runtime, session, member, member_client):
    await create_device_token(member_client)
    await notify(runtime, member)

    await privacy.erase_member_data(session, member.id)

    export = await privacy.export_member_data(session, member.id)
    assert (export.notifications, export.devices) == ([], [])
