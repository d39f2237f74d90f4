import asyncio
from decimal import Decimal

import pytest

from balcao.core.clock import get_now
from dev.fee_factories import create_fee


@pytest.fixture
async def short_payment_path(treasury, remittance):
    await treasury.answer(remittance, paid_amount=Decimal("30.00"))
    (payment,) = await treasury.list_items("/payments")
    return f"/payments/{payment['id']}"


async def test_two_clerks_cannot_both_receive_one_fee(treasury, fee):
    responses = await asyncio.gather(*(treasury.pay_at_counter(fee.id) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_a_different_counter_amount_needs_a_reason(treasury, fee):
    assert (await treasury.pay_at_counter(fee.id, "40.00")).json()["code"] == "amount_mismatch"


async def test_reversing_a_counter_payment_restores_the_amount_owed(treasury, fee):
    payment = (await treasury.pay_at_counter(fee.id, "40.00", differenceReason="Multa")).json()

    response = await treasury.post(f"/payments/{payment['id']}/reverse", reason="Sócio errado")

    assert (response.json()["status"], response.json()["feeOutstandingAmount"]) == (
        "reversed",
        "38.00",
    )
    assert (await treasury.list_entries(fee.id))[1:] == [
        ("interest", "-2.00"),
        ("payment", "40.00"),
        ("payment_reversal", "-40.00"),
        ("adjustment_reversal", "2.00"),
    ]


async def test_reversing_a_counter_payment_queues_a_new_slip(treasury, fee, remittance):
    payment = (await treasury.pay_at_counter(fee.id)).json()

    await treasury.post(f"/payments/{payment['id']}/reverse", reason="Sócio errado")

    assert await treasury.list_slip_statuses(fee.id) == ["write_off_pending", "pending"]


async def test_reversal_queues_no_slip_for_an_erased_member(treasury, session, member, fee):
    payment = (await treasury.pay_at_counter(fee.id)).json()
    member.erased_at = get_now()
    await session.commit()

    await treasury.post(f"/payments/{payment['id']}/reverse", reason="Sócio errado")

    assert await treasury.list_slip_statuses(fee.id) == ["discarded"]


async def test_a_reversed_bank_payment_returns_to_review(treasury, remittance):
    await treasury.answer(remittance)
    (payment,) = await treasury.list_items("/payments", status="applied")

    await treasury.post(f"/payments/{payment['id']}/reverse", reason="Era de outro mês")

    assert await treasury.list_review_reasons() == ["reversed"]


async def test_the_member_is_not_asked_to_pay_during_review(fee, short_payment_path, member_client):
    body = (await member_client.get(f"/fees/{fee.id}")).json()

    assert (body["slipState"], body["pixPayload"]) == ("payment_in_review", None)


async def test_accepting_a_short_payment_records_a_discount(treasury, fee, short_payment_path):
    await treasury.post(
        f"{short_payment_path}/assign", feeId=str(fee.id), differenceReason="Acordo"
    )

    assert (await treasury.list_entries(fee.id))[1:] == [("discount", "8.00"), ("payment", "30.00")]


async def test_a_payment_can_be_assigned_to_another_fee(
    treasury, session, member, fee, short_payment_path
):
    other_fee = await create_fee(session, member, amount="30.00")

    await treasury.post(f"{short_payment_path}/assign", feeId=str(other_fee.id))

    assert await treasury.get_fee_status(other_fee.id) == "paid"
    assert await treasury.get_fee_status(fee.id) == "open"


async def test_a_refund_leaves_the_queue_without_touching_the_statement(
    treasury, fee, short_payment_path
):
    await treasury.post(
        f"{short_payment_path}/resolve", status="refunded", note="Devolvido por Pix"
    )

    assert await treasury.list_review_reasons() == []
    assert await treasury.list_entries(fee.id) == [("charge", "-38.00")]


async def test_a_payment_cannot_be_both_assigned_and_refunded(treasury, fee, short_payment_path):
    responses = await asyncio.gather(
        treasury.post(f"{short_payment_path}/assign", feeId=str(fee.id), differenceReason="Acordo"),
        treasury.post(f"{short_payment_path}/resolve", status="refunded", note="Devolvido"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
