"""Imports the digital lines of slips that a bank without remittance support has issued."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.amounts import format_amount
from balcao.banking.digital_line import (
    DigitalLine,
    DigitalLineError,
    DigitalLineLengthError,
    parse_digital_line,
)
from balcao.core.bulk import insert_rows, match_any
from balcao.core.clock import get_union_today
from balcao.fees import import_support
from balcao.fees.import_support import find_fees, get_fee_key, read_locked_batches
from balcao.fees.ledger import FeeBalance
from balcao.fees.models import FeeStatus
from balcao.fees.notifications import notify_new_slips
from balcao.imports.columns import Column
from balcao.imports.kinds import ImportContext, ImportKind
from balcao.imports.rows import ImportRow, RowOutcome
from balcao.members.models import PaymentMethod
from balcao.slips.lifecycle import withdraw_slips
from balcao.slips.models import Slip, SlipStatus
from balcao.spreadsheets.cells import parse_code
from balcao.spreadsheets.errors import CellError
from balcao.staff.models import StaffRole
from balcao.treasury.settings import get_beneficiary, get_treasury_settings


def parse_line_cell(text: str) -> DigitalLine:
    try:
        return parse_digital_line(parse_code(text), get_union_today())
    except DigitalLineLengthError as error:
        raise CellError("não tem 47 nem 48 dígitos; formate a coluna como texto") from error
    except DigitalLineError as error:
        raise CellError("tem um dígito errado") from error


def get_due_date(row: ImportRow, fee: FeeBalance) -> date:
    due_date: date = row.values["line"].due_date or row.values.get("due_date", fee.due_date)
    return due_date


def find_mismatch(row: ImportRow, fee: FeeBalance, write_off_period: timedelta) -> str | None:
    line: DigitalLine = row.values["line"]
    if fee.status != FeeStatus.OPEN:
        return "A mensalidade já foi paga ou cancelada."
    if fee.payment_method == PaymentMethod.PAYROLL:
        return "A mensalidade é descontada em folha."
    if line.amount != fee.outstanding_amount:
        line_amount, fee_amount = format_amount(line.amount), format_amount(fee.outstanding_amount)
        return f"O boleto é de R$ {line_amount}, mas a mensalidade é de R$ {fee_amount}."
    if get_due_date(row, fee) + write_off_period < get_union_today():
        return "O boleto já passou do prazo de baixa."
    return None


def plan_row(
    row: ImportRow, fee: FeeBalance | None, line_fee_id: UUID | None, write_off_period: timedelta
) -> None:
    """`line_fee_id` is the fee that already has the row's line, if any."""
    if fee is None:
        row.reject("Não há mensalidade deste CPF nesta competência; emita-a primeiro.")
    elif line_fee_id == fee.id:
        row.mark(RowOutcome.UNCHANGED)
    elif line_fee_id:
        row.reject("Esta linha digitável já é de outra mensalidade.")
    elif cause := find_mismatch(row, fee, write_off_period):
        row.reject(cause)
    else:
        row.mark(RowOutcome.CREATED)


def build_slip_row(row: ImportRow, fee: FeeBalance, write_off_period: timedelta) -> dict[str, Any]:
    return {
        "id": uuid4(),
        "fee_id": fee.id,
        "status": SlipStatus.REGISTERED,
        "digital_line": row.values["line"].digits,
        "amount": fee.outstanding_amount,
        "issue_date": get_union_today(),
        "due_date": get_due_date(row, fee),
        "payable_until": get_due_date(row, fee) + write_off_period,
    }


async def find_line_fee_ids(
    session: AsyncSession, rows: Sequence[ImportRow]
) -> dict[str | None, UUID]:
    is_listed = match_any(Slip.digital_line, (row.values["line"].digits for row in rows))
    slips = await session.execute(
        select(Slip.digital_line, Slip.fee_id).where(Slip.nosso_numero.is_(None), is_listed)
    )
    return {digital_line: fee_id for digital_line, fee_id in slips}  # noqa: C416


async def import_digital_lines(context: ImportContext) -> None:
    session = context.session
    await get_beneficiary(session)
    write_off_period = timedelta(days=(await get_treasury_settings(session)).write_off_days)
    async for rows in read_locked_batches(context):
        fees = await find_fees(session, rows)
        line_fee_ids = await find_line_fee_ids(session, rows)
        for row in rows:
            line_fee_id = line_fee_ids.get(row.values["line"].digits)
            plan_row(row, fees.get(get_fee_key(row)), line_fee_id, write_off_period)
        new_rows = [row for row in rows if row.outcome == RowOutcome.CREATED]
        if not context.is_preview:
            slips = [
                build_slip_row(row, fees[get_fee_key(row)], write_off_period) for row in new_rows
            ]
            fee_ids = [slip["fee_id"] for slip in slips]
            await withdraw_slips(session, fee_ids)
            await insert_rows(session, Slip, slips)
            await notify_new_slips(session, fee_ids)


DIGITAL_LINE_IMPORT = ImportKind(
    name="digital-lines",
    title="Boletos de outro banco",
    description="Linhas digitáveis que outro banco emitiu para mensalidades já lançadas.",
    roles=(StaffRole.TREASURY,),
    columns=[
        import_support.CPF_COLUMN,
        import_support.MONTH_COLUMN,
        Column("line", "Linha digitável", parse_line_cell, ("Linha", "Boleto"), is_required=True),
        import_support.DUE_DATE_COLUMN,
    ],
    run=import_digital_lines,
    summary_columns=("cpf", "reference_month", "line"),
    unique_keys=[("cpf", "reference_month"), ("line",)],
    notes=[
        "Importe só boletos que o banco já registrou: o sócio é avisado e pode pagar na hora.",
        "O valor do boleto precisa ser igual ao valor em aberto da mensalidade.",
    ],
)
