import asyncio
from datetime import date
from decimal import Decimal

import pytest
from sqlalchemy import select

from balcao.core.clock import get_now
from balcao.imports import execution
from balcao.imports.columns import suggest_mapping
from balcao.member_spreadsheets import importing
from balcao.members.models import Employer, Member
from dev.factories import create_member, save_record
from tests.support.imports import list_causes, list_outcomes

CPF = "52998224725"
FULL_FILE = (
    "NOME;CPF;Matrícula;Nascimento;E-mail;Telefone;Empresa;CNPJ;Situação;Pagamento;Mensalidade;CEP\n"
    "João Conceição;1234567890;77;05/03/1980;JOAO@example.org;(19) 99876-5432;Lojas Girassol;"
    "11.222.333/0001-81;suspenso;Desconto em folha;R$ 38,50;1310100\n"
).encode("cp1252")


@pytest.fixture
def update_member(driver, session):
    """Store a member, import one cell for their CPF, and return the member as it is then."""

    async def import_cell(header, text, **stored_values):
        member = await create_member(session, **{"cpf": CPF, "password_hash": None} | stored_values)
        committed = await driver.commit("members", f"CPF;{header}\n{CPF};{text}\n")
        assert committed["counts"]["rejected"] == 0
        await session.refresh(member)
        return member

    return import_cell


async def test_creates_a_member_with_every_column(driver, session):
    await driver.commit("members", FULL_FILE)

    member, employer = (await session.execute(select(Member, Employer).join(Employer))).one()
    assert (member.name, member.cpf) == ("João Conceição", "01234567890")
    assert (member.registration_number, member.birth_date) == ("77", date(1980, 3, 5))
    assert (member.email, member.phone) == ("joao@example.org", "19998765432")
    assert (member.status, member.payment_method) == ("suspended", "payroll")
    assert (member.fee_amount, member.postal_code) == (Decimal("38.50"), "01310100")
    assert (employer.name, employer.cnpj) == ("Lojas Girassol", "11222333000181")


async def test_importing_twice_changes_nothing(driver):
    await driver.commit("members", FULL_FILE)

    assert list_outcomes(await driver.commit("members", FULL_FILE)) == ["unchanged"]


async def test_updates_the_contact_of_a_member_without_a_password(update_member):
    assert (await update_member("Celular", "11 98888-7777")).phone == "11988887777"


async def test_empty_cell_keeps_the_stored_value(update_member):
    assert (await update_member("Cargo", "", job_title="Caixa")).job_title == "Caixa"


async def test_update_never_changes_the_status(update_member):
    assert (await update_member("Situação", "Ativo", status="suspended")).status == "suspended"


async def test_update_never_changes_an_erased_member(update_member):
    member = await update_member("E-mail", "ana@example.org", email=None, erased_at=get_now())

    assert member.email is None


@pytest.mark.parametrize(
    ("header", "text", "field", "expected"),
    [
        ("E-mail", "outro@example.org", "email", "ana@example.org"),
        ("Celular", "11988887777", "phone", "19991234567"),
        ("Logradouro", "Rua Antiga", "street", "Rua das Acácias"),
        ("Cargo", "Gerente", "job_title", "Gerente"),
    ],
)
async def test_member_with_a_password_keeps_only_their_contact_data(
    update_member, header, text, field, expected
):
    member = await update_member(header, text, email="ana@example.org", password_hash="hash")

    assert getattr(member, field) == expected


async def test_old_file_does_not_shorten_a_renewed_card(update_member):
    member = await update_member("Validade", "31/12/2020", card_expiry=date(2021, 12, 31))

    assert member.card_expiry == date(2021, 12, 31)


async def test_numeric_cell_keeps_the_zeros_of_a_registration_number(update_member):
    member = await update_member("Matrícula", "48213", registration_number="048213")

    assert member.registration_number == "048213"


async def test_repeated_cpf_is_rejected(driver):
    previewed = await driver.preview("members", f"Nome;CPF\nAna;{CPF}\nBia;529.982.247-25\n")

    assert list_causes(previewed) == ["CPF: repete a linha 2."]


async def test_another_members_registration_number_is_rejected(driver, session):
    await create_member(session, registration_number="000077")

    previewed = await driver.preview("members", f"Nome;CPF;Matrícula\nAna;{CPF};77\n")

    assert list_causes(previewed) == ["Matrícula: “77” já é de outro sócio."]


async def test_generated_numbers_follow_those_later_in_the_file(driver, session, monkeypatch):
    monkeypatch.setattr(execution, "BATCH_SIZE", 1)

    await driver.commit("members", f"Nome;CPF;Matrícula\nAna;{CPF};\nBia;11144477735;000001\n")

    numbers = await session.scalars(select(Member.registration_number).order_by(Member.name))
    assert list(numbers) == ["000002", "000001"]


async def test_employer_is_matched_ignoring_case_and_accents(update_member, session):
    employer = await save_record(session, Employer(name="Atacadão do Vale"))

    assert (await update_member("Empresa", "ATACADAO DO VALE")).employer_id == employer.id


async def test_employer_name_shared_by_two_branches_is_rejected(driver, session):
    for cnpj in ("11222333000181", "11222333000262"):
        await save_record(session, Employer(name="Girassol", cnpj=cnpj))

    previewed = await driver.preview("members", f"Nome;CPF;Empresa\nAna;{CPF};Girassol\n")

    assert list_causes(previewed) == ["Empresa: há mais de uma “Girassol”; informe o CNPJ."]


async def test_failure_in_a_later_batch_stores_nothing(driver, clerk, session, monkeypatch):
    previewed = await driver.preview("members", f"Nome;CPF\nAna;{CPF}\nBia;123\n")
    monkeypatch.setattr(execution, "BATCH_SIZE", 1)
    monkeypatch.setattr("balcao.imports.report.MAX_REJECTED_ROW_COUNT", 0)

    failed = await driver.finish_step(await clerk.post(f"/staff/imports/{previewed['id']}/commit"))

    assert failed["job"]["status"] == "failed"
    assert list(await session.scalars(select(Member))) == []


async def test_import_does_not_wait_for_a_member_that_it_leaves_unchanged(driver, session):
    member = await create_member(session, cpf=CPF, job_title="Caixa")
    await session.refresh(member, with_for_update={"key_share": True})

    committed = await asyncio.wait_for(driver.commit("members", f"CPF;Cargo\n{CPF};Caixa\n"), 20)

    assert committed["counts"]["unchanged"] == 1


async def test_import_keeps_a_change_made_after_its_batch_was_read(driver, session, monkeypatch):
    member = await create_member(session, cpf=CPF, job_title="Caixa")
    lock_planned_members = importing.lock_planned_members

    async def change_phone_then_lock(import_session, plan):
        if member.phone != "1935550100":
            member.phone = "1935550100"
            await session.commit()
        return await lock_planned_members(import_session, plan)

    monkeypatch.setattr(importing, "lock_planned_members", change_phone_then_lock)

    await driver.commit("members", f"CPF;Cargo\n{CPF};Gerente\n")

    await session.refresh(member)
    assert (member.job_title, member.phone) == ("Gerente", "1935550100")


@pytest.mark.parametrize(
    ("headers", "expected_index"),
    [("CPF;Nº;Nome", None), ("Nº;CPF;Rua", None), ("CPF;Rua;Nº", 2), ("CPF;Número;CEP", 1)],
)
def test_number_column_is_a_street_number_only_beside_an_address(headers, expected_index):
    mapping = suggest_mapping(importing.MEMBER_IMPORT.columns, headers.split(";"))

    assert mapping.get("number") == expected_index
