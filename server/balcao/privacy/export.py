"""Collects a member's records for "Download my data"."""

from collections.abc import Awaitable, Callable
from datetime import date
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import AliasPath, Field
from sqlalchemy.ext.asyncio import AsyncSession

import balcao.applications.privacy
import balcao.appointments.privacy
import balcao.declarations.privacy
import balcao.dependents.privacy
import balcao.fees.privacy
import balcao.notifications.privacy
from balcao.core.schemas import ApiModel
from balcao.members.models import Member, MemberStatus, PaymentMethod
from balcao.profile.schemas import MemberProfile


class ExportedMember(MemberProfile):
    registration_number: str
    company: str | None = Field(default=None, validation_alias=AliasPath("employer", "name"))
    job_title: str | None
    admission_date: date | None
    member_since: date | None
    card_expiry: date
    status: MemberStatus
    status_reason: str | None
    payment_method: PaymentMethod
    fee_amount: Decimal | None


async def export_member_record(session: AsyncSession, member_id: UUID) -> ExportedMember:
    member = await session.get_one(Member, member_id)
    await session.refresh(member, ["employer"])
    return ExportedMember.model_validate(member)


EXPORT_SECTIONS: dict[str, Callable[[AsyncSession, UUID], Awaitable[ApiModel]]] = {
    "member": export_member_record,
    "dependents": balcao.dependents.privacy.export_member_data,
    "membershipApplications": balcao.applications.privacy.export_member_data,
    "appointments": balcao.appointments.privacy.export_member_data,
    "declarations": balcao.declarations.privacy.export_member_data,
    "fees": balcao.fees.privacy.export_member_data,
    "notifications": balcao.notifications.privacy.export_member_data,
}


async def collect_member_data(session: AsyncSession, member_id: UUID) -> dict[str, Any]:
    return {
        name: (await export_section(session, member_id)).model_dump(mode="json", by_alias=True)
        for name, export_section in EXPORT_SECTIONS.items()
    }
