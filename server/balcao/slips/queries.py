from uuid import UUID

from sqlalchemy import and_, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.digital_line import DigitalLineError, parse_digital_line
from balcao.core.clock import get_union_today
from balcao.fees.columns import TODAY
from balcao.fees.models import Fee, FeeStatus
from balcao.members.models import Member
from balcao.slips.models import Slip, SlipStatus
from balcao.slips.schemas import SlipVerdict, SlipVerification

IS_PAYABLE = and_(Slip.status == SlipStatus.REGISTERED, Slip.payable_until >= TODAY)

# PostgreSQL drops these outer joins from a statement that only counts the rows.
SELECT_SLIPS = (
    select(
        Slip.id,
        Slip.fee_id,
        Slip.status,
        Slip.nosso_numero,
        Slip.rejection_reason,
        Slip.created_at,
        case((IS_PAYABLE, Slip.digital_line)).label("digital_line"),
        func.coalesce(Slip.amount, Fee.outstanding_amount).label("amount"),
        func.coalesce(Slip.due_date, Fee.due_date).label("due_date"),
        Fee.member_id,
        Fee.reference_month,
        Member.name.label("member_name"),
        Member.registration_number,
    )
    .outerjoin(Fee, Fee.id == Slip.fee_id)
    .outerjoin(Member, Member.id == Fee.member_id)
    .order_by(Slip.created_at.desc(), Slip.id.desc())
)
VERDICT = case(
    (IS_PAYABLE, SlipVerdict.PAYABLE.value),
    (Fee.status == FeeStatus.PAID, SlipVerdict.PAID.value),
    else_=SlipVerdict.INACTIVE.value,
)


async def verify_slip(session: AsyncSession, member_id: UUID, text: str) -> SlipVerification:
    """Look `text` up among the member's own slips, so that it reveals nothing about others."""
    try:
        line = parse_digital_line(text, get_union_today())
    except DigitalLineError:
        return SlipVerification(verdict=SlipVerdict.INVALID)
    rows = await session.execute(
        select(VERDICT.label("verdict"), Slip.fee_id, Fee.reference_month, Slip.due_date)
        .join(Fee, Fee.id == Slip.fee_id)
        .where(Fee.member_id == member_id, Slip.digital_line == line.digits)
    )
    if slip := rows.first():
        return SlipVerification(**slip._asdict(), amount=line.amount)
    return SlipVerification(
        verdict=SlipVerdict.NOT_ISSUED, amount=line.amount, due_date=line.due_date
    )
