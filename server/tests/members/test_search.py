from datetime import timedelta

import pytest

from balcao.core.clock import get_union_today
from balcao.members.models import Employer, MemberStatus
from dev.factories import create_member


async def search_names(clerk, **parameters):
    response = await clerk.get("/staff/members", params=parameters)
    return [item["name"] for item in response.json()["items"]]


@pytest.mark.parametrize(
    "text",
    [
        "JOAO",
        "Jô",
        "conceição joão",
        " concei ",
        "012.345.678-90",
        "1234567890",
        "012.345",
        "48213",
    ],
)
async def test_search_finds_the_member(clerk, session, text):
    await create_member(
        session, name="João da Conceição", cpf="01234567890", registration_number="048213"
    )
    await create_member(session, name="Maria Dias", cpf="52998224725")

    assert await search_names(clerk, q=text) == ["João da Conceição"]


@pytest.mark.parametrize("text", ["%", "%%%", "___", "\\", "'"])
async def test_wildcards_are_searched_as_text(clerk, member, text):
    assert await search_names(clerk, q=text) == []


async def test_registration_number_precedes_cpf_matches(clerk, session):
    await create_member(session, name="Ana", cpf="52998224725")
    await create_member(session, name="Zélia", cpf="16899535009", registration_number="000529")

    assert await search_names(clerk, q="529") == ["Zélia", "Ana"]


async def test_names_are_ordered_without_regard_to_accents(clerk, session):
    for name in ["Fábio", "Érica", "Diego"]:
        await create_member(session, name=name)

    assert await search_names(clerk) == ["Diego", "Érica", "Fábio"]


@pytest.mark.parametrize(
    ("card_state", "expected_names"), [("expired", ["-1"]), ("expiring", ["0", "30"])]
)
async def test_card_state_filter_at_its_boundaries(clerk, session, card_state, expected_names):
    for day_count in [-1, 0, 30, 31]:
        card_expiry = get_union_today() + timedelta(days=day_count)
        await create_member(session, name=str(day_count), card_expiry=card_expiry)

    assert await search_names(clerk, cardState=card_state) == expected_names


async def test_status_and_employer_filters_combine(clerk, session):
    employer = Employer(name="Lojas Girassol")
    await create_member(session, name="Ana", employer=employer)
    await create_member(session, name="Bia", employer=employer, status=MemberStatus.SUSPENDED)
    await create_member(session, name="Caio")

    assert await search_names(clerk, status="active", employerId=str(employer.id)) == ["Ana"]


async def test_member_options_disclose_no_documents_or_contacts(clerk, member):
    [option] = (await clerk.get("/staff/member-options", params={"q": "joana"})).json()["items"]

    assert set(option) == {"id", "name", "registrationNumber", "status"}
