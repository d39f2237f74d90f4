"""Imports payments from spreadsheets: an employer's payroll remittance, and Pix receipts."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import replace
from uuid import UUID

from sqlalchemy import and_, select

from balcao.brazil.identifiers import format_cpf
from balcao.core.bulk import unnest_rows
from balcao.core.clock import get_union_today
from balcao.fees import import_support
from balcao.fees.import_support import find_fees, get_fee_key, read_locked_batches
from balcao.fees.ledger import BALANCE_COLUMNS, FeeBalance
from balcao.fees.models import Fee
from balcao.fees.transaction_ids import build_transaction_id, parse_transaction_id
from balcao.imports.columns import Column
from balcao.imports.kinds import ImportContext, ImportKind, Parameter
from balcao.imports.rows import ImportRow, RowOutcome
from balcao.payments.intake import IncomingPayment, PaymentIntake
from balcao.payments.models import PaymentSource, ReviewReason
from balcao.spreadsheets.cells import parse_text
from balcao.spreadsheets.errors import SpreadsheetError
from balcao.staff.models import StaffRole

PaymentBuilder = Callable[[ImportContext, Sequence[ImportRow]], Awaitable[list[IncomingPayment]]]

REVIEW_DETAILS = {
    ReviewReason.UNMATCHED: "Nenhuma mensalidade corresponde a este pagamento.",
    ReviewReason.REPEATED: "A mensalidade já foi paga.",
    ReviewReason.FEE_CANCELLED: "A mensalidade foi cancelada.",
    ReviewReason.SHORT: "O valor é menor que o devido.",
    ReviewReason.EXCESS: "O valor é maior que o devido.",
}
REVIEW_NOTE = "Pagamento sem mensalidade, repetido ou de valor diferente vai para a conferência."


async def import_payments(
    context: ImportContext, source: PaymentSource, build_payments: PaymentBuilder
) -> None:
    intake = PaymentIntake(context.session, source)
    settled_fee_ids: set[UUID] = set()
    async for rows in read_locked_batches(context):
        payments = await build_payments(context, rows)
        await intake.classify(payments, settled_fee_ids)
        for row, payment in zip(rows, payments, strict=True):
            if payment.is_known:
                row.mark(RowOutcome.UNCHANGED, "Este pagamento já foi importado.")
            elif payment.review_reason:
                row.mark(RowOutcome.REVIEW, REVIEW_DETAILS[payment.review_reason])
            else:
                row.mark(RowOutcome.CREATED)
        if not context.is_preview:
            await intake.store(payments)


async def build_payroll_payments(
    context: ImportContext, rows: Sequence[ImportRow]
) -> list[IncomingPayment]:
    for row in rows:
        row.values = context.parameters | row.values
        if not {"reference_month", "paid_at"} <= row.values.keys():
            raise SpreadsheetError(
                f"A linha {row.number} não tem competência ou data do pagamento. "
                "Preencha-as na planilha ou informe-as para o arquivo todo."
            )
    fees = await find_fees(context.session, rows)
    return [build_payroll_payment(row, fees.get(get_fee_key(row))) for row in rows]


def build_payroll_payment(row: ImportRow, fee: FeeBalance | None) -> IncomingPayment:
    cpf, month = get_fee_key(row)
    paid_at, amount = row.values["paid_at"], row.values["amount"]
    return IncomingPayment(
        identity=f"{cpf}:{month}:{paid_at}:{amount}",
        reference=f"CPF {format_cpf(cpf)}, competência {month:%m/%Y}",
        fee=fee,
        paid_at=paid_at,
        amount=amount,
    )


async def import_payroll_payments(context: ImportContext) -> None:
    if context.parameters.get("paid_at", get_union_today()) > get_union_today():
        raise SpreadsheetError("A data do repasse não pode ser futura.")
    await import_payments(context, PaymentSource.PAYROLL, build_payroll_payments)


async def build_pix_payments(
    context: ImportContext, rows: Sequence[ImportRow]
) -> list[IncomingPayment]:
    keys = (parse_transaction_id(row.values.get("transaction_id", "")) for row in rows)
    fees = {}
    if fee_rows := [{"reference_month": key[0], "number": key[1]} for key in keys if key]:
        listed = unnest_rows(Fee, fee_rows)
        is_listed = and_(
            Fee.reference_month == listed.c.reference_month, Fee.number == listed.c.number
        )
        statement = select(Fee.reference_month, Fee.number, *BALANCE_COLUMNS).join(
            listed, is_listed
        )
        for month, number, *balance in await context.session.execute(statement):
            fees[build_transaction_id(month, number)] = FeeBalance(*balance)
    return [build_pix_payment(row, fees.get(row.values.get("transaction_id", ""))) for row in rows]


def build_pix_payment(row: ImportRow, fee: FeeBalance | None) -> IncomingPayment:
    values = row.values
    reference = f"Pix {values.get('transaction_id', 'sem identificador')}"
    if "payer_name" in values:
        reference += f", de {values['payer_name']}"
    return IncomingPayment(
        identity=values.get("end_to_end_id")
        or f"{reference}:{values['paid_at']}:{values['amount']}",
        reference=reference,
        fee=fee,
        paid_at=values["paid_at"],
        amount=values["amount"],
    )


async def import_pix_payments(context: ImportContext) -> None:
    if "transaction_id" not in context.mapped_column_names:
        raise SpreadsheetError("Indique a coluna do identificador (txid) de cada Pix.")
    await import_payments(context, PaymentSource.PIX, build_pix_payments)


PAID_AMOUNT_COLUMN = replace(
    import_support.AMOUNT_COLUMN,
    synonyms=("Valor pago", "Valor recebido", "Valor descontado", "Desconto", "Mensalidade"),
)

PAYROLL_IMPORT = ImportKind(
    name="payroll-payments",
    title="Repasse de desconto em folha",
    description="Pagamentos por CPF e competência, como a relação que a empresa envia.",
    roles=(StaffRole.TREASURY,),
    columns=[
        import_support.CPF_COLUMN,
        replace(import_support.MONTH_COLUMN, is_required=False),
        PAID_AMOUNT_COLUMN,
        import_support.PAID_AT_COLUMN,
    ],
    parameters=[
        Parameter("reference_month", "Competência", "month", False, "Se a planilha não trouxer."),
        Parameter("paid_at", "Data do repasse", "date", False, "Se a planilha não trouxer."),
    ],
    run=import_payroll_payments,
    summary_columns=("cpf", "reference_month", "amount"),
    notes=[REVIEW_NOTE, "Enviar de novo a mesma planilha, com a mesma data, não muda nada."],
)

PIX_IMPORT = ImportKind(
    name="pix-payments",
    title="Recebimentos por Pix",
    description="O relatório de Pix recebidos que o banco exporta.",
    roles=(StaffRole.TREASURY,),
    columns=[
        Column(
            "transaction_id",
            "Identificador",
            lambda text: parse_text(text).upper(),
            ("txid", "Identificador do QR Code", "Identificador do pagamento"),
            hint="O txid, que começa com MENS.",
        ),
        PAID_AMOUNT_COLUMN,
        replace(
            import_support.PAID_AT_COLUMN,
            synonyms=("Data", "Data e hora", "Data/hora", "Horário", "Recebido em"),
            is_required=True,
        ),
        Column("end_to_end_id", "ID da transação", synonyms=("EndToEndId", "E2E", "ID E2E")),
        Column("payer_name", "Pagador", synonyms=("Nome do pagador", "Nome")),
    ],
    run=import_pix_payments,
    summary_columns=("transaction_id", "amount", "paid_at"),
    notes=[REVIEW_NOTE, "Enviar de novo um recebimento já importado não muda nada."],
)
