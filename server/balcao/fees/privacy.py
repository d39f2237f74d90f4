from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.schemas import ApiModel
from balcao.fees.columns import FEE_COLUMNS
from balcao.fees.locking import lock_ledger
from balcao.fees.models import Fee
from balcao.fees.schemas import FeeFields, StatementItem
from balcao.fees.statement import list_statement_items
from balcao.slips.lifecycle import withdraw_slips


class FinancialData(ApiModel):
    fees: list[FeeFields]
    statement: list[StatementItem]


async def export_member_data(session: AsyncSession, member_id: UUID) -> FinancialData:
    fees = await session.execute(
        select(*FEE_COLUMNS).where(Fee.member_id == member_id).order_by(Fee.reference_month.desc())
    )
    return FinancialData(
        fees=[FeeFields.model_validate(fee) for fee in fees],
        statement=await list_statement_items(session, member_id),
    )


async def erase_member_data(session: AsyncSession, member_id: UUID) -> None:
    """Withdraw the member's slips. Fees and the statement hold no contact data, and stay."""
    await lock_ledger(session)
    fee_ids = await session.scalars(select(Fee.id).where(Fee.member_id == member_id))
    await withdraw_slips(session, fee_ids.all())
