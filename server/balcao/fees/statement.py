"""A member's statement, the latest entry first, with the balance after each entry."""

from uuid import UUID

from sqlalchemy import BigInteger, and_, bindparam, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import ZERO
from balcao.fees.models import Fee, StatementEntry
from balcao.fees.schemas import StatementItem, StatementPage

PAGE_SIZE = 30

# The sums cover all of the member's entries, before any page is cut from them.
ENTRIES = (
    select(
        StatementEntry.id,
        StatementEntry.number,
        StatementEntry.member_id,
        StatementEntry.fee_id,
        StatementEntry.entry_date.label("date"),
        StatementEntry.kind,
        StatementEntry.reason,
        StatementEntry.amount,
        func.sum(StatementEntry.amount)
        .over(order_by=(StatementEntry.entry_date, StatementEntry.number))
        .label("balance"),
        func.sum(StatementEntry.amount).over().label("current_balance"),
    )
    .where(StatementEntry.member_id == bindparam("member_id"))
    .subquery("entries")
)
REFERENCE_MONTH = select(Fee.reference_month).where(Fee.id == ENTRIES.c.fee_id).scalar_subquery()
SELECT_ENTRIES = select(ENTRIES, REFERENCE_MONTH.label("reference_month")).order_by(
    ENTRIES.c.date.desc(), ENTRIES.c.number.desc()
)

CURSOR = bindparam("cursor", type_=BigInteger)
CURSOR_DATE = (
    select(StatementEntry.entry_date)
    .where(
        and_(StatementEntry.number == CURSOR, StatementEntry.member_id == bindparam("member_id"))
    )
    .scalar_subquery()
)
SELECT_PAGE = SELECT_ENTRIES.where(
    or_(CURSOR.is_(None), tuple_(ENTRIES.c.date, ENTRIES.c.number) < tuple_(CURSOR_DATE, CURSOR))
).limit(PAGE_SIZE + 1)


async def get_statement_page(
    session: AsyncSession, member_id: UUID, cursor: str | None
) -> StatementPage:
    """Return the entries before `cursor`, which is the number of the previous page's last one."""
    parameters = {"member_id": member_id, "cursor": int(cursor) if cursor else None}
    rows = (await session.execute(SELECT_PAGE, parameters)).all()
    return StatementPage.model_validate(
        {
            "items": [row._asdict() for row in rows[:PAGE_SIZE]],
            "balance": rows[0].current_balance if rows else ZERO,
            "next_cursor": str(rows[PAGE_SIZE - 1].number) if len(rows) > PAGE_SIZE else None,
        }
    )


async def list_statement_items(session: AsyncSession, member_id: UUID) -> list[StatementItem]:
    rows = await session.execute(SELECT_ENTRIES, {"member_id": member_id})
    return [StatementItem.model_validate(row) for row in rows]
