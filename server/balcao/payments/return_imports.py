"""Imports a CNAB 240 return file, whole or not at all."""

import asyncio
from itertools import groupby
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.service import record_audit
from balcao.banking.accounts import BankCode
from balcao.banking.amounts import ZERO
from balcao.banking.cnab.return_file import (
    ReturnEvent,
    ReturnFile,
    ReturnMovement,
    parse_return_file,
)
from balcao.banking.cnab.return_records import ReturnFileError, ReturnFileProblem
from balcao.core.bulk import analyze_tables
from balcao.core.database import add_record
from balcao.core.digests import compute_digest
from balcao.fees.locking import lock_ledger
from balcao.fees.models import Fee
from balcao.fees.notifications import notify_new_slips
from balcao.jobs.kinds import JobContext, JobKind, JobRefusedError
from balcao.media.cleanup import delete_file_after_commit
from balcao.payments.bank_payments import (
    ReversalOutcome,
    receive_bank_payments,
    reverse_bank_payment,
)
from balcao.payments.intake import PaymentIntake
from balcao.payments.models import Payment, PaymentSource, ReturnImport
from balcao.slips import bank_events
from balcao.slips.models import Slip
from balcao.staff.models import StaffRole
from balcao.treasury.models import BankAccount

MAX_RETURN_FILE_BYTES = 100 * 1024 * 1024
PAYMENTS = (ReturnMovement.PAID, ReturnMovement.PAID_AFTER_WRITE_OFF, ReturnMovement.PAID_ONLINE)
REVERSALS = (ReturnMovement.REVERSED, ReturnMovement.REVERSED_ONLINE)
REFUSAL_CAUSES = {
    ReturnFileProblem.NOT_CNAB_240: "não é um arquivo de retorno CNAB 240",
    ReturnFileProblem.UNSUPPORTED_BANK: "o arquivo não é da Caixa nem do Banco do Brasil",
    ReturnFileProblem.REMITTANCE_FILE: "este é um arquivo de remessa; envie o retorno do banco",
    ReturnFileProblem.PRE_CHECK_FILE: "esta é a pré-crítica da remessa; envie o retorno do dia",
    ReturnFileProblem.TEST_FILE: "o arquivo é do ambiente de testes do banco",
    ReturnFileProblem.OTHER_ACCOUNT: "o arquivo é de uma conta que não está nas configurações",
    ReturnFileProblem.TRUNCATED: "o arquivo está incompleto; baixe-o de novo no banco",
    ReturnFileProblem.UNEXPECTED_RECORD: "há um registro fora de ordem ou que não é de cobrança",
    ReturnFileProblem.INVALID_FIELD: "há um valor ou uma data ilegível",
}


def filter_events(file: ReturnFile, *movements: ReturnMovement) -> list[ReturnEvent]:
    return [event for event in file.events if event.movement in movements]


async def find_account_id(session: AsyncSession, file: ReturnFile) -> UUID:
    code = file.beneficiary_code
    spellings = {code}
    if file.bank_code == BankCode.CAIXA:
        # A zero pads a six-digit code on either side, depending on the layout version.
        spellings |= {code.removesuffix("0"), code.removeprefix("0")}
    account_id = await session.scalar(
        select(BankAccount.id).where(
            BankAccount.bank_code == file.bank_code, BankAccount.beneficiary_code.in_(spellings)
        )
    )
    if account_id is None:
        raise ReturnFileError(ReturnFileProblem.OTHER_ACCOUNT, 1, f"unknown beneficiary {code!r}")
    return account_id


async def apply_payment_events(
    intake: PaymentIntake, account_id: UUID, file: ReturnFile
) -> dict[str, Any]:
    """Apply payments in bulk, but in the file's order relative to reversals."""
    payments, reversals = [], []
    events = filter_events(file, *PAYMENTS, *REVERSALS)
    for is_reversal, group in groupby(events, key=lambda event: event.movement in REVERSALS):
        if is_reversal:
            for event in group:
                reversals.append(await reverse_bank_payment(intake, account_id, file, event))
        else:
            payments += await receive_bank_payments(intake, account_id, file, list(group))
    review_count = sum(payment.review_reason is not None for payment in payments)
    return {
        "paid_count": len(payments) - review_count,
        "review_count": review_count + reversals.count(ReversalOutcome.IN_REVIEW),
        "reversed_count": reversals.count(ReversalOutcome.REVERSED),
        "received_amount": sum((payment.amount for payment in payments), ZERO),
    }


async def apply_events(intake: PaymentIntake, file: ReturnFile) -> dict[str, Any]:
    session = intake.session
    account_id = await find_account_id(session, file)
    rejections = filter_events(file, ReturnMovement.REJECTED)
    registrations = filter_events(file, ReturnMovement.REGISTERED)
    write_offs = filter_events(file, ReturnMovement.WRITTEN_OFF)
    refused_instructions = filter_events(file, ReturnMovement.INSTRUCTION_REJECTED)
    registered_fee_ids = await bank_events.register_slips(session, account_id, registrations)
    await bank_events.record_rejection_reasons(session, account_id, refused_instructions)
    counts = {
        "registered_count": len(registered_fee_ids),
        "rejected_count": await bank_events.reject_slips(session, account_id, rejections),
        **await apply_payment_events(intake, account_id, file),
        "written_off_count": await bank_events.write_off_slips(session, account_id, write_offs),
    }
    await notify_new_slips(session, registered_fee_ids)
    return counts


async def import_return_file(
    session: AsyncSession, content: bytes, file_name: str
) -> tuple[ReturnImport, bool]:
    """Return the file's import and whether it is new. Raises `ReturnFileError`."""
    file = await asyncio.to_thread(parse_return_file, content)
    # A digest of the parsed content recognizes the file after an editor has saved it again.
    digest = compute_digest(repr(file))
    await lock_ledger(session)
    if known_import := await session.scalar(select(ReturnImport).filter_by(digest=digest)):
        return known_import, False
    return_import = ReturnImport(
        digest=digest,
        file_name=file_name,
        sequence_number=file.sequence_number,
        generation_date=file.generation_date,
        record_count=len(file.events),
        **await apply_events(PaymentIntake(session, PaymentSource.BANK_RETURN, file_name), file),
    )
    await add_record(session, return_import)
    return return_import, True


async def run_return_import_job(context: JobContext) -> dict[str, Any]:
    session, media_path = context.session, context.parameters["media_path"]
    content = await context.runtime.media.read(media_path)
    try:
        return_import, is_new = await import_return_file(
            session, content, context.parameters["file_name"]
        )
    except ReturnFileError as error:
        await context.runtime.media.delete(media_path)
        cause = f"Linha {error.line_number}: {REFUSAL_CAUSES[error.problem]}. Nada foi importado."
        raise JobRefusedError(cause) from error
    await analyze_tables(session, Fee, Slip, Payment)
    delete_file_after_commit(session, media_path)
    record_audit(session, context.staff, f"Importou o retorno {return_import.sequence_number}")
    return {"returnImportId": str(return_import.id), "isRepeated": not is_new}


RETURN_IMPORT_JOB = JobKind("return_import", run_return_import_job, roles=(StaffRole.TREASURY,))
