"""Reads of the member registry."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from balcao.audit.member_views import record_member_view
from balcao.core.database import get_record
from balcao.core.dependencies import CurrentRuntime, TransactionSession
from balcao.core.errors import NotFoundError, declare_errors
from balcao.core.pagination import Page, Pagination, fetch_page
from balcao.core.search import SearchText
from balcao.media.store import MediaStore
from balcao.members.models import Member, MemberStatus
from balcao.members.schemas import (
    CardState,
    MemberFilter,
    MemberOption,
    MemberSummary,
    StaffMember,
)
from balcao.members.search import select_members
from balcao.staff.dependencies import CurrentStaff, require_roles
from balcao.staff.models import StaffRole

REGISTRY_READERS = require_roles(StaffRole.FRONT_DESK, StaffRole.TREASURY)
OPTION_READERS = require_roles(StaffRole.FRONT_DESK, StaffRole.TREASURY, StaffRole.CLINIC)

router = APIRouter(tags=["Members"])


async def get_member_filter(
    q: SearchText | None = None,
    status: MemberStatus | None = None,
    card_state: Annotated[CardState | None, Query(alias="cardState")] = None,
    employer_id: Annotated[UUID | None, Query(alias="employerId")] = None,
) -> MemberFilter:
    return MemberFilter(q=q, status=status, card_state=card_state, employer_id=employer_id)


MemberFilterQuery = Annotated[MemberFilter, Depends(get_member_filter)]


def add_photo_url(media: MediaStore, summary: MemberSummary) -> None:
    summary.photo_url = summary.photo_path and media.get_signed_url(summary.photo_path)


async def build_staff_member(
    session: AsyncSession, media: MediaStore, member: Member
) -> StaffMember:
    await session.refresh(member, ["employer"])
    record = StaffMember.model_validate(member)
    add_photo_url(media, record)
    return record


@router.get("/members", dependencies=[REGISTRY_READERS])
async def list_members(
    member_filter: MemberFilterQuery,
    pagination: Pagination,
    session: TransactionSession,
    runtime: CurrentRuntime,
) -> Page[MemberSummary]:
    statement = select_members(member_filter).options(selectinload(Member.employer))
    page = await fetch_page(session, statement, pagination, MemberSummary)
    for summary in page.items:
        add_photo_url(runtime.media, summary)
    return page


@router.get(
    "/members/{member_id}", dependencies=[REGISTRY_READERS], responses=declare_errors(NotFoundError)
)
async def get_member_record(
    member_id: UUID, staff: CurrentStaff, session: TransactionSession, runtime: CurrentRuntime
) -> StaffMember:
    member = await get_record(session, Member, member_id)
    await record_member_view(session, staff, member)
    return await build_staff_member(session, runtime.media, member)


@router.get("/member-options", dependencies=[OPTION_READERS])
async def list_member_options(
    pagination: Pagination, session: TransactionSession, q: SearchText | None = None
) -> Page[MemberOption]:
    statement = select_members(MemberFilter(q=q)).where(Member.erased_at.is_(None))
    return await fetch_page(session, statement, pagination, MemberOption)


@router.get(
    "/member-options/{member_id}",
    dependencies=[OPTION_READERS],
    responses=declare_errors(NotFoundError),
)
async def get_member_option(member_id: UUID, session: TransactionSession) -> MemberOption:
    return MemberOption.model_validate(await get_record(session, Member, member_id))
