"""Imports the fees, paid or in arrears, that members had in the union's previous system."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import ZERO, format_amount
from balcao.core.bulk import AnyRow, match_any, unnest_rows
from balcao.core.clock import get_union_today
from balcao.fees import import_support
from balcao.fees.billing import compute_due_date
from balcao.fees.import_support import find_fees, get_fee_key, read_locked_batches
from balcao.fees.ledger import FeeBalance, create_fees
from balcao.fees.models import Fee, FeeStatus
from balcao.imports.columns import Column
from balcao.imports.kinds import ImportContext, ImportKind
from balcao.imports.rows import ImportRow, RowOutcome
from balcao.members.models import Member
from balcao.payments.intake import IncomingPayment, PaymentIntake
from balcao.payments.models import PaymentSource
from balcao.spreadsheets.cells import create_choice_parser
from balcao.spreadsheets.money import parse_money
from balcao.staff.models import StaffRole
from balcao.treasury.settings import get_treasury_settings

parse_status = create_choice_parser(
    {
        FeeStatus.PAID: ("paga", "pago", "quitada", "quitado", "liquidada", "liquidado"),
        FeeStatus.OPEN: ("em aberto", "aberta", "aberto", "pendente", "vencida", "vencido"),
        FeeStatus.CANCELLED: ("cancelada", "cancelado", "isenta", "isento"),
    }
)


def find_contradiction(values: dict[str, Any]) -> str | None:
    if values["reference_month"] > get_union_today():
        return "A competência é futura."
    if "paid_at" not in values:
        is_marked_paid = values.get("status") == FeeStatus.PAID or values.get("paid_amount")
        return "A mensalidade está paga, mas falta a data do pagamento." if is_marked_paid else None
    if values.get("status") == FeeStatus.OPEN or values.get("paid_amount") == 0:
        return "Há data de pagamento, mas a mensalidade não está paga."
    return None


def plan_row(row: ImportRow, member: AnyRow | None, fee: FeeBalance | None) -> None:
    if member is None:
        row.reject("Nenhum sócio tem este CPF.")
    elif row.values.get("status") == FeeStatus.CANCELLED:
        row.mark(RowOutcome.UNCHANGED, "Mensalidade cancelada não é importada.")
    elif cause := find_contradiction(row.values):
        row.reject(cause)
    elif fee is None:
        row.mark(RowOutcome.CREATED)
    elif fee.amount != row.values["amount"]:
        row.reject(f"O sócio já tem uma mensalidade de R$ {format_amount(fee.amount)} neste mês.")
    elif "paid_at" in row.values and fee.status == FeeStatus.OPEN:
        row.reject("A mensalidade já existe e está em aberto; registre o pagamento nela.")


def build_payment(row: ImportRow, fee: FeeBalance) -> IncomingPayment:
    amount = row.values.get("paid_amount", fee.amount)
    return IncomingPayment(
        identity=str(fee.id),
        reference="Sistema anterior",
        fee=fee,
        paid_at=row.values["paid_at"],
        amount=amount,
        interest=max(amount - fee.amount, ZERO),
        discount=max(fee.amount - amount, ZERO),
    )


async def store_rows(
    session: AsyncSession, rows: Sequence[ImportRow], members: dict[str, AnyRow]
) -> None:
    settings = await get_treasury_settings(session)
    fee_rows = [
        {
            "member_id": (member := members[row.values["cpf"]]).id,
            "employer_id": member.employer_id,
            "payment_method": member.payment_method,
            "reference_month": (month := row.values["reference_month"]),
            "due_date": row.values.get("due_date") or compute_due_date(settings, month),
            "amount": row.values["amount"],
        }
        for row in rows
    ]
    await create_fees(session, select(unnest_rows(Fee, fee_rows)).subquery(), charge_date=None)
    paid_rows = [row for row in rows if "paid_at" in row.values]
    fees = await find_fees(session, paid_rows)
    payments = [build_payment(row, fees[get_fee_key(row)]) for row in paid_rows]
    intake = PaymentIntake(session, PaymentSource.HISTORY)
    await intake.classify(payments, settled_fee_ids=set())
    await intake.store(payments)


async def import_fee_history(context: ImportContext) -> None:
    async for rows in read_locked_batches(context):
        member_rows = await context.session.execute(
            select(Member.cpf, Member.id, Member.employer_id, Member.payment_method).where(
                match_any(Member.cpf, (row.values["cpf"] for row in rows)),
                Member.erased_at.is_(None),
            )
        )
        members = {member.cpf: member for member in member_rows}
        fees = await find_fees(context.session, rows)
        for row in rows:
            plan_row(row, members.get(row.values["cpf"]), fees.get(get_fee_key(row)))
        new_rows = [row for row in rows if row.outcome == RowOutcome.CREATED]
        if new_rows and not context.is_preview:
            await store_rows(context.session, new_rows, members)


FEE_HISTORY_IMPORT = ImportKind(
    name="fee-history",
    title="Histórico de mensalidades",
    description="Mensalidades pagas e em atraso do sistema anterior.",
    roles=(StaffRole.TREASURY,),
    columns=[
        import_support.CPF_COLUMN,
        import_support.MONTH_COLUMN,
        import_support.AMOUNT_COLUMN,
        import_support.DUE_DATE_COLUMN,
        import_support.PAID_AT_COLUMN,
        Column("paid_amount", "Valor pago", parse_money, ("Valor recebido",)),
        Column("status", "Situação", parse_status, ("Status",)),
    ],
    run=import_fee_history,
    summary_columns=("cpf", "reference_month", "amount"),
    unique_keys=[("cpf", "reference_month")],
    notes=[
        "Use uma linha por sócio e mês. Sem data do pagamento, a mensalidade fica em aberto.",
        "A diferença entre o valor e o valor pago entra no extrato como juros ou desconto.",
        "Ninguém é notificado e nenhum boleto é emitido: o sócio pede o boleto no aplicativo.",
    ],
)
