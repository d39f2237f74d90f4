from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.bulk import AnySelect
from balcao.core.clock import get_union_today
from balcao.core.errors import NotFoundError
from balcao.fees.models import Fee
from balcao.members.models import Member
from balcao.payments.models import Payment, PaymentSource, PaymentStatus
from balcao.payments.schemas import PaymentItem

DEFAULT_PERIOD = timedelta(days=30)

SELECT_PAYMENTS = (
    select(
        *Payment.__table__.columns,
        Fee.reference_month,
        Fee.outstanding_amount.label("fee_outstanding_amount"),
        Fee.member_id,
        Member.name.label("member_name"),
        Member.registration_number,
    )
    .outerjoin(Fee, Fee.id == Payment.fee_id)
    .outerjoin(Member, Member.id == Fee.member_id)
    .order_by(Payment.paid_at.desc(), Payment.id.desc())
)


def select_payments(
    status: PaymentStatus,
    source: PaymentSource | None,
    paid_from: date | None,
    paid_until: date | None,
) -> AnySelect:
    statement = SELECT_PAYMENTS.where(Payment.status == status)
    if status == PaymentStatus.APPLIED and not paid_from:
        paid_from = (paid_until or get_union_today()) - DEFAULT_PERIOD
    if source:
        statement = statement.where(Payment.source == source)
    return statement.where(Payment.paid_at.between(paid_from or date.min, paid_until or date.max))


async def get_payment_item(session: AsyncSession, payment_id: UUID) -> PaymentItem:
    row = (await session.execute(SELECT_PAYMENTS.where(Payment.id == payment_id))).one_or_none()
    if row is None:
        raise NotFoundError(f"No Payment has id {payment_id}.")
    return PaymentItem.model_validate(row)
