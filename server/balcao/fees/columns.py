"""Columns that the member's and the staff's fee queries share."""

from sqlalchemy import Date, String, and_, bindparam, case, literal_column

from balcao.core.clock import get_union_today
from balcao.fees.models import Fee, FeeStatus

# Evaluated at each execution, so prebuilt statements can hold it.
TODAY = bindparam("today", type_=Date, callable_=get_union_today)
# A literal, unlike a parameter, lets a prepared statement use the partial indexes.
OPEN = literal_column("'open'", String)
IS_OVERDUE = and_(Fee.status == OPEN, Fee.due_date < TODAY)

FEE_COLUMNS = (
    Fee.id,
    Fee.member_id,
    Fee.reference_month,
    Fee.amount,
    Fee.outstanding_amount,
    Fee.paid_amount,
    Fee.due_date,
    Fee.paid_at,
    Fee.payment_method,
    case((IS_OVERDUE, FeeStatus.OVERDUE.value), else_=Fee.status).label("status"),
)
