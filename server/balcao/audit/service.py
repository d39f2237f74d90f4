from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.models import AuditAction, AuditEntry
from balcao.staff.models import StaffAccount


def record_audit(
    session: AsyncSession,
    staff: StaffAccount | None,
    description: str,
    *,
    member_id: UUID | None = None,
    action: AuditAction = AuditAction.WRITE,
) -> None:
    """Add an entry to the session's transaction.

    Administrators read `description`, so it is a short Portuguese sentence. It holds no personal
    data, because entries outlive account erasure: pass `member_id` instead.
    """
    session.add(
        AuditEntry(
            staff_id=staff.id if staff else None,
            member_id=member_id,
            action=action,
            description=description,
        )
    )
