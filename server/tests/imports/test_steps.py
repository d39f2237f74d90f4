import asyncio
import io
from datetime import timedelta

import openpyxl
import pytest
from sqlalchemy import func, select, update

from balcao.audit.models import AuditEntry
from balcao.core.clock import get_now
from balcao.imports.models import FileImport
from balcao.imports.service import delete_expired_import_files
from balcao.jobs.models import Job
from balcao.members.models import Member
from balcao.staff.models import StaffRole
from tests.support.imports import list_causes

ONE_MEMBER = "Nome;CPF\nAna Souza;529.982.247-25\n"
ONE_REJECTED_ROW = f"{ONE_MEMBER}\n=Bia;111.111.111-11\n"


async def count_rows(session, model):
    return await session.scalar(select(func.count()).select_from(model))


def read_workbook(response):
    return list(openpyxl.load_workbook(io.BytesIO(response.content)).active.values)


async def test_upload_suggests_a_mapping_from_header_synonyms(driver):
    content = (
        "Relação de sócios\n\nOBS;Dt. Nasc.;cpf ;NOME COMPLETO;Nº;End.\nx;01/02/1990;1;Ana;7\n"
    )

    uploaded = await driver.upload("members", content)

    assert uploaded["mapping"] == {"birth_date": 1, "cpf": 2, "name": 3, "number": 4, "street": 5}


async def test_repeated_header_is_left_for_the_clerk_to_map(driver):
    uploaded = await driver.upload("members", "CPF;Nome;Nome\n1;Ana;Lojas Girassol\n")

    assert uploaded["mapping"] == {"cpf": 0}


async def test_clerk_maps_columns_with_unknown_headers(driver, clerk):
    uploaded = await driver.upload("members", "Pessoa;Doc\nAna Souza;52998224725\n")

    response = await clerk.post(
        f"/staff/imports/{uploaded['id']}/preview", json={"mapping": {"name": 0, "cpf": 1}}
    )

    assert (await driver.finish_step(response))["counts"]["created"] == 1


@pytest.mark.parametrize(
    ("mapping", "field_errors"),
    [
        ({"name": 0}, {"mapping.cpf": "missing"}),
        ({"cpf": 9}, {"mapping.cpf": "invalid"}),
        ({"cpf": 1, "password_hash": 0}, {"mapping.password_hash": "invalid"}),
    ],
)
async def test_invalid_mapping_is_refused(driver, clerk, mapping, field_errors):
    uploaded = await driver.upload("members", ONE_MEMBER)

    response = await clerk.post(
        f"/staff/imports/{uploaded['id']}/preview", json={"mapping": mapping}
    )

    assert response.json()["fieldErrors"] == field_errors


async def test_unreadable_file_fails_with_its_cause(driver):
    uploaded = await driver.upload("members", b"%PDF-1.7")

    assert uploaded["job"]["errorCause"] == (
        "O arquivo é um PDF. Salve os dados como XLSX ou CSV, sem senha."
    )


async def test_preview_counts_rows_and_stores_none(driver, session):
    previewed = await driver.preview("members", ONE_REJECTED_ROW)

    assert (previewed["counts"]["created"], previewed["counts"]["rejected"]) == (1, 1)
    assert await count_rows(session, Member) == 0


async def test_commit_needs_a_preview(driver, clerk):
    uploaded = await driver.upload("members", ONE_MEMBER)

    response = await clerk.post(f"/staff/imports/{uploaded['id']}/commit")

    assert response.json()["code"] == "import_step_conflict"


async def test_double_click_queues_one_commit(driver, clerk, session):
    path = f"/staff/imports/{(await driver.preview('members', ONE_MEMBER))['id']}/commit"

    responses = await asyncio.gather(clerk.post(path), clerk.post(path))

    assert [response.status_code for response in responses] == [200, 200]
    assert await count_rows(session, Job) == 3


async def test_commit_is_audited(driver, session):
    await driver.commit("members", ONE_REJECTED_ROW)

    descriptions = await session.scalars(select(AuditEntry.description))

    assert "Importou “Sócios” (novos: 1, recusados: 1)" in descriptions


async def test_rejected_rows_download_with_number_and_cause(driver, clerk):
    previewed = await driver.preview("members", ONE_REJECTED_ROW)

    response = await clerk.get(f"/staff/imports/{previewed['id']}/rejected-rows")

    assert read_workbook(response) == [
        ("Linha", "Motivo", "Nome", "CPF"),
        (4, "CPF: “111.111.111-11” não é um CPF válido.", "=Bia", "111.111.111-11"),
    ]


async def test_row_with_an_extra_separator_is_rejected(driver):
    previewed = await driver.preview("members", "CPF,Nome,Cargo\n52998224725,Souza, Ana,Caixa\n")

    assert list_causes(previewed) == [
        "A linha tem mais colunas que o cabeçalho; procure um separador a mais."
    ]


async def test_month_first_file_is_refused_whole(driver):
    content = "Nome;CPF;Nascimento\nAna;52998224725;04/11/1991\nBia;11144477735;03/25/1980\n"

    previewed = await driver.preview("members", content)

    assert "mês antes do dia" in previewed["job"]["errorCause"]


async def test_template_has_the_columns_of_its_kind(clerk):
    response = await clerk.get("/staff/import-kinds/postal-codes/template")

    assert read_workbook(response) == [("CEP", "Logradouro", "Bairro", "Cidade", "UF")]


async def test_another_role_sees_nothing_of_an_import(driver, create_staff_client):
    uploaded = await driver.upload("members", ONE_MEMBER)
    treasurer = await create_staff_client(StaffRole.TREASURY)

    assert (await treasurer.get(f"/staff/imports/{uploaded['id']}")).status_code == 403
    assert (await treasurer.get("/staff/imports")).json()["items"] == []


async def test_expired_import_keeps_its_counts_but_no_personal_data(
    driver, clerk, session, runtime
):
    committed = await driver.commit("members", ONE_REJECTED_ROW)
    await session.execute(update(FileImport).values(expires_at=get_now() - timedelta(hours=1)))
    await session.commit()

    await delete_expired_import_files(runtime)

    expired = (await clerk.get(f"/staff/imports/{committed['id']}")).json()
    assert (expired["counts"]["created"], expired["sampleRows"], expired["layout"]) == (1, [], None)
    assert list(runtime.settings.media_directory.rglob("*.*")) == []
