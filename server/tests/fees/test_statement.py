from datetime import date

import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DBAPIError

from balcao.fees.fields import add_months
from balcao.fees.models import StatementEntry
from balcao.fees.privacy import erase_member_data, export_member_data
from dev.factories import create_member
from dev.fee_factories import create_fee


async def test_shows_the_latest_entry_first_with_a_running_balance(
    treasury, session, fee, member_client
):
    await create_fee(session, await create_member(session))
    await treasury.pay_at_counter(fee.id)

    items = (await member_client.get("/statement")).json()["items"]

    assert [(item["description"], item["amount"], item["balance"]) for item in items] == [
        ("Pagamento da mensalidade de 01/2027", "38.00", "0.00"),
        ("Mensalidade de 01/2027", "-38.00", "-38.00"),
    ]


async def test_the_balance_continues_across_pages(treasury, member, member_client):
    months = [add_months(date(2024, 1, 1), index) for index in range(22)]
    rows = [f"{member.cpf};{month:%m/%Y};10,01" for month in reversed(months)]
    await treasury.imports.commit("fee-history", "\n".join(["CPF;Competência;Valor", *rows]))

    first_page = (await member_client.get("/statement")).json()
    last_page = (await member_client.get(f"/statement?cursor={first_page['nextCursor']}")).json()

    assert first_page["items"][-1]["balance"] == "-30.03"
    assert [item["balance"] for item in last_page["items"]] == ["-20.02", "-10.01"]
    assert (last_page["balance"], last_page["nextCursor"]) == ("-220.22", None)


@pytest.mark.parametrize(
    "change", [update(StatementEntry).values(amount=1), delete(StatementEntry)]
)
async def test_the_database_refuses_to_change_an_entry(session, fee, change):
    with pytest.raises(DBAPIError, match="append-only"):
        await session.execute(change)


async def test_the_data_export_has_fees_and_the_statement(session, member, fee):
    data = (await export_member_data(session, member.id)).model_dump(mode="json", by_alias=True)

    assert [item["referenceMonth"] for item in data["fees"]] == ["2027-01"]
    assert [item["amount"] for item in data["statement"]] == ["-38.00"]


async def test_erasure_withdraws_slips_and_keeps_the_statement(treasury, session, member, fee):
    await erase_member_data(session, member.id)
    await session.commit()

    assert await treasury.list_slip_statuses(fee.id) == ["discarded"]
    assert await treasury.list_entries(fee.id) == [("charge", "-38.00")]
