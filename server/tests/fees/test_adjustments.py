import pytest

from dev.bank import BankAction


async def adjust(treasury, fee, kind, amount):
    body = {"kind": kind, "amount": amount, "reason": "Acordo"}
    return await treasury.post(f"/fees/{fee.id}/adjustments", **body)


async def test_interest_and_discount_are_new_entries(treasury, fee):
    await adjust(treasury, fee, "interest", "0.76")
    response = await adjust(treasury, fee, "discount", "10.01")

    assert response.json()["outstandingAmount"] == "28.75"
    assert await treasury.list_entries(fee.id) == [
        ("charge", "-38.00"),
        ("interest", "-0.76"),
        ("discount", "10.01"),
    ]


@pytest.mark.parametrize(("kind", "amount"), [("discount", "38.00"), ("interest", "99999999.99")])
async def test_refuses_an_adjustment_that_leaves_no_payable_amount(treasury, fee, kind, amount):
    assert (await adjust(treasury, fee, kind, amount)).json()["code"] == "adjustment_too_large"


async def test_an_adjustment_replaces_the_slip_with_one_for_the_new_amount(
    treasury, fee, remittance, member_client
):
    await adjust(treasury, fee, "discount", "8.00")
    await treasury.answer(await treasury.export_remittance(), BankAction.REGISTER)

    body = (await member_client.get(f"/fees/{fee.id}")).json()

    assert body["slipDigitalLine"].endswith("0000003000")
    assert await treasury.list_slip_statuses(fee.id) == ["written_off", "registered"]


async def test_a_repeated_request_adjusts_once(treasury, fee):
    treasury.client.headers["Idempotency-Key"] = "key-1"
    await adjust(treasury, fee, "interest", "1.00")

    assert (await adjust(treasury, fee, "interest", "1.00")).json()["outstandingAmount"] == "39.00"


@pytest.mark.parametrize("kind", ["cancellation", "waiver"])
async def test_cancelling_credits_the_outstanding_amount(treasury, fee, kind):
    response = await treasury.post(f"/fees/{fee.id}/cancel", kind=kind, reason="Afastamento")

    assert response.json()["status"] == "cancelled"
    assert await treasury.list_entries(fee.id) == [("charge", "-38.00"), (kind, "38.00")]


async def test_a_paid_fee_cannot_be_cancelled(treasury, fee):
    await treasury.pay_at_counter(fee.id)

    response = await treasury.post(f"/fees/{fee.id}/cancel", kind="waiver", reason="Engano")

    assert response.json()["code"] == "fee_not_open"


async def test_reopening_charges_a_cancelled_fee_again(treasury, fee):
    await treasury.post(f"/fees/{fee.id}/cancel", kind="cancellation", reason="Engano")

    body = (await treasury.post(f"/fees/{fee.id}/reopen", reason="Era devida")).json()

    assert (body["status"], body["outstandingAmount"]) == ("open", "38.00")
    assert await treasury.list_slip_statuses(fee.id) == ["discarded", "pending"]
