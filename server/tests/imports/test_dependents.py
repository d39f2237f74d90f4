from datetime import date

import pytest
from sqlalchemy import select

from balcao.core.clock import get_now, get_union_today
from balcao.dependents.models import Dependent
from dev.factories import create_dependent, create_member
from tests.support.imports import list_causes, list_outcomes

HEADER = "CPF do titular;Nome;Nascimento;Parentesco;CPF\n"
SPOUSE_FILE = f"{HEADER}52998224725;Paulo Lima;03/09/1985;Esposo;111.444.777-35\n"


@pytest.fixture
async def member(session):
    return await create_member(session, cpf="52998224725")


def build_child_file():
    return f"{HEADER}52998224725;Davi Lima;01/01/{get_union_today().year - 5};Filho(a);\n"


async def test_creates_a_dependent_of_the_member(driver, session, member):
    await driver.commit("dependents", SPOUSE_FILE)

    dependent = (await session.scalars(select(Dependent).filter_by(member_id=member.id))).one()
    assert (dependent.name, dependent.kinship) == ("Paulo Lima", "spouse")
    assert (dependent.birth_date, dependent.cpf) == (date(1985, 9, 3), "11144477735")


async def test_child_without_cpf_is_not_duplicated(driver, member):
    await driver.commit("dependents", build_child_file())

    assert list_outcomes(await driver.commit("dependents", build_child_file())) == ["unchanged"]


async def test_deleted_dependent_does_not_return(driver, session, member):
    await create_dependent(session, member, name="Davi Lima", deleted_at=get_now())

    assert list_outcomes(await driver.commit("dependents", build_child_file())) == ["unchanged"]


async def test_file_only_fills_blanks_for_a_member_with_a_password(driver, session, member):
    dependent = await create_dependent(
        session, member, name="PAULO LIMA", kinship="spouse", birth_date=date(1986, 9, 3)
    )

    await driver.commit("dependents", SPOUSE_FILE)

    await session.refresh(dependent)
    assert (dependent.birth_date, dependent.cpf) == (date(1986, 9, 3), "11144477735")


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        (
            "01234567890;Paulo;03/09/1985;Esposo;11144477735",
            "CPF do sócio: não é de nenhum sócio cadastrado.",
        ),
        (
            "52998224725;Paulo;03/09/1985;Esposo;",
            "CPF do dependente: é necessário a partir dos 12 anos.",
        ),
        (
            "52998224725;Paulo;03/09/1985;Esposo;52998224725",
            "CPF do dependente: é o CPF do próprio sócio.",
        ),
    ],
)
async def test_row_that_breaks_a_dependent_rule_is_rejected(driver, member, row, cause):
    assert list_causes(await driver.preview("dependents", HEADER + row)) == [cause]


async def test_dependent_past_the_limit_of_twenty_is_rejected(driver, member):
    birth_year = get_union_today().year - 5
    rows = [f"52998224725;Filho {index};01/01/{birth_year};Filho;\n" for index in range(21)]

    causes = list_causes(await driver.preview("dependents", HEADER + "".join(rows)))

    assert causes == ["O sócio já tem 20 dependentes, que é o limite."]
