"""Exports the slips that wait for the bank as stored remittance files."""

import asyncio
from collections.abc import Sequence
from datetime import timedelta
from itertools import count
from typing import Any
from uuid import UUID

from sqlalchemy import and_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.audit.service import record_audit
from balcao.banking.accounts import CollectionAccount, build_nosso_numero
from balcao.banking.cnab.remittance import (
    MAX_FILE_INSTRUCTIONS,
    RemittanceHeader,
    RemittanceMovement,
    SlipInstruction,
    build_remittance,
)
from balcao.banking.digital_line import build_barcode, build_digital_line
from balcao.core.bulk import AnyRow, AnySelect, analyze_tables, update_rows
from balcao.core.clock import convert_to_union_zone, get_now, get_union_today
from balcao.core.database import add_record, get_record
from balcao.fees.locking import lock_ledger
from balcao.fees.models import Fee
from balcao.jobs.kinds import JobContext, JobKind
from balcao.media.store import MediaStore
from balcao.members.models import Member
from balcao.slips.errors import NothingToRemitError
from balcao.slips.lifecycle import queue_slips, set_slip_status
from balcao.slips.models import Remittance, Slip, SlipStatus
from balcao.slips.parties import PAYER_COLUMNS, build_party
from balcao.staff.models import StaffRole
from balcao.treasury.errors import BankAccountMissingError
from balcao.treasury.models import BankAccount, TreasurySettings
from balcao.treasury.settings import get_beneficiary, get_treasury_settings

# Banks refuse a due date in the past, and take a business day to register a slip.
MIN_TIME_TO_PAY = timedelta(days=5)


def select_waiting_slips(account: BankAccount, settings: TreasurySettings) -> AnySelect:
    """Select the account's write-offs and, if it is the current account, the pending slips."""
    today = get_union_today()
    new_due_date = func.greatest(Fee.due_date, today + MIN_TIME_TO_PAY)
    is_write_off = and_(
        Slip.status == SlipStatus.WRITE_OFF_PENDING, Slip.bank_account_id == account.id
    )
    is_new = and_(
        Slip.status == SlipStatus.PENDING, literal(account.id == settings.bank_account_id)
    )
    return (
        select(
            Slip.id,
            Slip.nosso_numero,
            func.coalesce(Slip.amount, Fee.outstanding_amount).label("amount"),
            func.coalesce(Slip.issue_date, today).label("issue_date"),
            func.coalesce(Slip.due_date, new_due_date).label("due_date"),
            Fee.number.label("document_number"),
            *PAYER_COLUMNS,
        )
        .join(Fee, Fee.id == Slip.fee_id)
        .join(Member, Member.id == Fee.member_id)
        .where(is_write_off | is_new)
        .order_by(Fee.number, Slip.created_at)
        .limit(MAX_FILE_INSTRUCTIONS)
    )


def build_instructions(
    slips: Sequence[AnyRow], account: BankAccount, write_off_days: int
) -> list[SlipInstruction]:
    """Build one instruction a slip. A slip without a nosso número takes the account's next."""
    collection_account = account.to_collection_account()
    numbers = count(account.next_slip_number)
    instructions = [
        SlipInstruction(
            movement=RemittanceMovement.WRITE_OFF
            if slip.nosso_numero
            else RemittanceMovement.REGISTER,
            nosso_numero=slip.nosso_numero or build_nosso_numero(collection_account, next(numbers)),
            document_number=slip.document_number,
            amount=slip.amount,
            issue_date=slip.issue_date,
            due_date=slip.due_date,
            write_off_days=write_off_days,
            payer=build_party(slip, slip.cpf),
        )
        for slip in slips
    ]
    account.next_slip_number = next(numbers)
    return instructions


def get_issued_slip_values(
    account: CollectionAccount, instruction: SlipInstruction
) -> dict[str, Any]:
    barcode = build_barcode(
        account, instruction.nosso_numero, instruction.amount, instruction.due_date
    )
    return {
        "status": SlipStatus.SENT,
        "nosso_numero": instruction.nosso_numero,
        "digital_line": build_digital_line(barcode),
        "amount": instruction.amount,
        "issue_date": instruction.issue_date,
        "due_date": instruction.due_date,
        "payable_until": instruction.due_date + timedelta(days=instruction.write_off_days),
    }


