"""The test remittance and sample slips that a bank approves before the union goes live."""

import asyncio
from collections.abc import Iterator
from dataclasses import replace
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.accounts import BankCode, build_nosso_numero
from balcao.banking.amounts import from_cents
from balcao.banking.cnab.remittance import (
    RemittanceHeader,
    RemittanceMovement,
    SlipInstruction,
    build_remittance,
)
from balcao.banking.digital_line import build_barcode, build_digital_line, parse_digital_line
from balcao.banking.slip_document import SlipDocument
from balcao.banking.slip_pdf import render_slips
from balcao.brazil.identifiers import complete_cpf
from balcao.fees.locking import lock_ledger
from balcao.slips.documents import build_instructions
from balcao.slips.remittances import start_remittance
from balcao.treasury.models import TreasurySettings
from balcao.treasury.settings import get_bank_account, get_treasury_settings

MIN_SAMPLE_COUNT = 10
CANDIDATE_COUNT = 300
SAMPLE_CPF = complete_cpf("123456789")


def build_sample_barcode(header: RemittanceHeader, sample: SlipInstruction) -> str:
    return build_barcode(header.account, sample.nosso_numero, sample.amount, sample.due_date)


def generate_candidates(
    header: RemittanceHeader, first_number: int, write_off_days: int
) -> Iterator[SlipInstruction]:
    today = header.generated_at.date()
    for index in range(CANDIDATE_COUNT):
        yield SlipInstruction(
            movement=RemittanceMovement.REGISTER,
            nosso_numero=build_nosso_numero(header.account, first_number + index),
            document_number=index + 1,
            amount=from_cents(1000 + index % 7),
            issue_date=today,
            due_date=today + timedelta(days=30),
            write_off_days=write_off_days,
            payer=replace(header.beneficiary, name="Pagador de teste", tax_id=SAMPLE_CPF),
        )


def choose_samples(
    header: RemittanceHeader, candidates: Iterator[SlipInstruction]
) -> list[SlipInstruction]:
    """Cover each general check digit and each free-field check digit, as Caixa requires."""
    samples: list[SlipInstruction] = []
    covered_digits: set[tuple[int, str]] = set()
    for candidate in candidates:
        barcode = build_sample_barcode(header, candidate)
        digits = {(4, barcode[4]), (43, barcode[43])}
        lacks_samples = (
            header.account.bank_code != BankCode.CAIXA and len(samples) < MIN_SAMPLE_COUNT
        )
        if lacks_samples or not digits <= covered_digits:
            samples.append(candidate)
            covered_digits |= digits
    return samples


def build_document(
    header: RemittanceHeader, sample: SlipInstruction, settings: TreasurySettings
) -> SlipDocument:
    digital_line = build_digital_line(build_sample_barcode(header, sample))
    payable_until = sample.due_date + timedelta(days=sample.write_off_days)
    return SlipDocument(
        line=parse_digital_line(digital_line, sample.due_date),
        account=header.account,
        nosso_numero=sample.nosso_numero,
        beneficiary=header.beneficiary,
        payer=sample.payer,
        document_number=sample.document_number,
        issue_date=sample.issue_date,
        due_date=sample.due_date,
        payment_place=settings.payment_place,
        instructions=build_instructions("Amostra para homologação. Não pague.", payable_until),
    )


async def build_approval_archive(session: AsyncSession) -> bytes:
    """Return a ZIP file. The numbers that it takes are never used for real slips."""
    await lock_ledger(session)
    settings = await get_treasury_settings(session)
    account = await get_bank_account(session)
    header = await start_remittance(session, account, is_test=True)
    candidates = generate_candidates(header, account.next_slip_number, settings.write_off_days)
    samples = choose_samples(header, candidates)
    account.next_slip_number += CANDIDATE_COUNT
    documents = [build_document(header, sample, settings) for sample in samples]
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        archive.writestr("remessa-teste.rem", build_remittance(header, samples))
        archive.writestr("boletos-teste.pdf", await asyncio.to_thread(render_slips, documents))
    return output.getvalue()
