"""A member's statement, the latest entry first, with the balance after each entry."""

from uuid import UUID

from sqlalchemy import BigInteger, and_, bindparam, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import ZERO
from balcao.core.bulk import AnySelect
from balcao.core.database import Database
from balcao.fees.models import Fee, StatementEntry
from balcao.fees.schemas import StatementItem, StatementPage

PAGE_SIZE = 20

# The sums cover all of the member's entries, before any page is cut from them. They read only
# the columns of statement_entries_member_index, so only a page's rows are fetched from the table.
BALANCES = (
    select(
        StatementEntry.number,
        StatementEntry.entry_date.label("date"),
        func.sum(StatementEntry.amount)
        .over(order_by=(StatementEntry.entry_date, StatementEntry.number))
        .label("balance"),
        func.sum(StatementEntry.amount).over().label("current_balance"),
    )
    .where(StatementEntry.member_id == bindparam("member_id"))
    .subquery("balances")
)
SELECT_BALANCES = select(BALANCES).order_by(BALANCES.c.date.desc(), BALANCES.c.number.desc())


def select_entries(select_balances: AnySelect) -> AnySelect:
    balances = select_balances.subquery()
    return (
        select(
            balances,
            StatementEntry.id,
            StatementEntry.member_id,
            StatementEntry.fee_id,
            StatementEntry.kind,
            StatementEntry.reason,
            StatementEntry.amount,
            Fee.reference_month,
        )
        .join_from(balances, StatementEntry, StatementEntry.number == balances.c.number)
        .join(Fee, Fee.id == StatementEntry.fee_id)
        .order_by(balances.c.date.desc(), balances.c.number.desc())
    )


SELECT_ENTRIES = select_entries(SELECT_BALANCES)
CURSOR = bindparam("cursor", type_=BigInteger)
CURSOR_DATE = (
    select(StatementEntry.entry_date)
    .where(
        and_(StatementEntry.number == CURSOR, StatementEntry.member_id == bindparam("member_id"))
    )
    .scalar_subquery()
)
SELECT_PAGE = select_entries(
    SELECT_BALANCES.where(
        or_(
            CURSOR.is_(None),
            tuple_(BALANCES.c.date, BALANCES.c.number) < tuple_(CURSOR_DATE, CURSOR),
        )
    ).limit(PAGE_SIZE + 1)
)


async def get_statement_page(
    database: Database, member_id: UUID, cursor: str | None
) -> StatementPage:
    """Return the entries before `cursor`, which is the number of the previous page's last one."""
    parameters = {"member_id": member_id, "cursor": int(cursor) if cursor else None}
    rows = await database.read_rows(SELECT_PAGE, parameters)
    return StatementPage.model_validate(
        {
            "items": rows[:PAGE_SIZE],
            "balance": rows[0]["current_balance"] if rows else ZERO,
            "next_cursor": str(rows[PAGE_SIZE - 1]["number"]) if len(rows) > PAGE_SIZE else None,
        }
    )


async def list_statement_items(session: AsyncSession, member_id: UUID) -> list[StatementItem]:
    rows = await session.execute(SELECT_ENTRIES, {"member_id": member_id})
    return [StatementItem.model_validate(row) for row in rows]
