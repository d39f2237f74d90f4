import asyncio
from uuid import uuid4

from balcao.notifications.delivery import BATCH_SIZE, deliver_pending_notifications
from balcao.notifications.models import NotificationKind
from balcao.notifications.service import notify_member, notify_members
from tests.support.notifications import notify, send_notice


async def test_notification_is_sent_after_its_commit(runtime, member, push_gateway):
    await notify(runtime, member)

    [message] = push_gateway.sent_messages
    assert (message.kind, message.member_id) == ("fee_paid", member.id)


async def test_job_process_sends_what_a_crashed_worker_committed(
    runtime, session, member, push_gateway
):
    # A bare commit runs no after-commit task, as if the worker had died right after it.
    await notify_member(session, NotificationKind.FEE_PAID, member.id, uuid4())
    await session.commit()

    await deliver_pending_notifications(runtime)

    assert len(push_gateway.sent_messages) == 1


async def test_gateway_outage_delays_a_notice_without_failing_the_request(
    runtime, editor_client, push_gateway
):
    push_gateway.is_available = False
    await send_notice(editor_client)

    push_gateway.is_available = True
    await deliver_pending_notifications(runtime)

    assert [message.kind for message in push_gateway.sent_messages] == ["notice"]


async def test_concurrent_deliveries_send_each_notification_once(
    runtime, session, member, push_gateway
):
    recipients = [(member.id, uuid4()) for _ in range(2 * BATCH_SIZE + 1)]
    await notify_members(session, NotificationKind.FEE_SLIP_ISSUED, recipients)
    await session.commit()

    await asyncio.gather(*(deliver_pending_notifications(runtime) for _ in range(2)))

    sent_ids = [message.notification_id for message in push_gateway.sent_messages]
    assert (len(sent_ids), len(set(sent_ids))) == (4001, 4001)
