from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.clock import get_union_today
from balcao.live.events import LiveTopic, publish_event
from balcao.members.errors import ExpiryOutOfRangeError
from balcao.members.models import Member, MemberStatus
from balcao.members.schemas import CardRenewalRequest
from balcao.members.search import build_member_conditions

MAX_CARD_VALIDITY = timedelta(days=3653)


async def extend_card_expiries(
    session: AsyncSession, renewal: CardRenewalRequest
) -> Sequence[UUID]:
    """Renew the selected active members' cards and return their ids. No card is shortened."""
    today = get_union_today()
    if not today <= renewal.card_expiry <= today + MAX_CARD_VALIDITY:
        raise ExpiryOutOfRangeError
    selection = build_member_conditions(renewal.filter) if renewal.filter else []
    if renewal.member_ids is not None:
        selection.append(Member.id.in_(renewal.member_ids))
    result = await session.scalars(
        update(Member)
        .where(
            *selection,
            Member.status == MemberStatus.ACTIVE,
            Member.erased_at.is_(None),
            Member.card_expiry < renewal.card_expiry,
        )
        .values(card_expiry=renewal.card_expiry)
        .returning(Member.id)
        .execution_options(synchronize_session=False)
    )
    member_ids = result.all()
    await publish_event(session, LiveTopic.CARD, *member_ids)
    return member_ids
