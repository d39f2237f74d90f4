"""One lock serializes every change to fees, slips and payments. Reads never take it."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.database import get_record
from balcao.fees.errors import FeeNotOpenError, TreasuryBusyError
from balcao.fees.models import Fee, FeeStatus

LEDGER_LOCK_ID = 240_104_001
LOCK_NOT_AVAILABLE = "55P03"
MEMBER_LOCK_TIMEOUT = "2s"


async def lock_ledger(session: AsyncSession) -> None:
    """Wait for the lock, and hold it until `session` commits or rolls back."""
    await session.execute(select(func.pg_advisory_xact_lock(LEDGER_LOCK_ID)))


async def lock_ledger_with_timeout(session: AsyncSession) -> None:
    """For members' requests, which must not occupy the connection pool during a long job."""
    await session.execute(select(func.set_config("lock_timeout", MEMBER_LOCK_TIMEOUT, True)))
    try:
        await lock_ledger(session)
    except DBAPIError as error:
        if getattr(error.orig, "sqlstate", None) == LOCK_NOT_AVAILABLE:
            raise TreasuryBusyError from error
        raise


async def lock_fee(session: AsyncSession, fee_id: UUID) -> Fee:
    await lock_ledger(session)
    return await get_record(session, Fee, fee_id, for_update=True)


async def lock_open_fee(session: AsyncSession, fee_id: UUID) -> Fee:
    fee = await lock_fee(session, fee_id)
    if fee.status != FeeStatus.OPEN:
        raise FeeNotOpenError
    return fee