async def start_remittance(
    session: AsyncSession, account: BankAccount, *, is_test: bool = False
) -> RemittanceHeader:
    """Return a header that takes the account's next remittance number."""
    union = await get_beneficiary(session)
    account.next_remittance_number += 1
    return RemittanceHeader(
        account=account.to_collection_account(),
        beneficiary=build_party(union, union.cnpj),
        sequence_number=account.next_remittance_number - 1,
        generated_at=convert_to_union_zone(get_now()),
        is_test=is_test,
    )


async def store_remittance(
    session: AsyncSession,
    media: MediaStore,
    account: BankAccount,
    instructions: list[SlipInstruction],
) -> Remittance:
    header = await start_remittance(session, account)
    content = await asyncio.to_thread(build_remittance, header, instructions)
    amounts = [item.amount for item in instructions if item.movement == RemittanceMovement.REGISTER]
    remittance = Remittance(
        bank_account_id=account.id,
        sequence_number=header.sequence_number,
        file_name=f"remessa-{account.bank_code}-{header.sequence_number:06d}.rem",
        media_path=await media.save(content, ".rem"),
        registration_count=len(amounts),
        write_off_count=len(instructions) - len(amounts),
        registered_amount=sum(amounts),
    )
    return await add_record(session, remittance)


async def export_remittance(
    session: AsyncSession, media: MediaStore, account: BankAccount, settings: TreasurySettings
) -> Remittance | None:
    slips = (await session.execute(select_waiting_slips(account, settings))).all()
    if not slips:
        return None
    instructions = build_instructions(slips, account, settings.write_off_days)
    remittance = await store_remittance(session, media, account, instructions)
    collection_account = account.to_collection_account()
    issued_slips, write_offs = [], []
    for slip, instruction in zip(slips, instructions, strict=True):
        values = {"id": slip.id, "remittance_id": remittance.id, "bank_account_id": account.id}
        if instruction.movement == RemittanceMovement.REGISTER:
            issued_slips.append(values | get_issued_slip_values(collection_account, instruction))
        else:
            write_offs.append(values | {"status": SlipStatus.WRITE_OFF_SENT})
    await update_rows(session, Slip, issued_slips)
    await update_rows(session, Slip, write_offs)
    return remittance


async def export_remittances(session: AsyncSession, media: MediaStore) -> list[Remittance]:
    """Export one file for each account with waiting slips: usually only the current account."""
    await lock_ledger(session)
    settings = await get_treasury_settings(session)
    accounts = await session.scalars(select(BankAccount).execution_options(populate_existing=True))
    remittances = [
        remittance
        for account in accounts.all()
        if (remittance := await export_remittance(session, media, account, settings))
    ]
    if not remittances:
        raise NothingToRemitError if settings.bank_account else BankAccountMissingError
    return remittances


async def void_remittance(session: AsyncSession, remittance_id: UUID) -> Remittance:
    """Queue the unanswered instructions again, after the bank refused the whole file."""
    await lock_ledger(session)
    remittance = await get_record(session, Remittance, remittance_id, for_update=True)
    is_in_file = Slip.remittance_id == remittance.id
    fee_ids = await set_slip_status(
        session, SlipStatus.DISCARDED, is_in_file, Slip.status == SlipStatus.SENT
    )
    await queue_slips(session, fee_ids)
    await set_slip_status(
        session, SlipStatus.WRITE_OFF_PENDING, is_in_file, Slip.status == SlipStatus.WRITE_OFF_SENT
    )
    remittance.voided_at = remittance.voided_at or get_now()
    return remittance


async def run_remittance_job(context: JobContext) -> dict[str, Any]:
    remittances = await export_remittances(context.session, context.runtime.media)
    await analyze_tables(context.session, Slip)
    for remittance in remittances:
        record_audit(
            context.session, context.staff, f"Gerou a remessa {remittance.sequence_number}"
        )
    return {"remittanceIds": [str(remittance.id) for remittance in remittances]}


REMITTANCE_JOB = JobKind("remittance", run_remittance_job, roles=(StaffRole.TREASURY,))
