"""Issues a month's fees to every active member, or one fee to one member."""

import calendar
from datetime import date
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Subquery, and_, func, literal, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.service import record_audit
from balcao.core.bulk import analyze_tables
from balcao.core.clock import get_union_today
from balcao.core.database import get_record
from balcao.core.errors import NotFoundError
from balcao.fees.errors import FeeAlreadyIssuedError
from balcao.fees.fields import add_months
from balcao.fees.ledger import FeeBalance, create_fees
from balcao.fees.locking import lock_ledger
from balcao.fees.models import Fee
from balcao.fees.staff_schemas import BillingPeriod, BillingPreview, FeeCreation
from balcao.jobs.kinds import JobContext, JobKind
from balcao.members.models import Member, MemberStatus, PaymentMethod
from balcao.slips.lifecycle import queue_slips
from balcao.slips.models import Slip
from balcao.staff.models import StaffRole
from balcao.treasury.errors import FeeAmountMissingError
from balcao.treasury.models import TreasurySettings
from balcao.treasury.settings import get_treasury_settings

IS_ACTIVE = and_(Member.status == MemberStatus.ACTIVE, Member.erased_at.is_(None))
PAYS_BY_SLIP = Member.payment_method == PaymentMethod.SLIP
LACKS_ADDRESS = func.num_nulls(Member.postal_code, Member.street, Member.city, Member.state) > 0


def compute_due_date(settings: TreasurySettings, reference_month: date) -> date:
    month = add_months(reference_month, int(settings.is_due_next_month))
    _, day_count = calendar.monthrange(month.year, month.month)
    return month.replace(day=min(settings.due_day, day_count))


def get_amount_expression(settings: TreasurySettings) -> ColumnElement[Decimal]:
    if settings.standard_fee_amount is None:
        raise FeeAmountMissingError
    return func.coalesce(Member.fee_amount, settings.standard_fee_amount)


def match_joined_later(reference_month: date) -> ColumnElement[bool]:
    return (Member.member_since >= add_months(reference_month, 1)).is_(True)


async def preview_billing(session: AsyncSession, period: BillingPeriod) -> BillingPreview:
    settings = await get_treasury_settings(session)
    month = period.reference_month
    is_billed = Fee.id.is_not(None)
    joined_later = and_(~is_billed, match_joined_later(month))
    is_billable = ~or_(is_billed, match_joined_later(month))
    total_amount = func.sum(get_amount_expression(settings)).filter(is_billable)
    totals = await session.execute(
        select(
            func.count().filter(is_billable).label("fee_count"),
            func.coalesce(total_amount, 0).label("total_amount"),
            func.count().filter(is_billable, PAYS_BY_SLIP).label("slip_count"),
            func.count().filter(is_billable, ~PAYS_BY_SLIP).label("payroll_count"),
            func.count().filter(is_billable, PAYS_BY_SLIP, LACKS_ADDRESS).label("no_address_count"),
            func.count().filter(is_billed).label("already_billed_count"),
            func.count().filter(joined_later).label("joined_later_count"),
        )
        .select_from(Member)
        .outerjoin(Fee, and_(Fee.member_id == Member.id, Fee.reference_month == month))
        .where(IS_ACTIVE)
    )
    due_date = period.due_date or compute_due_date(settings, month)
    return BillingPreview(reference_month=month, due_date=due_date, **totals.one()._asdict())


def select_new_fees(
    settings: TreasurySettings,
    period: BillingPeriod,
    amount: ColumnElement[Decimal],
    *member_conditions: ColumnElement[bool],
) -> Subquery:
    due_date = period.due_date or compute_due_date(settings, period.reference_month)
    return (
        select(
            Member.id.label("member_id"),
            Member.employer_id,
            Member.payment_method,
            literal(period.reference_month).label("reference_month"),
            literal(due_date).label("due_date"),
            amount.label("amount"),
        )
        .where(*member_conditions)
        # In the order of the indexes on member_id, so that each of their pages is read once.
        .order_by(Member.id)
        .subquery()
    )


async def issue_fees(session: AsyncSession, source: Subquery) -> list[FeeBalance]:
    await lock_ledger(session)
    fees = await create_fees(session, source, get_union_today())
    await queue_slips(session, [fee.id for fee in fees if fee.payment_method == PaymentMethod.SLIP])
    return fees


async def bill_month(session: AsyncSession, period: BillingPeriod) -> list[FeeBalance]:
    settings = await get_treasury_settings(session)
    conditions = (IS_ACTIVE, ~match_joined_later(period.reference_month))
    source = select_new_fees(settings, period, get_amount_expression(settings), *conditions)
    return await issue_fees(session, source)


async def issue_fee(session: AsyncSession, creation: FeeCreation) -> Fee:
    member = await get_record(session, Member, creation.member_id)
    if member.erased_at:
        raise NotFoundError(f"Member {member.id} was erased.")
    settings = await get_treasury_settings(session)
    amount = literal(creation.amount) if creation.amount else get_amount_expression(settings)
    source = select_new_fees(settings, creation, amount, Member.id == member.id)
    fees = await issue_fees(session, source)
    if not fees:
        raise FeeAlreadyIssuedError
    return await get_record(session, Fee, fees[0].id)


async def run_billing_job(context: JobContext) -> dict[str, Any]:
    period = BillingPeriod.model_validate(context.parameters)
    fees = await bill_month(context.session, period)
    await analyze_tables(context.session, Fee, Slip)
    description = f"Emitiu {len(fees)} mensalidades de {period.reference_month:%m/%Y}"
    record_audit(context.session, context.staff, description)
    total_amount = sum(fee.outstanding_amount for fee in fees)
    return {"feeCount": len(fees), "totalAmount": f"{total_amount:.2f}"}


BILLING_JOB = JobKind("billing", run_billing_job, roles=(StaffRole.TREASURY,))
