from datetime import UTC, date, datetime

import pytest

from balcao.members.models import Employer, PaymentMethod
from dev.factories import create_member
from dev.fee_factories import configure_treasury, create_fee

pytestmark = pytest.mark.usefixtures("treasury")


async def test_a_member_without_fees_gets_an_empty_current_year(member_client):
    body = (await member_client.get("/fees")).json()

    assert (body["items"], body["year"], body["years"]) == ([], 2027, [])
    assert body["outstanding"]["amount"] == "0.00"


async def test_lists_one_year_with_the_outstanding_total_of_all_years(
    session, member, member_client
):
    await create_fee(session, member, reference_month="2027-01", amount="40.10")
    await create_fee(session, member, reference_month="2026-12", status="overdue")
    await create_fee(session, member, reference_month="2026-11", status="paid")
    await create_fee(session, await create_member(session), reference_month="2026-10")

    body = (await member_client.get("/fees?year=2026")).json()

    assert [(fee["referenceMonth"], fee["status"]) for fee in body["items"]] == [
        ("2026-12", "overdue"),
        ("2026-11", "paid"),
    ]
    assert (body["years"], body["outstanding"]["amount"]) == ([2027, 2026], "78.10")


async def test_summary_counts_the_fees_to_pay(session, member, member_client):
    for status in ("open", "overdue", "paid", "cancelled"):
        await create_fee(session, member, status=status)

    assert (await member_client.get("/fees/summary")).json() == {
        "amount": "76.00",
        "feeCount": 2,
        "payrollAmount": "0.00",
        "payableCount": 2,
        "overdueCount": 1,
    }


@pytest.mark.parametrize(
    ("utc_time", "expected_status"), [((0, 0), "open"), ((2, 59), "open"), ((3, 0), "overdue")]
)
async def test_a_fee_becomes_overdue_at_the_unions_midnight(
    session, member, create_member_client, fixed_day, utc_time, expected_status
):
    fee = await create_fee(session, member, due_date=date(2027, 1, 20))
    fixed_day.move_to(datetime(2027, 1, 21, *utc_time, tzinfo=UTC))
    client = await create_member_client(member)

    assert (await client.get(f"/fees/{fee.id}")).json()["status"] == expected_status


async def test_an_open_fee_carries_its_line_and_pdf(session, member, member_client):
    await create_fee(session, member, due_date=date(2027, 2, 15))

    (item,) = (await member_client.get("/fees")).json()["items"]

    assert item["slipDigitalLine"] == "10496543281900010004000000000174117230000003800"
    assert (await member_client.get(item["slipPdfUrl"])).content.startswith(b"%PDF")


@pytest.mark.parametrize("status", ["paid", "cancelled"])
async def test_a_closed_fee_offers_no_way_to_pay(session, member, member_client, status):
    fee = await create_fee(session, member, status=status)

    body = (await member_client.get(f"/fees/{fee.id}")).json()

    assert body["slipState"] == "none"
    assert [body["slipDigitalLine"], body["slipPdfUrl"], body["pixPayload"]] == [None] * 3


async def test_pix_payload_has_the_outstanding_amount_and_the_fees_id(fee, member_client):
    payload = (await member_client.get(f"/fees/{fee.id}")).json()["pixPayload"]

    assert "540538.00" in payload
    assert f"0521MENS202701{fee.number:011d}6304" in payload


async def test_there_is_no_pix_payload_without_a_key(session, fee, member_client):
    await configure_treasury(session, pixKey=None)
    await session.commit()

    assert (await member_client.get(f"/fees/{fee.id}")).json()["pixPayload"] is None


async def test_a_payroll_fee_names_the_employer_instead_of_a_slip(session, create_member_client):
    employer = Employer(name="Lojas Girassol")
    member = await create_member(session, payment_method=PaymentMethod.PAYROLL, employer=employer)
    fee = await create_fee(session, member)

    body = (await (await create_member_client(member)).get(f"/fees/{fee.id}")).json()

    assert (body["paymentMethod"], body["employerName"]) == ("payroll", "Lojas Girassol")
    assert (body["slipState"], body["pixPayload"]) == ("none", None)


async def test_another_members_fee_is_not_found(session, member_client):
    fee = await create_fee(session, await create_member(session))

    assert (await member_client.get(f"/fees/{fee.id}")).status_code == 404
    assert (await member_client.post(f"/fees/{fee.id}/slip")).status_code == 404
