"""The treasury's figures. Those about fees come from `FeeTotal`."""

import asyncio
from datetime import date

from sqlalchemy import ColumnElement, and_, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import ZERO
from balcao.core.clock import get_union_today
from balcao.fees.columns import OPEN, TODAY
from balcao.fees.fields import add_months
from balcao.fees.models import FeeStatus, FeeTotal
from balcao.members.models import Employer, PaymentMethod
from balcao.payments.models import Payment, PaymentStatus
from balcao.slips.models import Slip, SlipStatus
from balcao.spreadsheets.writer import write_xlsx
from balcao.treasury.schemas import (
    EmployerArrears,
    MonthTotals,
    TreasuryDashboard,
    TreasuryWorkload,
)

DASHBOARD_EMPLOYER_COUNT = 10
MONTH_HEADERS = ("Mês", "Mensalidades", "Cobrado", "Recebido", "A vencer", "Vencido")
ARREARS_HEADERS = ("Empresa", "Mensalidades vencidas", "Vencido", "Vencido em folha")


def sum_outstanding(condition: ColumnElement[bool]) -> ColumnElement[object]:
    return func.coalesce(func.sum(FeeTotal.outstanding_amount).filter(condition), 0)


async def list_month_totals(session: AsyncSession, month_count: int) -> list[MonthTotals]:
    """List the `month_count` months up to the latest billed one, the oldest first."""
    last_month: date | None = await session.scalar(select(func.max(FeeTotal.reference_month)))
    if last_month is None:
        return []
    last_month = min(last_month, add_months(get_union_today(), 1))
    rows = await session.execute(
        select(
            FeeTotal.reference_month,
            func.sum(FeeTotal.fee_count).label("fee_count"),
            func.sum(FeeTotal.amount).label("billed_amount"),
            func.sum(FeeTotal.paid_amount).label("received_amount"),
            sum_outstanding(FeeTotal.due_date >= TODAY).label("open_amount"),
            sum_outstanding(FeeTotal.due_date < TODAY).label("overdue_amount"),
        )
        .where(
            FeeTotal.reference_month.between(add_months(last_month, 1 - month_count), last_month),
            FeeTotal.status != FeeStatus.CANCELLED,
        )
        .group_by(FeeTotal.reference_month)
        .order_by(FeeTotal.reference_month)
    )
    return [MonthTotals.model_validate(row) for row in rows]


async def list_employer_arrears(session: AsyncSession) -> list[EmployerArrears]:
    has_open_fees = and_(FeeTotal.status == OPEN, FeeTotal.fee_count > literal_column("0"))
    arrears = (
        select(
            FeeTotal.employer_id,
            func.sum(FeeTotal.fee_count).label("fee_count"),
            func.sum(FeeTotal.outstanding_amount).label("overdue_amount"),
            sum_outstanding(FeeTotal.payment_method == PaymentMethod.PAYROLL).label(
                "payroll_amount"
            ),
        )
        .where(has_open_fees, FeeTotal.due_date < TODAY)
        .group_by(FeeTotal.employer_id)
        .subquery()
    )
    rows = await session.execute(
        select(
            Employer.id.label("employer_id"),
            Employer.name.label("employer_name"),
            *arrears.c["fee_count", "overdue_amount", "payroll_amount"],
        )
        .outerjoin_from(arrears, Employer, Employer.id == arrears.c.employer_id)
        .order_by(arrears.c.overdue_amount.desc(), Employer.name)
    )
    return [EmployerArrears.model_validate(row._asdict()) for row in rows]


async def build_dashboard(session: AsyncSession, month_count: int) -> TreasuryDashboard:
    employers = await list_employer_arrears(session)
    return TreasuryDashboard(
        months=await list_month_totals(session, month_count),
        overdue_amount=sum((employer.overdue_amount for employer in employers), ZERO),
        overdue_fee_count=sum(employer.fee_count for employer in employers),
        employers=employers[:DASHBOARD_EMPLOYER_COUNT],
    )


async def export_month_totals(session: AsyncSession, month_count: int) -> bytes:
    rows = [
        (
            f"{month.reference_month:%m/%Y}",
            month.fee_count,
            month.billed_amount,
            month.received_amount,
            month.open_amount,
            month.overdue_amount,
        )
        for month in await list_month_totals(session, month_count)
    ]
    return await asyncio.to_thread(write_xlsx, "Mensalidades por mês", MONTH_HEADERS, rows)


async def export_employer_arrears(session: AsyncSession) -> bytes:
    rows = [
        (
            item.employer_name or "Sem empresa",
            item.fee_count,
            item.overdue_amount,
            item.payroll_amount,
        )
        for item in await list_employer_arrears(session)
    ]
    return await asyncio.to_thread(write_xlsx, "Atraso por empresa", ARREARS_HEADERS, rows)


async def count_workload(session: AsyncSession) -> TreasuryWorkload:
    slip_statuses = {
        "pending_slip_count": SlipStatus.PENDING,
        "pending_write_off_count": SlipStatus.WRITE_OFF_PENDING,
        "sent_slip_count": SlipStatus.SENT,
        "rejected_slip_count": SlipStatus.REJECTED,
    }
    conditions = {name: Slip.status == status for name, status in slip_statuses.items()}
    conditions["review_payment_count"] = Payment.status == PaymentStatus.IN_REVIEW
    counts = [
        select(func.count()).where(condition).label(name) for name, condition in conditions.items()
    ]
    return TreasuryWorkload.model_validate((await session.execute(select(*counts))).one())
