"""Creates treasury settings and fees for tests, the dev-only routes and the demo."""

from datetime import date, timedelta
from decimal import Decimal
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.brazil.identifiers import complete_cnpj
from balcao.core.bulk import update_rows
from balcao.core.clock import get_union_today
from balcao.core.schemas import ApiModel, PositiveMoney
from balcao.fees.adjustments import cancel_fee
from balcao.fees.billing import issue_fee
from balcao.fees.fields import ReferenceMonth, add_months
from balcao.fees.models import EntryKind, Fee, FeeStatus
from balcao.fees.schemas import SlipState
from balcao.fees.staff_schemas import FeeCancellation, FeeCreation
from balcao.members.models import Member
from balcao.payments.schemas import CounterPayment
from balcao.payments.service import record_counter_payment
from balcao.slips.lifecycle import withdraw_slips
from balcao.slips.models import Slip, SlipStatus
from balcao.slips.remittances import (
    build_instructions,
    get_issued_slip_values,
    select_waiting_slips,
)
from balcao.treasury.schemas import TreasurySettingsFields
from balcao.treasury.settings import get_bank_account, get_treasury_settings, save_treasury_settings
from balcao.union.service import get_union_settings

TREASURY_SETTINGS = {
    "standardFeeAmount": "38.00",
    "dueDay": 15,
    "isDueNextMonth": True,
    "writeOffDays": 60,
    "confirmationBusinessDays": 3,
    "paymentPlace": "Em toda a rede bancária e nas casas lotéricas",
    "pixKey": "tesouraria@example.org",
    "bankAccount": {
        "bankCode": "104",
        "agency": "0342",
        "agencyDigit": "7",
        "beneficiaryCode": "654321",
    },
}


class FeeOptions(ApiModel):
    status: FeeStatus = FeeStatus.OPEN
    slip_state: SlipState = SlipState.PAYABLE
    """For an open or overdue fee: payable, preparing or unavailable."""
    reference_month: ReferenceMonth | None = None
    """Defaults to the month before the member's oldest fee, or to the current month."""
    due_date: date | None = None
    amount: PositiveMoney = Decimal("38.00")


async def configure_treasury(session: AsyncSession, **overrides: Any) -> None:
    union = await get_union_settings(session)
    union.cnpj = union.cnpj or complete_cnpj("482107360001")
    union.city = union.city or "Vale Sereno"
    await save_treasury_settings(session, TreasurySettingsFields(**TREASURY_SETTINGS | overrides))


async def create_fee(session: AsyncSession, member: Member, **option_values: Any) -> Fee:
    """Create a fee with `FeeOptions`, leaving other members' slips alone."""
    options = FeeOptions(**option_values)
    today = get_union_today()
    days_until_due = 10 if options.status == FeeStatus.OPEN else -10
    creation = FeeCreation(
        member_id=member.id,
        reference_month=options.reference_month or await find_unbilled_month(session, member),
        due_date=options.due_date or today + timedelta(days=days_until_due),
        amount=options.amount,
    )
    fee = await issue_fee(session, creation)
    if options.status == FeeStatus.PAID:
        payment = CounterPayment(fee_id=fee.id, amount=fee.amount, paid_at=today)
        await record_counter_payment(session, payment)
    elif options.status == FeeStatus.CANCELLED:
        cancellation = FeeCancellation(kind=EntryKind.CANCELLATION, reason="Cobrança indevida")
        await cancel_fee(session, fee.id, cancellation)
    elif options.slip_state == SlipState.PAYABLE:
        await register_slip(session, fee)
    elif options.slip_state == SlipState.UNAVAILABLE:
        await withdraw_slips(session, [fee.id])
    await session.commit()
    return fee


async def find_unbilled_month(session: AsyncSession, member: Member) -> date:
    months = (
        select(Fee.reference_month).filter_by(member_id=member.id).order_by(Fee.reference_month)
    )
    oldest_month = await session.scalar(months.limit(1))
    return add_months(oldest_month, -1) if oldest_month else get_union_today().replace(day=1)


async def register_slip(session: AsyncSession, fee: Fee) -> None:
    """Make the fee's pending slip payable, without a remittance and a return file."""
    settings, account = await get_treasury_settings(session), await get_bank_account(session)
    for slip in await session.execute(
        select_waiting_slips(account, settings).where(Fee.id == fee.id)
    ):
        (instruction,) = build_instructions([slip], account, settings.write_off_days)
        values = get_issued_slip_values(account.to_collection_account(), instruction)
        values |= {"id": slip.id, "bank_account_id": account.id, "status": SlipStatus.REGISTERED}
        await update_rows(session, Slip, [values])
