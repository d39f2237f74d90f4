"""The PDF of a slip. It is rendered on request, so a written-off slip stops downloading."""

import asyncio
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from balcao.banking.digital_line import parse_digital_line
from balcao.banking.slip_document import SlipDocument
from balcao.banking.slip_pdf import render_slips
from balcao.core.errors import NotFoundError
from balcao.fees.models import Fee
from balcao.media.signing import UrlSigner
from balcao.members.models import Member
from balcao.slips.models import Slip
from balcao.slips.parties import build_party
from balcao.slips.queries import IS_PAYABLE
from balcao.treasury.models import BankAccount
from balcao.treasury.settings import get_beneficiary, get_treasury_settings

SLIP_PDF_PURPOSE = "slip_pdf"
PDF_MEDIA_TYPE = "application/pdf"


def get_slip_pdf_url(signer: UrlSigner, slip_id: UUID) -> str:
    return f"/files/slips/{signer.create_token(SLIP_PDF_PURPOSE, str(slip_id))}"


def build_instructions(subject: str, payable_until: date) -> tuple[str, ...]:
    return (
        subject,
        "Não cobrar juros nem multa.",
        f"Não receber após {payable_until:%d/%m/%Y}.",
        "Antes de pagar, confira no aplicativo do sindicato se o boleto é verdadeiro.",
    )


async def render_slip_pdf(session: AsyncSession, slip_id: UUID) -> bytes:
    rows = await session.execute(
        select(Slip, Fee, Member, BankAccount)
        .join(Fee, Fee.id == Slip.fee_id)
        .join(Member, Member.id == Fee.member_id)
        .outerjoin(BankAccount, BankAccount.id == Slip.bank_account_id)
        .where(Slip.id == slip_id, IS_PAYABLE)
    )
    row = rows.one_or_none()
    if row is None:
        raise NotFoundError(f"No payable slip has id {slip_id}.")
    slip, fee, member, account = row
    assert slip.digital_line and slip.issue_date and slip.due_date and slip.payable_until  # noqa: PT018
    union = await get_beneficiary(session)
    subject = f"Mensalidade de {fee.reference_month:%m/%Y}. Matrícula {member.registration_number}."
    document = SlipDocument(
        line=parse_digital_line(slip.digital_line, slip.due_date),
        account=account.to_collection_account() if account else None,
        nosso_numero=slip.nosso_numero,
        beneficiary=build_party(union, union.cnpj),
        payer=build_party(member, member.cpf),
        document_number=fee.number,
        issue_date=slip.issue_date,
        due_date=slip.due_date,
        payment_place=(await get_treasury_settings(session)).payment_place,
        instructions=build_instructions(subject, slip.payable_until),
    )
    return await asyncio.to_thread(render_slips, [document])
