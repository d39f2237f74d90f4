"""Exports members in the import's own columns, so that the file can be edited and imported."""

import asyncio
from collections.abc import Callable
from datetime import timedelta
from typing import Any

from sqlalchemy import delete, select

from balcao.brazil import identifiers
from balcao.core.bulk import AnyRow
from balcao.core.clock import get_now
from balcao.core.runtime import Runtime, open_transaction
from balcao.jobs.kinds import JobContext, JobKind
from balcao.jobs.models import Job
from balcao.media.cleanup import delete_file_after_commit
from balcao.member_spreadsheets.columns import (
    MEMBER_COLUMNS,
    PAYMENT_METHOD_SPELLINGS,
    STATUS_SPELLINGS,
)
from balcao.members.models import Employer, Member
from balcao.members.schemas import MemberFilter
from balcao.members.search import build_member_conditions
from balcao.spreadsheets.writer import CellValue, write_xlsx
from balcao.staff.models import StaffRole

EXPORT_LIFETIME = timedelta(days=1)
EMPLOYER_ATTRIBUTES = {"employer_name": Employer.name, "employer_cnpj": Employer.cnpj}
FORMATTERS: dict[str, Callable[[Any], str]] = {
    "cpf": identifiers.format_cpf,
    "phone": identifiers.format_phone,
    "employer_cnpj": identifiers.format_cnpj,
    "postal_code": identifiers.format_postal_code,
    "status": lambda status: STATUS_SPELLINGS[status][0],
    "payment_method": lambda method: PAYMENT_METHOD_SPELLINGS[method][0],
}
SELECT_EXPORT_ROWS = (
    select(
        *(
            EMPLOYER_ATTRIBUTES.get(column.name) or getattr(Member, column.name)
            for column in MEMBER_COLUMNS
        )
    )
    .outerjoin_from(Member, Employer)
    .where(Member.erased_at.is_(None))
    .order_by(Member.search_name, Member.id)
)


async def export_members(context: JobContext) -> dict[str, Any]:
    conditions = build_member_conditions(MemberFilter.model_validate(context.parameters))
    rows = (await context.session.execute(SELECT_EXPORT_ROWS.where(*conditions))).all()
    headers = [column.label for column in MEMBER_COLUMNS]
    workbook = await asyncio.to_thread(write_xlsx, "Sócios", headers, map(format_row, rows))
    return {"rowCount": len(rows), "mediaPath": await context.runtime.media.save(workbook, ".xlsx")}


def format_row(row: AnyRow) -> list[CellValue]:
    return [
        FORMATTERS[column.name](value) if value and column.name in FORMATTERS else value
        for column, value in zip(MEMBER_COLUMNS, row, strict=True)
    ]


async def delete_expired_member_exports(runtime: Runtime) -> None:
    async with open_transaction(runtime) as session:
        results = await session.scalars(
            delete(Job)
            .where(Job.kind == MEMBER_EXPORT_JOB.name)
            .where(Job.finished_at < get_now() - EXPORT_LIFETIME)
            .returning(Job.result)
        )
        for result in filter(None, results):
            delete_file_after_commit(session, result["mediaPath"])


MEMBER_EXPORT_JOB = JobKind("member_export", export_members, roles=(StaffRole.FRONT_DESK,))
