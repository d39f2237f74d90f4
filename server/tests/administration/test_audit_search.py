from datetime import datetime

import pytest

from balcao.audit.models import AuditAction, AuditEntry
from dev.factories import save_record


async def search_descriptions(administrator, **parameters):
    response = await administrator.get("/staff/audit-entries", params=parameters)
    return [item["description"] for item in response.json()["items"]]


async def test_entry_names_the_staff_and_the_member(administrator, member):
    await administrator.post(f"/staff/members/{member.id}/access-codes")

    [entry] = (await administrator.get("/staff/audit-entries")).json()["items"]

    assert (entry["staffName"], entry["memberName"]) == ("Rita Campos", "Joana Pereira Lima")


@pytest.mark.parametrize("parameters", [{"q": "CODIGO"}, {"action": "write"}])
async def test_filter_selects_the_entry(administrator, member, parameters):
    await administrator.get(f"/staff/members/{member.id}")
    await administrator.post(f"/staff/members/{member.id}/access-codes")

    assert await search_descriptions(administrator, **parameters) == ["Gerou um código de acesso"]


async def test_member_filter_omits_other_entries(administrator, member):
    await administrator.get(f"/staff/members/{member.id}")
    await administrator.post("/staff/employers", json={"name": "Lojas Girassol"})

    assert await search_descriptions(administrator, memberId=str(member.id)) == ["Abriu a ficha"]


async def test_date_range_covers_the_unions_day_newest_first(administrator, session):
    for local_time in ["09T23:59", "10T00:00", "10T23:59", "11T00:00"]:
        created_at = datetime.fromisoformat(f"2027-03-{local_time}-03:00")
        entry = AuditEntry(action=AuditAction.WRITE, description=local_time, created_at=created_at)
        await save_record(session, entry)

    descriptions = await search_descriptions(
        administrator, startDate="2027-03-10", endDate="2027-03-10"
    )

    assert descriptions == ["10T23:59", "10T00:00"]
