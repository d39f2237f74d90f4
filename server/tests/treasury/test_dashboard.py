from io import BytesIO

import pytest
from openpyxl import load_workbook

from balcao.members.models import Employer, PaymentMethod
from dev.factories import create_member
from dev.fee_factories import create_fee


@pytest.fixture(autouse=True)
async def fees(treasury, session, member):
    employer = Employer(name="=Lojas Girassol")
    employee = await create_member(session, employer=employer, payment_method=PaymentMethod.PAYROLL)
    await create_fee(session, employee, reference_month="2026-12", status="overdue", amount="40.10")
    await create_fee(session, employee, reference_month="2027-01", status="cancelled")
    await create_fee(session, member, reference_month="2026-11", status="overdue")
    await create_fee(session, member, reference_month="2026-12", status="paid")
    await create_fee(session, member, reference_month="2027-01")


async def test_totals_each_month_without_cancelled_fees(treasury):
    months = (await treasury.get("/treasury/dashboard", months=2))["months"]

    assert [list(month.values()) for month in months] == [
        ["2026-12", 2, "78.10", "38.00", "0.00", "40.10"],
        ["2027-01", 1, "38.00", "0.00", "38.00", "0.00"],
    ]


async def test_ranks_arrears_by_employer(treasury):
    dashboard = await treasury.get("/treasury/dashboard")

    assert dashboard["overdueAmount"] == "78.10"
    assert [
        (item["employerName"], item["overdueAmount"], item["payrollAmount"])
        for item in dashboard["employers"]
    ] == [("=Lojas Girassol", "40.10", "40.10"), (None, "38.00", "0.00")]


@pytest.mark.parametrize(
    ("name", "expected_row"),
    [("months", ["11/2026", 1, 38, 0, 0, 38]), ("employers", ["=Lojas Girassol", 1, 40.1, 40.1])],
)
async def test_exports_the_figures(treasury, name, expected_row):
    response = await treasury.client.get(f"/staff/treasury/exports/{name}")

    first_row = load_workbook(BytesIO(response.content)).active[2]

    assert ([cell.value for cell in first_row], first_row[0].data_type) == (expected_row, "s")


@pytest.mark.parametrize(
    ("parameters", "expected_statuses"),
    [
        ({"status": "overdue"}, ["overdue", "overdue"]),
        ({"status": ["open", "paid"]}, ["open", "paid"]),
        ({"referenceMonth": "2026-12"}, ["paid", "overdue"]),
    ],
)
async def test_filters_the_fee_list(treasury, parameters, expected_statuses):
    page = await treasury.get("/fees", **parameters)

    assert ([fee["status"] for fee in page["items"]], page["total"]) == (expected_statuses, 2)
