import asyncio
from datetime import UTC, datetime

import pytest
from sqlalchemy.exc import IntegrityError

from balcao.fees import locking
from balcao.slips.lifecycle import queue_slips
from dev.bank import BankAction
from dev.factories import create_member
from tests.banking.samples import CAIXA_LINE


@pytest.fixture
async def slip(treasury, fee, remittance, member_client):
    """The member's view of `fee` once its slip is registered."""
    await treasury.answer(remittance, BankAction.REGISTER)
    return (await member_client.get(f"/fees/{fee.id}")).json()


async def get_slip_view(client, fee):
    body = (await client.get(f"/fees/{fee.id}")).json()
    return body["slipState"], body["slipDigitalLine"], body["slipPdfUrl"]


async def get_verdict(client, line):
    return (await client.post("/slips/verification", json={"digitalLine": line})).json()["verdict"]


async def test_the_line_is_hidden_until_the_bank_registers_the_slip(fee, remittance, member_client):
    assert await get_slip_view(member_client, fee) == ("preparing", None, None)


async def test_registration_notifies_the_member(fee, slip, member_client):
    (notification,) = (await member_client.get("/notifications")).json()["items"]

    assert (notification["kind"], notification["targetId"]) == ("fee_slip_issued", str(fee.id))


async def test_a_written_off_slip_is_neither_shown_nor_downloaded(
    treasury, fee, remittance, slip, member_client
):
    await treasury.answer(remittance, BankAction.REGISTER, movement="09")

    assert await get_slip_view(member_client, fee) == ("unavailable", None, None)
    assert (await member_client.get(slip["slipPdfUrl"])).status_code == 404


@pytest.mark.parametrize(("day", "expected_state"), [(16, "payable"), (17, "unavailable")])
async def test_a_slip_expires_after_the_write_off_days_without_a_return_file(
    fee, slip, member, create_member_client, fixed_day, day, expected_state
):
    fixed_day.move_to(datetime(2027, 4, day, 15, tzinfo=UTC))

    assert (await get_slip_view(await create_member_client(member), fee))[0] == expected_state


async def test_concurrent_requests_queue_one_new_slip(treasury, fee, remittance, member_client):
    await treasury.answer(remittance, BankAction.REGISTER, movement="09")

    responses = await asyncio.gather(
        *(member_client.post(f"/fees/{fee.id}/slip") for _ in range(3))
    )

    assert [response.json()["slipState"] for response in responses] == ["preparing"] * 3
    assert await treasury.list_slip_statuses(fee.id) == ["written_off", "pending"]


async def test_a_request_keeps_a_payable_slip(fee, slip, member_client):
    response = await member_client.post(f"/fees/{fee.id}/slip")

    assert response.json()["slipDigitalLine"] == slip["slipDigitalLine"]


async def test_a_paid_fee_takes_no_new_slip(treasury, fee, member_client):
    await treasury.pay_at_counter(fee.id)

    response = await member_client.post(f"/fees/{fee.id}/slip")

    assert response.json()["code"] == "slip_not_applicable"


async def test_a_request_during_a_long_job_times_out(session, fee, member_client, monkeypatch):
    monkeypatch.setattr(locking, "MEMBER_LOCK_TIMEOUT", "1ms")
    await locking.lock_ledger(session)

    assert (await member_client.post(f"/fees/{fee.id}/slip")).json()["code"] == "treasury_busy"


async def test_the_database_refuses_a_second_current_slip(session, fee):
    with pytest.raises(IntegrityError, match="slips_current_index"):
        await queue_slips(session, [fee.id])


async def test_verification_recognizes_the_members_slip(slip, member_client):
    assert await get_verdict(member_client, slip["slipFormattedLine"]) == "payable"


async def test_verification_warns_that_the_fee_is_paid(treasury, fee, slip, member_client):
    await treasury.pay_at_counter(fee.id)

    assert await get_verdict(member_client, slip["slipDigitalLine"]) == "paid"


async def test_verification_warns_that_a_slip_was_replaced(treasury, fee, slip, member_client):
    await treasury.post(f"/fees/{fee.id}/slip")

    assert await get_verdict(member_client, slip["slipDigitalLine"]) == "inactive"


async def test_verification_does_not_recognize_another_members_slip(
    session, slip, create_member_client
):
    client = await create_member_client(await create_member(session))

    assert await get_verdict(client, slip["slipDigitalLine"]) == "not_issued"


@pytest.mark.parametrize(
    ("line", "expected_verdict"), [(CAIXA_LINE, "not_issued"), (CAIXA_LINE[1:], "invalid")]
)
async def test_verification_distinguishes_an_unknown_line_from_an_invalid_one(
    member_client, line, expected_verdict
):
    assert await get_verdict(member_client, line) == expected_verdict
