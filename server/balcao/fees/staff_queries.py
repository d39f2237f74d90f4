"""The treasury's list and detail of fees."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.errors import NotFoundError
from balcao.core.pagination import Page, PageRange
from balcao.fees.columns import FEE_COLUMNS, TODAY
from balcao.fees.models import Fee, FeeStatus, FeeTotal
from balcao.fees.staff_schemas import StaffFee, StaffFeeDetail
from balcao.fees.statement import list_statement_items
from balcao.members.models import Employer, Member
from balcao.payments.models import Payment
from balcao.payments.queries import SELECT_PAYMENTS
from balcao.slips.models import Slip
from balcao.slips.queries import SELECT_SLIPS

SELECT_FEES = (
    select(
        *FEE_COLUMNS,
        Member.name.label("member_name"),
        Member.registration_number,
        Employer.name.label("employer_name"),
    )
    .join(Member, Member.id == Fee.member_id)
    .outerjoin(Employer, Employer.id == Fee.employer_id)
)
LATEST_FIRST = (Fee.reference_month.desc(), Fee.number.desc())


@dataclass(frozen=True)
class FeeFilter:
    member_id: UUID | None
    employer_id: UUID | None
    reference_month: date | None
    statuses: list[FeeStatus]

    def build_conditions(self, model: type[Fee] | type[FeeTotal]) -> list[ColumnElement[bool]]:
        """Build the conditions on `model`. `member_id` applies to `Fee` only."""
        conditions = [
            getattr(model, name) == value
            for name in ("member_id", "employer_id", "reference_month")
            if (value := getattr(self, name))
        ]
        if self.statuses:
            stored = {FeeStatus.OPEN if s == FeeStatus.OVERDUE else s for s in self.statuses}
            conditions.append(model.status.in_(stored))
        includes_overdue = FeeStatus.OVERDUE in self.statuses
        if includes_overdue != (FeeStatus.OPEN in self.statuses):
            is_due = model.due_date < TODAY if includes_overdue else model.due_date >= TODAY
            conditions.append(is_due | (model.status != FeeStatus.OPEN))
        return conditions


async def list_staff_fees(
    session: AsyncSession, fee_filter: FeeFilter, page_range: PageRange
) -> Page[StaffFee]:
    conditions = fee_filter.build_conditions(Fee)
    if fee_filter.member_id:
        count = select(func.count()).select_from(Fee).where(*conditions)
    else:
        count = select(func.sum(FeeTotal.fee_count)).where(*fee_filter.build_conditions(FeeTotal))
    total = await session.scalar(count) or 0
    # Knowing the total spares the index scan from looking for rows past the last match.
    row_count = max(0, min(page_range.limit, total - page_range.offset))
    page_ids = select(Fee.id).where(*conditions).order_by(*LATEST_FIRST)
    page_ids = page_ids.offset(page_range.offset).limit(row_count).correlate(None)
    statement = SELECT_FEES.where(Fee.id.in_(page_ids)).order_by(*LATEST_FIRST)
    rows = await session.execute(statement)
    return Page[StaffFee].model_validate({"items": rows.all(), "total": total})


async def get_staff_fee(session: AsyncSession, fee_id: UUID) -> StaffFeeDetail:
    rows = await session.execute(SELECT_FEES.where(Fee.id == fee_id))
    fee = rows.one_or_none()
    if fee is None:
        raise NotFoundError(f"No Fee has id {fee_id}.")
    entries = await list_statement_items(session, fee.member_id)
    slips = await session.execute(SELECT_SLIPS.where(Slip.fee_id == fee_id))
    payments = await session.execute(SELECT_PAYMENTS.where(Payment.fee_id == fee_id))
    return StaffFeeDetail.model_validate(
        {
            **fee._asdict(),
            "entries": [entry for entry in entries if entry.fee_id == fee_id],
            "slips": slips.all(),
            "payments": payments.all(),
        }
    )
