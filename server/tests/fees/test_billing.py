import asyncio
from datetime import date
from decimal import Decimal

import pytest

from balcao.core.runtime import open_transaction
from balcao.fees.billing import bill_month
from balcao.fees.staff_schemas import BillingPeriod
from balcao.members.models import MemberStatus, PaymentMethod
from dev.factories import create_member
from dev.fee_factories import configure_treasury, create_fee


@pytest.fixture
async def varied_members(session):
    await create_member(session, postal_code=None)
    await create_member(session, fee_amount=Decimal("25.05"))
    await create_member(session, payment_method=PaymentMethod.PAYROLL)
    await create_member(session, member_since=date(2027, 2, 1))
    await create_member(session, status=MemberStatus.SUSPENDED)


async def test_preview_counts_who_would_be_billed(treasury, varied_members, fee):
    assert await treasury.get("/billing/preview", referenceMonth="2027-01") == {
        "referenceMonth": "2027-01",
        "dueDate": "2027-02-15",
        "feeCount": 3,
        "totalAmount": "101.05",
        "slipCount": 2,
        "payrollCount": 1,
        "noAddressCount": 1,
        "alreadyBilledCount": 1,
        "joinedLaterCount": 1,
    }


async def test_a_run_bills_active_members_and_queues_their_slips(treasury, varied_members):
    job = await treasury.bill_month()

    assert job["result"] == {"feeCount": 3, "totalAmount": "101.05"}
    assert (await treasury.get("/treasury/workload"))["pendingSlipCount"] == 2


async def test_a_second_run_bills_only_members_added_since(treasury, session, member):
    await treasury.bill_month()
    await create_member(session)

    assert (await treasury.bill_month())["result"] == {"feeCount": 1, "totalAmount": "38.00"}


async def test_concurrent_runs_charge_nobody_twice(treasury, runtime, member_client):
    async def run_billing():
        async with open_transaction(runtime) as session:
            return len(await bill_month(session, BillingPeriod(reference_month="2027-01")))

    fee_counts = await asyncio.gather(*(run_billing() for _ in range(3)))

    assert sorted(fee_counts) == [0, 0, 1]
    assert (await member_client.get("/statement")).json()["balance"] == "-38.00"


async def test_a_run_does_not_charge_a_cancelled_fee_again(treasury, session, member):
    await create_fee(session, member, status="cancelled")

    assert (await treasury.bill_month())["result"] == {"feeCount": 0, "totalAmount": "0.00"}


async def test_a_due_day_past_the_months_end_uses_its_last_day(treasury, session):
    await configure_treasury(session, dueDay=31, isDueNextMonth=False)
    await session.commit()

    preview = await treasury.get("/billing/preview", referenceMonth="2027-02")

    assert preview["dueDate"] == "2027-02-28"


async def test_a_run_fails_without_a_standard_amount(treasury, session):
    await configure_treasury(session, standardFeeAmount=None)
    await session.commit()

    assert (await treasury.bill_month())["errorCode"] == "fee_amount_missing"


@pytest.mark.parametrize("month", ["2072-01", "2027-13", "01/2027"])
async def test_refuses_a_mistyped_month(treasury, month):
    response = await treasury.post("/billing/runs", referenceMonth=month)

    assert list(response.json()["fieldErrors"]) == ["referenceMonth"]


async def test_issues_a_single_fee_with_its_own_amount(treasury, member):
    body = {"memberId": str(member.id), "referenceMonth": "2026-12", "amount": "19.99"}

    fee = (await treasury.post("/fees", **body)).json()

    assert await treasury.list_entries(fee["id"]) == [("charge", "-19.99")]


async def test_refuses_a_second_fee_for_one_member_and_month(treasury, member, fee):
    response = await treasury.post("/fees", memberId=str(member.id), referenceMonth="2027-01")

    assert response.json()["code"] == "fee_already_issued"
