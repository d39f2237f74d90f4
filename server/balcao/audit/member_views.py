from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.models import AuditAction, AuditEntry
from balcao.audit.service import record_audit
from balcao.core.clock import get_now
from balcao.members.models import Member
from balcao.staff.models import StaffAccount

DESCRIPTION = "Abriu a ficha"
# The panel reads the record again after every action on it.
DEDUPLICATION_WINDOW = timedelta(minutes=10)


async def record_member_view(session: AsyncSession, staff: StaffAccount, member: Member) -> None:
    recent_entry_id = await session.scalar(
        select(AuditEntry.id)
        .filter_by(staff_id=staff.id, member_id=member.id, description=DESCRIPTION)
        .where(AuditEntry.created_at > get_now() - DEDUPLICATION_WINDOW)
        .limit(1)
    )
    if recent_entry_id is None:
        record_audit(session, staff, DESCRIPTION, member_id=member.id, action=AuditAction.VIEW)
