from uuid import uuid4

from sqlalchemy import select

from balcao.notifications.models import Notification, NotificationKind
from balcao.notifications.service import notify_member, notify_members
from dev.factories import create_member


async def test_bulk_notification_pairs_each_member_with_its_target(session, member):
    other_member = await create_member(session)
    recipients = [(member.id, uuid4()), (other_member.id, uuid4())]

    await notify_members(session, NotificationKind.FEE_SLIP_ISSUED, recipients)

    rows = await session.execute(select(Notification.member_id, Notification.target_id))
    assert set(rows) == set(recipients)


async def test_rolled_back_transaction_stores_no_notification(session, member):
    await notify_member(session, NotificationKind.FEE_PAID, member.id, uuid4())

    await session.rollback()

    assert (await session.scalars(select(Notification))).all() == []
