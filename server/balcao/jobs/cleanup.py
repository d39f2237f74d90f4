from sqlalchemy import delete

from balcao.applications.models import MembershipApplication
from balcao.auth.models import AccessCode, MemberSession
from balcao.core.clock import get_now
from balcao.core.runtime import Runtime, open_transaction
from balcao.idempotency.models import IdempotencyKey
from balcao.mail.models import OutgoingEmail
from balcao.rate_limits.models import AttemptCounter
from balcao.staff.models import StaffSession

EXPIRY_COLUMNS = (
    AccessCode.expires_at,
    AttemptCounter.expires_at,
    IdempotencyKey.expires_at,
    MemberSession.expires_at,
    MembershipApplication.expires_at,
    OutgoingEmail.expires_at,
    StaffSession.expires_at,
)


async def delete_expired_rows(runtime: Runtime) -> None:
    for expires_at in EXPIRY_COLUMNS:
        async with open_transaction(runtime) as session:
            await session.execute(delete(expires_at.class_).where(expires_at < get_now()))
