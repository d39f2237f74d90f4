from uuid import UUID

from balcao.audit.models import AuditAction
from balcao.core.schemas import ApiModel, UnionDateTime


class StaffAuditEntry(ApiModel):
    id: UUID
    created_at: UnionDateTime
    action: AuditAction
    description: str
    staff_name: str | None
    member_id: UUID | None
    member_name: str | None
