import io
from decimal import Decimal

import openpyxl
import pytest
from sqlalchemy import select

from balcao.audit.models import AuditEntry
from balcao.core.clock import get_now
from balcao.jobs.registry import JOB_KINDS_BY_NAME
from balcao.jobs.runner import run_next_job
from balcao.members.models import Employer
from dev.factories import create_member
from tests.support.imports import list_outcomes


@pytest.fixture
def export_members(clerk, runtime):
    async def download_export(**member_filter):
        job = (await clerk.post("/staff/member-exports", json=member_filter)).json()
        await run_next_job(runtime, JOB_KINDS_BY_NAME)
        return (await clerk.get(f"/staff/member-exports/{job['id']}")).content

    return download_export


def read_name_cells(workbook):
    cells = openpyxl.load_workbook(io.BytesIO(workbook)).active["A"][1:]
    return [(cell.value, cell.data_type) for cell in cells]


async def test_name_that_looks_like_a_formula_stays_text(export_members, session):
    await create_member(session, name="=SOMA(1;1)")

    assert read_name_cells(await export_members()) == [("=SOMA(1;1)", "s")]


async def test_exports_the_filtered_members_except_erased_ones(export_members, session):
    await create_member(session, name="Ana", status="suspended")
    await create_member(session, name="Bia", status="active")
    await create_member(session, name="Cris", status="suspended", erased_at=get_now())

    assert read_name_cells(await export_members(status="suspended")) == [("Ana", "s")]


async def test_export_is_audited(export_members, session, member):
    await export_members()

    entry = (await session.scalars(select(AuditEntry).filter_by(action="export"))).one()
    assert entry.description == "Exportou a planilha de sócios (linhas: 1)"


async def test_importing_an_export_changes_nothing(export_members, driver, session):
    employer = Employer(name="Lojas Girassol", cnpj="11222333000181")
    await create_member(session, employer=employer, fee_amount=Decimal("25.10"), password_hash=None)

    previewed = await driver.preview("members", await export_members())

    assert list_outcomes(previewed) == ["unchanged"]
