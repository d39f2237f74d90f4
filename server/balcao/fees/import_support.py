"""The columns and the fee lookup that the treasury's spreadsheet imports share."""

from collections.abc import AsyncIterator, Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.core.bulk import bind_array
from balcao.fees.ledger import BALANCE_COLUMNS, FeeBalance
from balcao.fees.locking import lock_ledger
from balcao.fees.models import Fee
from balcao.imports.columns import Column
from balcao.imports.kinds import ImportContext
from balcao.imports.rows import ImportRow
from balcao.members.models import Member
from balcao.spreadsheets.cells import parse_cpf
from balcao.spreadsheets.dates import parse_date, parse_month, parse_past_date
from balcao.spreadsheets.errors import CellError
from balcao.spreadsheets.money import parse_money

FeeKey = tuple[str, date]
"""A member's CPF and a reference month."""


def parse_positive_money(text: str) -> Decimal:
    if amount := parse_money(text):
        return amount
    raise CellError("é zero")


CPF_COLUMN = Column("cpf", "CPF", parse_cpf, ("CPF do sócio", "CPF do pagador"), is_required=True)
MONTH_COLUMN = Column(
    "reference_month",
    "Competência",
    parse_month,
    ("Mês de referência", "Mês", "Referência", "Mês/ano"),
    is_required=True,
    hint="Mês e ano, como 03/2026.",
)
AMOUNT_COLUMN = Column(
    "amount", "Valor", parse_positive_money, ("Valor da mensalidade",), is_required=True
)
DUE_DATE_COLUMN = Column("due_date", "Vencimento", parse_date, ("Data de vencimento",))
PAID_AT_COLUMN = Column(
    "paid_at", "Data do pagamento", parse_past_date, ("Pago em", "Pagamento", "Data do repasse")
)


def get_fee_key(row: ImportRow) -> FeeKey:
    return row.values["cpf"], row.values["reference_month"]


async def read_locked_batches(context: ImportContext) -> AsyncIterator[list[ImportRow]]:
    if not context.is_preview:
        await lock_ledger(context.session)
    async for rows in context.read_batches():
        yield rows


async def find_fees(session: AsyncSession, rows: Sequence[ImportRow]) -> dict[FeeKey, FeeBalance]:
    keys = [get_fee_key(row) for row in rows]
    cpfs = bind_array(Member.cpf, (cpf for cpf, _ in keys))
    months = bind_array(Fee.reference_month, (month for _, month in keys))
    listed = func.unnest(cpfs, months).table_valued("cpf", "month").render_derived()
    fees = await session.execute(
        select(Member.cpf, Fee.reference_month, *BALANCE_COLUMNS)
        .join_from(listed, Member, Member.cpf == listed.c.cpf)
        .join(Fee, and_(Fee.member_id == Member.id, Fee.reference_month == listed.c.month))
    )
    return {(cpf, month): FeeBalance(*balance) for cpf, month, *balance in fees}
