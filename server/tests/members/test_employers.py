import pytest

from balcao.members.models import Employer, MemberStatus
from dev.factories import create_member, save_record
from dev.fee_factories import configure_treasury, create_fee


async def test_alphanumeric_cnpj_is_stored_without_its_mask(clerk):
    values = {"name": "Lojas Girassol", "cnpj": "12.abc.345/01de-35"}

    response = await clerk.post("/staff/employers", json=values)

    assert response.json()["cnpj"] == "12ABC34501DE35"


async def test_cnpj_is_unique(clerk, session):
    await save_record(session, Employer(name="Lojas Girassol", cnpj="11222333000181"))

    response = await clerk.post("/staff/employers", json={"name": "X", "cnpj": "11222333000181"})

    assert response.json()["code"] == "cnpj_taken"


@pytest.mark.parametrize("text", ["atacadao", "11.222.333"])
async def test_search_finds_the_employer(clerk, session, text):
    await save_record(session, Employer(name="Atacadão do Vale", cnpj="11222333000181"))
    await save_record(session, Employer(name="Lojas Girassol"))

    response = await clerk.get("/staff/employers", params={"q": text})

    assert [item["name"] for item in response.json()["items"]] == ["Atacadão do Vale"]


async def test_list_counts_active_members(clerk, session):
    employer = Employer(name="Lojas Girassol")
    await create_member(session, employer=employer)
    await create_member(session, employer=employer, status=MemberStatus.CANCELLED)

    [item] = (await clerk.get("/staff/employers")).json()["items"]

    assert item["activeMemberCount"] == 1


async def test_employer_with_members_cannot_be_deleted(clerk, session):
    member = await create_member(session, employer=Employer(name="Lojas Girassol"))

    response = await clerk.delete(f"/staff/employers/{member.employer_id}")

    assert response.json()["code"] == "employer_in_use"


async def test_employer_with_a_former_members_open_fee_cannot_be_deleted(clerk, session):
    await configure_treasury(session)
    employer = Employer(name="Lojas Girassol")
    member = await create_member(session, employer=employer)
    await create_fee(session, member, slip_state="preparing")
    member.employer = None
    await session.commit()

    response = await clerk.delete(f"/staff/employers/{employer.id}")

    assert response.json()["code"] == "employer_in_use"


async def test_employer_without_members_is_deleted(clerk, session):
    employer = await save_record(session, Employer(name="Lojas Girassol"))

    await clerk.delete(f"/staff/employers/{employer.id}")

    assert (await clerk.get(f"/staff/employers/{employer.id}")).status_code == 404
