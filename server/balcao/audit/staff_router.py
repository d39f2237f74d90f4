from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlalchemy import ColumnElement, select

from balcao.audit.models import AuditAction, AuditEntry
from balcao.audit.schemas import StaffAuditEntry
from balcao.core.clock import combine_in_union_zone
from balcao.core.dependencies import TransactionSession
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.schemas import CalendarDate
from balcao.core.search import SearchText, match_words
from balcao.members.models import Member
from balcao.staff.dependencies import require_roles
from balcao.staff.models import StaffAccount

SELECT_ENTRIES = (
    select(
        AuditEntry.id,
        AuditEntry.created_at,
        AuditEntry.action,
        AuditEntry.description,
        AuditEntry.member_id,
        Member.name.label("member_name"),
        StaffAccount.name.label("staff_name"),
    )
    .outerjoin(Member, Member.id == AuditEntry.member_id)
    .outerjoin(StaffAccount, StaffAccount.id == AuditEntry.staff_id)
    .order_by(AuditEntry.created_at.desc(), AuditEntry.id)
)

router = APIRouter(tags=["Audit"], dependencies=[require_roles()])


async def build_audit_conditions(
    q: SearchText = "",
    action: AuditAction | None = None,
    staff_id: Annotated[UUID | None, Query(alias="staffId")] = None,
    member_id: Annotated[UUID | None, Query(alias="memberId")] = None,
    start_date: Annotated[CalendarDate | None, Query(alias="startDate")] = None,
    end_date: Annotated[CalendarDate | None, Query(alias="endDate")] = None,
) -> list[ColumnElement[bool]]:
    conditions = [match_words(AuditEntry.search_description, q)]
    if action:
        conditions.append(AuditEntry.action == action)
    if staff_id:
        conditions.append(AuditEntry.staff_id == staff_id)
    if member_id:
        conditions.append(AuditEntry.member_id == member_id)
    if start_date:
        conditions.append(AuditEntry.created_at >= combine_in_union_zone(start_date))
    if end_date:
        next_day = end_date + timedelta(days=1)
        conditions.append(AuditEntry.created_at < combine_in_union_zone(next_day))
    return conditions


@router.get("/audit-entries")
async def list_audit_entries(
    conditions: Annotated[list[ColumnElement[bool]], Depends(build_audit_conditions)],
    pagination: Pagination,
    session: TransactionSession,
) -> Page[StaffAuditEntry]:
    return await fetch_page(session, SELECT_ENTRIES.where(*conditions), pagination, StaffAuditEntry)
