from datetime import timedelta

import pytest

from balcao.core.clock import get_union_today
from balcao.members.models import MemberStatus
from dev.factories import create_member


def get_future_day(day_count):
    return get_union_today() + timedelta(days=day_count)


async def renew_cards(clerk, day_count=730, **selection):
    renewal = {"cardExpiry": get_future_day(day_count).isoformat(), **selection}
    return (await clerk.post("/staff/card-renewals", json=renewal)).json()


async def test_renewal_by_id_changes_only_that_card(clerk, session, member):
    other_member = await create_member(session)

    await renew_cards(clerk, memberIds=[str(member.id)])

    await session.refresh(member)
    await session.refresh(other_member)
    assert member.card_expiry == get_future_day(730)
    assert other_member.card_expiry == get_future_day(365)


async def test_renewal_by_filter_counts_the_matching_cards(clerk, session, member):
    await create_member(session, card_expiry=get_future_day(-1))

    assert await renew_cards(clerk, filter={"cardState": "expired"}) == {"renewedCount": 1}


async def test_empty_filter_renews_only_active_members(clerk, session, member):
    await create_member(session, status=MemberStatus.SUSPENDED)

    assert await renew_cards(clerk, filter={}) == {"renewedCount": 1}


async def test_empty_id_list_renews_nobody(clerk, member):
    assert await renew_cards(clerk, memberIds=[]) == {"renewedCount": 0}


async def test_renewal_never_shortens_a_card(clerk, member):
    assert await renew_cards(clerk, day_count=30, filter={}) == {"renewedCount": 0}


async def test_renewal_without_a_selection_is_refused(clerk, member):
    assert (await renew_cards(clerk))["code"] == "validation_failed"


@pytest.mark.parametrize("day_count", [-1, 3654])
async def test_implausible_expiry_is_refused(clerk, day_count):
    assert (await renew_cards(clerk, day_count, filter={}))["code"] == "expiry_out_of_range"
